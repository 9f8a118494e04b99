import type { Store } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import GlobeAltIcon from "react-native-heroicons/outline/GlobeAltIcon";
import { useCountedView, useStorePage, useStoreShelf } from "../../api/market.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { openLink } from "../../device/links";
import { useParams } from "../../navigation/hooks";
import { BusinessHeading } from "./BusinessCard";
import { ContactSeller } from "./ContactSeller";
import { ProductGrid } from "./ProductGrid";
import { ReportButton } from "./ReportButton";

function About({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { website } = store;
  return (
    <>
      {store.status !== "active" && <Notice tone="waiting" text={t("market.storeNotPublic")} />}
      <Card>
        <BusinessHeading business={store} />
        <AppText selectable>{store.description}</AppText>
        {website && (
          <Button
            kind="secondary"
            icon={GlobeAltIcon}
            label={new URL(website).hostname}
            spokenLabel={t("market.website", { address: new URL(website).hostname })}
            onPress={() => openLink(website)}
          />
        )}
      </Card>
      <AppText variant="heading">{t("market.views.products")}</AppText>
    </>
  );
}

export default function StoreScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"Store">();
  const page = useStorePage(id);
  const shelf = useStoreShelf(id);
  useCountedView(id);
  return (
    <QueryScreen title={t("market.store")} query={page}>
      {(store) => (
        <Screen
          list
          title={t("market.store")}
          action={<ReportButton storeId={id} />}
          footer={<ContactSeller store={store} />}
        >
          <ProductGrid pages={shelf} header={<About store={store} />} empty={t("market.emptyStore")} />
        </Screen>
      )}
    </QueryScreen>
  );
}
