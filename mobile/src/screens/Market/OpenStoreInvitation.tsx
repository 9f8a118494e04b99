import { formatRupees } from "@hub/contract/money";
import { useTranslation } from "react-i18next";
import { useCanPurchase, useMyStore, usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { useAppNavigation } from "../../navigation/hooks";

export function OpenStoreInvitation() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useMyStore().data;
  const canPurchase = useCanPurchase();
  const cheapest = usePlans().items?.[0];

  if (store)
    return <Button kind="secondary" label={t("stores.myStore")} onPress={() => navigation.navigate("MyStore")} />;
  if (store === undefined || !cheapest || !canPurchase) return null;
  return (
    <Card>
      <Row spread wrap>
        <Column gap="none">
          <AppText variant="strong">{t("market.invitation.title")}</AppText>
          <AppText variant="small" color="quiet">
            {t("market.invitation.from", { price: formatRupees(cheapest.priceMinor) })}
          </AppText>
        </Column>
        <Button kind="secondary" label={t("market.invitation.open")} onPress={() => navigation.navigate("OpenStore")} />
      </Row>
    </Card>
  );
}
