import type { IdentifierInput, SignInMethod } from "@hub/contract/auth";
import { email, phone } from "@hub/contract/fields";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/Button";
import { Column } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { MethodChoices } from "./MethodChoices";

const SCHEMAS = { phone: z.object({ identifier: phone }), email: z.object({ identifier: email }) };
const KEYBOARDS = { phone: "tel", email: "email" } as const;

interface Props {
  methods: SignInMethod[];
  /** Sign-in stays pressable offline, to say what is wrong and offer a retry. */
  writes?: boolean;
  onSend: (to: IdentifierInput) => Promise<unknown>;
}

function MethodForm({ method, writes, onSend }: { method: SignInMethod } & Omit<Props, "methods">) {
  const { t } = useTranslation();
  const form = useSchemaForm(SCHEMAS[method], { identifier: "" });
  const send = form.submit(({ identifier }) => onSend({ [method]: identifier }));
  return (
    <>
      <FormText
        control={form.control}
        name="identifier"
        label={t(`common.${method}`)}
        hint={method === "phone" ? t("auth.phoneHint") : undefined}
        autoCorrect={false}
        inputMode={KEYBOARDS[method]}
        autoComplete={KEYBOARDS[method]}
        autoCapitalize="none"
        onSubmitEditing={send}
      />
      <ErrorNotice error={form.failure} onRetry={send} />
      <Button writes={writes} label={t("auth.sendCode")} busy={form.busy} onPress={send} />
    </>
  );
}

/** Asks for the phone number or e-mail address that a code goes to. */
export function IdentifierForm({ methods, ...props }: Props) {
  const [method, setMethod] = useState(methods[0] ?? "email");
  return (
    <Column>
      <MethodChoices methods={methods} value={method} onChange={setMethod} />
      <MethodForm key={method} method={method} {...props} />
    </Column>
  );
}
