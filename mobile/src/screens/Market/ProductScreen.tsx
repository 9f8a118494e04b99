import type { ProductDetail } from "@hub/contract/products";
import { useTranslation } from "react-i18next";
import { useCountedView, useProductPage } from "../../api/market.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { MenuRow } from "../../components/MenuRow";
import { QueryScreen } from "../../components/QueryScreen";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { formatCity } from "../../format/places";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { ContactSeller } from "./ContactSeller";
import { Gallery } from "./Gallery";
import { Price } from "./Price";
import { ReportButton } from "./ReportButton";

function Details({ product }: { product: ProductDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = product;
  useCountedView(store.id, product.id);
  return (
    <>
      <Gallery name={product.name} urls={product.imageUrls} />
      <Column gap="xs">
        <AppText variant="heading" selectable>
          {product.name}
        </AppText>
        <Price large {...product} />
        <Badge
          tone={product.inStock ? "good" : "waiting"}
          label={t(product.inStock ? "market.inStock" : "market.outOfStock")}
        />
      </Column>
      {product.description !== "" && <AppText selectable>{product.description}</AppText>}
      <Card look="menu">
        <MenuRow
          label={t("market.soldBy", { store: store.name, city: formatCity(store.city) })}
          onPress={() => navigation.push("Store", { id: store.id })}
        />
      </Card>
    </>
  );
}

export default function ProductScreen() {
  const { t } = useTranslation();
  const page = useProductPage(useParams<"Product">().id);
  return (
    <QueryScreen title={t("market.product")} query={page}>
      {(product) => (
        <Screen
          title={t("market.product")}
          action={<ReportButton storeId={product.storeId} productId={product.id} />}
          footer={<ContactSeller store={product.store} product={product} />}
        >
          <QueryState query={page}>{() => <Details product={product} />}</QueryState>
        </Screen>
      )}
    </QueryScreen>
  );
}
