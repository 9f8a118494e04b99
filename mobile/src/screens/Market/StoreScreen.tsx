import type { Store } from "@hub/contract/stores";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import GlobeAltIcon from "react-native-heroicons/outline/GlobeAltIcon";
import { useCountedView, useStorePage, useStoreShelf } from "../../api/market.api";
import { useMyStore } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { Tappable } from "../../components/Tappable";
import { openLink } from "../../device/links";
import { useParams } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { BusinessHeading } from "./BusinessCard";
import { ContactSeller } from "./ContactSeller";
import { ProductGrid } from "./ProductGrid";
import { ReportButton } from "./ReportButton";

const SEARCHABLE_FROM = 9;

function Website({ url }: { url: string }) {
  const { t } = useTranslation();
  const address = new URL(url).hostname;
  return (
    <Tappable role="link" aria-label={t("market.website", { address })} onPress={() => openLink(url)}>
      <Row grow gap="sm">
        <GlobeAltIcon color={colors.action} size={20} />
        <Column grow>
          <AppText variant="label" color="action" numberOfLines={2}>
            {address}
          </AppText>
        </Column>
      </Row>
    </Tappable>
  );
}

function About({ store }: { store: Store }) {
  const { t } = useTranslation();
  const isMine = useMyStore().data?.id === store.id;
  return (
    <>
      {store.status !== "active" && <Notice tone="waiting" text={t("market.storeNotPublic")} />}
      {store.status === "active" && isMine && <Notice text={t("market.ownStore")} />}
      <Card>
        <BusinessHeading business={store} />
        <AppText selectable>{store.description}</AppText>
        {store.website && <Website url={store.website} />}
      </Card>
    </>
  );
}

export default function StoreScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"Store">();
  // Null until the buyer has searched, after which the field stays however few products match.
  const [q, setQ] = useState<string | null>(null);
  const page = useStorePage(id);
  const shelf = useStoreShelf(id, q ?? "");
  useCountedView(id);
  const searchable = q !== null || (shelf.items?.length ?? 0) >= SEARCHABLE_FROM;

  return (
    <QueryScreen title={t("market.store")} query={page}>
      {(store) => (
        <Screen
          list
          title={t("market.store")}
          action={<ReportButton storeId={id} />}
          footer={<ContactSeller store={store} />}
        >
          <ProductGrid
            pages={shelf}
            header={
              <>
                <About store={store} />
                {searchable && <SearchField label={t("market.search.store")} onSearch={setQ} />}
              </>
            }
            empty={q ? t("market.noMatch", { text: q }) : t("market.emptyStore")}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
