import { STORE_STATUSES, type ListedStore, type StoreStatus } from "@hub/contract/stores";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStoreSearch } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { formatDate } from "../../format/dates";
import { formatCity } from "../../format/places";
import { useAppNavigation } from "../../navigation/hooks";
import { StoreBadge } from "../Stores/StatusBadges";

function StoreRow({ store }: { store: ListedStore }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate("AdminStore", { id: store.id })}>
      <Column gap="none">
        <Row spread wrap gap="xs">
          <AppText variant="strong">{store.name}</AppText>
          <StoreBadge status={store.status} />
        </Row>
        <AppText variant="small" color="quiet">
          {[store.ownerName, store.memberNo, formatCity(store.city)].join(" · ")}
        </AppText>
        {store.expiresAt && (
          <AppText variant="small" color="quiet">
            {t("stores.admin.paidUntil", { date: formatDate(store.expiresAt) })}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

export default function AdminStoresScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const [status, setStatus] = useState<StoreStatus>();
  const options = [
    { value: undefined, label: t("common.all") },
    ...STORE_STATUSES.map((value) => ({ value, label: t(`stores.status.${value}`) })),
  ];
  const header = (
    <>
      <SearchField label={t("stores.admin.search")} onSearch={setQ} />
      <Choices scrolls label={t("stores.admin.status")} options={options} value={status} onChange={setStatus} />
    </>
  );
  return (
    <Screen list title={t("stores.admin.title")}>
      <PagedList
        pages={useStoreSearch({ q, status })}
        header={header}
        empty={t("stores.admin.none")}
        renderItem={(store) => <StoreRow store={store} />}
      />
    </Screen>
  );
}
