import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { ErrorNotice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { PINNED_TEXT_GROWTH } from "../theme/typography";

interface Props extends PropsWithChildren {
  title: string;
  first?: boolean;
  form: { failure: unknown; busy: boolean; invalid?: boolean };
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
      {/* The field at fault may be out of view, and the button would seem dead. */}
      {form.invalid && !form.failure && (
        <AppText variant="label" color="danger" centered maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
          {t("common.checkFields")}
        </AppText>
      )}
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
