import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { ErrorNotice } from "../components/Notice";

interface Props extends PropsWithChildren {
  title: string;
  form: { failure: unknown; busy: boolean };
  saveLabel?: string;
  destructive?: boolean;
  onSave: () => void;
  onClose: () => void;
}

/** A form of a field or two, with its failure and its buttons. */
export function FormDialog({ title, form, saveLabel, destructive, onSave, onClose, children }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} step={saveLabel} onClose={onClose}>
      {children}
      <ErrorNotice error={form.failure} />
      <Button
        writes
        kind={destructive ? "danger" : "primary"}
        label={saveLabel ?? t("common.save")}
        busy={form.busy}
        onPress={onSave}
      />
      <Button kind="plain" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
