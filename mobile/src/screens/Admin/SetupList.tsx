import { useTranslation } from "react-i18next";
import { useSetupSteps } from "../../api/operations.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { useQueryFallback } from "../../components/QueryState";
import { useAppNavigation } from "../../navigation/hooks";

const SCREEN_FOR = { plans: "AdminPlans", benefits: "AdminBenefits", contact: "AdminPages", receipts: null } as const;

/** Shown only while something is left to do: the menu below works without it. */
export function SetupList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setup = useSetupSteps();
  const fallback = useQueryFallback(setup);
  if (fallback || !setup.data?.remaining.length) return null;
  return (
    <Card look="selected">
      <AppText variant="heading">{t("operations.setup.title")}</AppText>
      {setup.data.remaining.map((step) => {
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
