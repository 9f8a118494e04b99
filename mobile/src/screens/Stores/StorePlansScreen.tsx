import { useTranslation } from "react-i18next";
import { usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useAppNavigation, useGoBack } from "../../navigation/hooks";
import { useSession } from "../../store/session.store";
import { OfferedPlans } from "./PlanChooser";
import { Guidelines } from "./StoreFields";
import { WherePlansAreSold } from "./StoreGates";

export default function StorePlansScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isMember = useSession(({ session }) => session?.hasProfile);
  const plans = usePlans();
  const title = t("stores.plans.title");
  const footer = isMember ? (
    <Button label={t("stores.open.title")} onPress={() => navigation.replace("OpenStore")} />
  ) : (
    <Button label={t("stores.plans.signInFirst")} onPress={goBack} />
  );
  return (
    <WherePlansAreSold title={title}>
      <Screen title={title} footer={footer}>
        <AppText>{t("stores.plans.intro")}</AppText>
        <OfferedPlans plans={plans} />
        <Guidelines />
      </Screen>
    </WherePlansAreSold>
  );
}
