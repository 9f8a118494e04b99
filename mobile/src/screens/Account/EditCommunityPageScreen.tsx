import { pageText, type CommunityPage, type PageAddress } from "@hub/contract/community-pages";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePageToEdit, useReplacePage, useRestorePage } from "../../api/account.api";
import { Button } from "../../components/Button";
import { QueryScreen } from "../../components/QueryScreen";
import { FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { LANGUAGE_NAMES } from "../../i18n/languages";
import { useParams } from "../../navigation/hooks";
import { confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";

function PageEditor({ address, current }: { address: PageAddress; current: CommunityPage }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pageText, { body: current.body });
  const replace = useReplacePage();
  const restore = useRestorePage();
  const leave = useLeaveGuard(form.edited);

  const save = form.submit(async (body) => {
    await replace.run({ query: address, body });
    showToast(t("common.saved"));
    leave();
  });

  async function askToDiscard() {
    const question = {
      title: t("account.editor.discardQuestion"),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if (await confirm(question)) restore.fire({ query: address }, () => leave());
  }

  return (
    <FormScreen title={t(`account.pages.${address.page}`)} form={form} onSave={save}>
      <FormText
        control={form.control}
        name="body"
        label={LANGUAGE_NAMES[address.language]}
        hint={t("account.editor.hint")}
        multiline
        style={styles.text}
      />
      {current.edited && (
        <Button writes kind="danger" label={t("account.editor.discard")} busy={restore.busy} onPress={askToDiscard} />
      )}
    </FormScreen>
  );
}

export default function EditCommunityPageScreen() {
  const { t } = useTranslation();
  const address = useParams<"EditCommunityPage">();
  return (
    <QueryScreen title={t("account.editor.title")} query={usePageToEdit(address)}>
      {(current) => <PageEditor address={address} current={current} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 340 } });
