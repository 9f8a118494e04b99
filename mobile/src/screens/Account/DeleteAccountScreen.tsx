import type { DeletionLosses } from "@hub/contract/account";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteAccount, useDeletionLosses } from "../../api/account.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ErrorNotice, Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { SwitchRow } from "../../components/SwitchRow";
import { formatDate } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { confirm } from "../../store/dialog.store";
import { forgetSession } from "../../store/session.store";
import { showToast } from "../../store/toast.store";

function Deletion({ storePaidUntil, unusedCodes }: DeletionLosses) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [removePosts, setRemovePosts] = useState(false);
  const deletion = useDeleteAccount();

  async function leave() {
    await forgetSession();
    showToast(t("account.deletion.done"));
  }

  async function askToDelete() {
    const question = {
      title: t("account.deletion.question"),
      message: t("account.deletion.effect"),
      confirmLabel: t("account.deletion.confirm"),
      destructive: true,
    };
    // A failure shows in the footer.
    if (await confirm(question))
      await deletion.run({ query: { removePosts: String(removePosts) } }).then(leave, () => undefined);
  }

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <SwitchRow label={t("account.deletion.removePosts")} value={removePosts} onChange={setRemovePosts} />
      <Button writes kind="danger" label={t("account.deletion.start")} busy={deletion.busy} onPress={askToDelete} />
    </>
  );
  return (
    <Screen title={t("account.deletion.title")} footer={footer}>
      {storePaidUntil && (
        <Notice tone="waiting" text={t("account.deletion.paidUntil", { date: formatDate(storePaidUntil) })} />
      )}
      {unusedCodes > 0 && <Notice tone="waiting" text={t("account.deletion.unusedCodes", { count: unusedCodes })} />}
      <Card>
        <AppText variant="heading">{t("account.deletion.goes.title")}</AppText>
        <AppText>{t("account.deletion.goes.now")}</AppText>
        <AppText>{t("account.deletion.goes.later")}</AppText>
      </Card>
      <Card>
        <AppText variant="heading">{t("account.deletion.stays.title")}</AppText>
        <AppText>{t("account.deletion.stays.payments")}</AppText>
        <AppText>{t("account.deletion.stays.fingerprint")}</AppText>
        <AppText>{t("account.deletion.stays.posts")}</AppText>
      </Card>
      <Button kind="plain" label={t("account.download.title")} onPress={() => navigation.navigate("DownloadData")} />
    </Screen>
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("account.deletion.title")} query={useDeletionLosses()}>
      {(losses) => <Deletion {...losses} />}
    </QueryScreen>
  );
}
