import type { Business } from "@hub/contract/market";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { formatCity } from "../../format/places";
import { useAppNavigation } from "../../navigation/hooks";

export function BusinessHeading({ business }: { business: Pick<Business, "name" | "logoUrl" | "category" | "city"> }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Picture url={business.logoUrl} name={business.name} size={56} />
      <Column grow gap="none">
        <AppText role="none" variant="heading">
          {business.name}
        </AppText>
        <AppText variant="small" color="quiet">
          {t(`categories.${business.category}`)} · {formatCity(business.city)}
        </AppText>
      </Column>
    </Row>
  );
}

export function BusinessCard({ business }: { business: Business }) {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate("Store", { id: business.id })}>
      <BusinessHeading business={business} />
      <AppText numberOfLines={2}>{business.description}</AppText>
    </Card>
  );
}
