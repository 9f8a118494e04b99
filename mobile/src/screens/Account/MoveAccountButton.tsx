import type { SignInMethod } from "@hub/contract/auth";
import { email, phone, reasonBody } from "@hub/contract/fields";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useMoveAccount } from "../../api/account.api";
import { useCommunity } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { formatIdentifier } from "../../format/identifiers";
import { FormDialog } from "../../forms/FormDialog";
import { FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { showToast } from "../../store/toast.store";
import { MethodChoices } from "../Auth/MethodChoices";

const SCHEMAS = {
  phone: z.object({ identifier: phone, ...reasonBody.shape }),
  email: z.object({ identifier: email, ...reasonBody.shape }),
};

function MoveDialog({ memberId, onClose }: { memberId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const methods = useCommunity().data?.signInMethods ?? [];
  const [method, setMethod] = useState<SignInMethod>(methods[0] ?? "phone");
  const form = useSchemaForm(SCHEMAS[method], { identifier: "", reason: "" });
  const move = useMoveAccount();

  const save = form.submit(async ({ identifier, reason }) => {
    const to = { [method]: identifier };
    await move.run({ params: { id: memberId }, body: { ...to, reason } });
    showToast(t("account.move.done", { to: formatIdentifier(to) }));
    onClose();
  });

  return (
    <FormDialog
      destructive
      title={t("account.move.title")}
      form={form}
      saveLabel={t("account.move.confirm")}
      onSave={save}
      onClose={onClose}
    >
      <AppText>{t("account.move.effect")}</AppText>
      <MethodChoices methods={methods} value={method} onChange={setMethod} />
      <FormText
        control={form.control}
        name="identifier"
        label={t(`account.move.${method}`)}
        inputMode={method === "phone" ? "tel" : "email"}
        autoCapitalize="none"
        autoComplete="off"
      />
      <FormText control={form.control} name="reason" label={t("common.reason")} />
    </FormDialog>
  );
}

export function MoveAccountButton({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button writes kind="secondary" label={t("account.move.title")} onPress={() => setOpen(true)} />
      {open && <MoveDialog memberId={memberId} onClose={() => setOpen(false)} />}
    </>
  );
}
