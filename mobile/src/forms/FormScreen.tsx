import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import { ErrorNotice } from "../components/Notice";
import { Screen } from "../components/Screen";

interface Props extends PropsWithChildren {
  title: string;
  first?: boolean;
  form: { failure: unknown; busy: boolean };
  onSave: () => void;
  saveLabel?: string;
  /** Below the save button. */
  moreActions?: ReactNode;
}

/** A form's fields, with its failure and its save button always in view. */
export function FormScreen({ title, first, form, onSave, saveLabel, moreActions, children }: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={form.failure} />
      <Button writes label={saveLabel ?? t("common.save")} busy={form.busy} onPress={onSave} />
      {moreActions}
    </>
  );
  return (
    <Screen title={title} first={first} footer={footer}>
      {children}
    </Screen>
  );
}
