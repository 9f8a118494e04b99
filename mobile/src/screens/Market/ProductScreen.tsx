import type { ProductDetail } from "@hub/contract/products";
import { useTranslation } from "react-i18next";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import ShareIcon from "react-native-heroicons/outline/ShareIcon";
import { absoluteUrl } from "../../api/client";
import { useCountedView, useProductPage } from "../../api/market.api";
import { useMyStore } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { QueryScreen } from "../../components/QueryScreen";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { openWhatsApp } from "../../device/links";
import { formatCity } from "../../format/places";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { ContactSeller } from "./ContactSeller";
import { Gallery } from "./Gallery";
import { Price } from "./Price";
import { percentOff, productWords } from "./product-words";
import { ReportButton } from "./ReportButton";

function Seller({ store }: Pick<ProductDetail, "store">) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate("Store", { id: store.id }, { pop: true })}>
      <Row>
        <Column grow gap="none">
          <AppText variant="strong">{store.name}</AppText>
          <AppText variant="small" color="quiet">
            {`${formatCity(store.city)} · ${t("market.allProducts")}`}
          </AppText>
        </Column>
        <ChevronRightIcon color={colors.quiet} size={18} />
      </Row>
    </Card>
  );
}

function Details({ product }: { product: ProductDetail }) {
  const { t } = useTranslation();
  const percent = percentOff(product);
  useCountedView(product.storeId, product.id);
  return (
    <>
      <Gallery name={product.name} urls={product.imageUrls} />
      <Column gap="xs">
        <AppText variant="heading" selectable>
          {product.name}
        </AppText>
        <Price large {...product} />
        <Row wrap gap="sm">
          <Badge
            tone={product.inStock ? "good" : "waiting"}
            label={t(product.inStock ? "products.states.inStock" : "products.states.outOfStock")}
          />
          {percent > 0 && <Badge label={t("market.percentOff", { percent })} />}
          {product.hidden && <Badge label={t("products.states.hidden")} />}
        </Row>
      </Column>
      {product.description !== "" && <AppText selectable>{product.description}</AppText>}
      <Seller store={product.store} />
    </>
  );
}

function ShareButton({ product }: { product: ProductDetail }) {
  const { t } = useTranslation();
  const url = absoluteUrl(`/app/market/products/${product.id}`);
  const message = t("market.productMessage", { ...productWords(product), store: product.store.name, url });
  return <IconButton icon={ShareIcon} label={t("market.share.whatsApp")} onPress={() => openWhatsApp("", message)} />;
}

export default function ProductScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useParams<"Product">();
  const page = useProductPage(id);
  const myStoreId = useMyStore().data?.id;
  return (
    <QueryScreen title={t("market.product")} query={page}>
      {(product) => (
        <Screen
          title={t("market.product")}
          action={
            <Row gap="none">
              {!product.hidden && <ShareButton product={product} />}
              <ReportButton storeId={product.storeId} productId={id} />
            </Row>
          }
          footer={
            product.storeId === myStoreId ? (
              <Button label={t("products.form.editTitle")} onPress={() => navigation.navigate("EditProduct", { id })} />
            ) : (
              <ContactSeller store={product.store} product={product} />
            )
          }
        >
          <QueryState query={page}>{() => <Details product={product} />}</QueryState>
        </Screen>
      )}
    </QueryScreen>
  );
}
