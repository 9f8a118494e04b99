import { MAX_SELECTED_PRODUCTS, PRODUCT_FILTERS, type Product, type ProductFilter } from "@hub/contract/products";
import type { OwnStore } from "@hub/contract/stores";
import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import XMarkIcon from "react-native-heroicons/outline/XMarkIcon";
import { useOwnProducts } from "../../api/products.api";
import { Button, IconButton } from "../../components/Button";
import { Chip, Choices } from "../../components/Chips";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Empty } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useAppNavigation } from "../../navigation/hooks";
import { useTextGrowth } from "../../theme/typography";
import { BulkActions } from "./BulkActions";
import { LimitNotice } from "./LimitNotice";
import { OwnProductCard, ProductChoice } from "./OwnProductCard";
import { PriceDialog } from "./PriceDialog";

const NARROWEST_SEARCH = 160;

/** The whole "My store" screen: `header` scrolls above the owner's products. */
export function ProductManager({ store, header }: { store: OwnStore; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const growth = useTextGrowth();
  const [q, setQ] = useState("");
  const [filter, setFilter] = useState<ProductFilter>("all");
  // Null until the owner starts selecting.
  const [chosen, setChosen] = useState<string[] | null>(null);
  const [repricing, setRepricing] = useState<Product>();
  const [triedToAdd, setTriedToAdd] = useState(false);
  const pages = useOwnProducts(store.id, { q, filter });
  const isNarrowed = q !== "" || filter !== "all";
  const isFull = store.productCount >= store.maxProducts;

  const toggle = useCallback(
    (id: string) => setChosen((ids) => ids && (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );

  usePreventRemove(chosen !== null, () => setChosen(null));

  async function chooseAll() {
    let list: Pick<typeof pages, "data" | "hasNextPage" | "isError"> = pages;
    while (list.hasNextPage && !list.isError) list = await pages.fetchNextPage();
    const ids = list.data?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [];
    setChosen((before) => before && ids.slice(0, MAX_SELECTED_PRODUCTS));
  }

  const tools = (
    <>
      {!chosen && header}
      {(store.productCount > 0 || isNarrowed) && (
        <>
          <Row wrap gap="sm">
            <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_SEARCH * growth }}>
              <SearchField label={t("products.search")} onSearch={setQ} />
            </Column>
            {chosen ? (
              <Chip label={t("products.selectAll")} onPress={chooseAll} />
            ) : (
              <Chip label={t("products.select")} onPress={() => setChosen([])} />
            )}
          </Row>
          <Choices
            scrolls
            label={t("products.filter")}
            value={filter}
            onChange={setFilter}
            options={PRODUCT_FILTERS.map((value) => ({ value, label: t(`products.states.${value}`) }))}
          />
        </>
      )}
    </>
  );

  const firstStep = (
    <Empty text={t("products.empty")}>
      <Button kind="secondary" label={t("products.importList")} onPress={() => navigation.navigate("ImportProducts")} />
    </Empty>
  );

  const footer = chosen ? (
    <BulkActions storeId={store.id} ids={chosen} onDone={() => setChosen(null)} />
  ) : (
    <>
      {isFull && triedToAdd && <LimitNotice limit={store.maxProducts} />}
      <Button
        label={t("products.add")}
        onPress={() => (isFull ? setTriedToAdd(true) : navigation.navigate("NewProduct"))}
      />
    </>
  );

  return (
    <Screen
      list
      title={chosen ? t("products.selected", { number: chosen.length }) : t("stores.myStore")}
      action={chosen && <IconButton icon={XMarkIcon} label={t("common.cancel")} onPress={() => setChosen(null)} />}
      footer={footer}
    >
      <PagedList
        pages={pages}
        header={tools}
        extraData={chosen}
        empty={isNarrowed ? t("products.noMatch") : firstStep}
        renderItem={(product) =>
          chosen ? (
            <ProductChoice product={product} chosen={chosen.includes(product.id)} onToggle={toggle} />
          ) : (
            <OwnProductCard product={product} onReprice={setRepricing} />
          )
        }
      />
      {repricing && <PriceDialog product={repricing} onClose={() => setRepricing(undefined)} />}
    </Screen>
  );
}
