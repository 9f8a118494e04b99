import type { Business } from "@hub/contract/market";
import { STORE_CATEGORIES } from "@hub/contract/stores";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBusinesses, useMarketProducts, type MarketFilters } from "../../api/market.api";
import { Button } from "../../components/Button";
import { Choices } from "../../components/Chips";
import { CityFilter } from "../../components/CityField";
import { Column } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Empty } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { space } from "../../theme/metrics";
import { BusinessCard } from "./BusinessCard";
import { OpenStoreInvitation } from "./OpenStoreInvitation";
import { ProductGrid } from "./ProductGrid";

const VIEWS = ["products", "businesses"] as const;

const drawBusiness = (business: Business) => <BusinessCard business={business} />;

export default function MarketScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("products");
  const [filters, setFilters] = useState<MarketFilters>({ q: "", category: "", city: "" });
  const change = (changes: Partial<MarketFilters>) => setFilters((current) => ({ ...current, ...changes }));
  const products = useMarketProducts(filters, view === "products");
  const businesses = useBusinesses(filters, view === "businesses");
  const narrowed = filters.category !== "" || filters.city !== "";

  const header = (
    <Column gap="sm">
      <Choices
        scrolls
        label={t("market.show")}
        options={VIEWS.map((value) => ({ value, label: t(`market.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Choices<MarketFilters["category"]>
        scrolls
        label={t("market.category")}
        options={[
          { value: "", label: t("common.all") },
          ...STORE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
        ]}
        value={filters.category}
        onChange={(category) => change({ category })}
      />
      {view === "businesses" && filters.q === "" && <OpenStoreInvitation />}
    </Column>
  );

  const empty = narrowed ? (
    <Empty text={t("market.noneInFilter")}>
      <Button kind="secondary" label={t("market.clearFilters")} onPress={() => change({ category: "", city: "" })} />
    </Empty>
  ) : (
    t(filters.q ? "market.noMatch" : `market.none.${view}`, { text: filters.q })
  );

  return (
    <Screen
      list
      title={t("tabs.Market")}
      action={<CityFilter city={filters.city} onChange={(city = "") => change({ city })} />}
    >
      <Column style={styles.search}>
        <SearchField label={t(`market.search.${view}`)} onSearch={(q) => change({ q })} />
      </Column>
      {view === "products" ? (
        <ProductGrid pages={products} header={header} empty={empty} footer={<OpenStoreInvitation />} />
      ) : (
        <PagedList pages={businesses} header={header} empty={empty} renderItem={drawBusiness} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
