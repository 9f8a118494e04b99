import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { useAppNavigation } from "../../navigation/hooks";

const SCREEN_FOR = { plans: "AdminPlans", benefits: "AdminBenefits", contact: "AdminPages", receipts: null } as const;

export function SetupList({ steps }: { steps: (keyof typeof SCREEN_FOR)[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card look="selected">
      <AppText variant="heading">{t("operations.setup.title")}</AppText>
      {steps.map((step) => {
        const label = t(`operations.setup.${step}`, { setting: "COMMUNITY_ADDRESS" });
        const screen = SCREEN_FOR[step];
        return screen ? (
          <MenuRow key={step} label={label} onPress={() => navigation.navigate(screen)} />
        ) : (
          <AppText key={step} variant="strong">
            {label}
          </AppText>
        );
      })}
    </Card>
  );
}
