import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { ProgressBar } from "../../components/ProgressBar";

export function StepHeader({ step, title }: { step: 1 | 2 | 3; title: string }) {
  const { t } = useTranslation();
  const label = t("stores.open.step", { step });
  return (
    <Column gap="sm">
      <AppText variant="small" color="quiet">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={step / 3} />
      <AppText variant="title">{title}</AppText>
    </Column>
  );
}
