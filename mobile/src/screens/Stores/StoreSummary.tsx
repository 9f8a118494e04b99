import type { OwnStore } from "@hub/contract/stores";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { ProgressBar } from "../../components/ProgressBar";
import { formatDate } from "../../format/dates";
import { groupedCount } from "./plan-words";
import { StoreBadge } from "./StatusBadges";
import { TermList } from "./TermList";

export function StoreSummary({ store, children }: PropsWithChildren<{ store: OwnStore }>) {
  const { t } = useTranslation();
  const { name, planName, expiresAt, productCount, maxProducts, terms } = store;
  const used = t("stores.productsUsed", { used: groupedCount(productCount), limit: groupedCount(maxProducts) });
  const planLine = expiresAt
    ? t(terms.length > 0 ? "stores.planUntil" : "stores.planEnded", { plan: planName, date: formatDate(expiresAt) })
    : planName;
  const limitChanges = terms.some((term) => term.maxProducts !== maxProducts);
  return (
    <Card>
      <Row>
        <Picture url={store.logoUrl} name={name} size={56} />
        <Column grow gap="none">
          <AppText variant="heading">{name}</AppText>
          {!limitChanges && (
            <AppText variant="small" color="quiet">
              {planLine}
            </AppText>
          )}
        </Column>
      </Row>
      {limitChanges && <TermList terms={terms} />}
      <Row spread wrap gap="xs">
        <AppText variant="small" color="quiet">
          {used}
        </AppText>
        <StoreBadge status={store.status} />
      </Row>
      <ProgressBar label={used} fraction={productCount / maxProducts} />
      {children}
    </Card>
  );
}
