import type { MarketProduct } from "@hub/contract/market";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Picture } from "../../components/Picture";
import { useAppNavigation } from "../../navigation/hooks";
import { COLUMN_WIDTH, space } from "../../theme/metrics";
import { useTextGrowth } from "../../theme/typography";
import { Price } from "./Price";

const NARROWEST_TILE = 120;

/** Within one store, a tile names no store, and its owner sees hidden products too. */
type Tile = Omit<MarketProduct, "store"> & { store?: MarketProduct["store"]; hidden?: boolean };

function ProductTile({ product }: { product: Tile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.push("Product", { id: product.id })} style={styles.tile}>
      <Picture url={product.thumbUrl} name={product.name} aspectRatio={5 / 4} />
      <Column gap="none" style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {product.name}
        </AppText>
        <Price {...product} />
        {!product.inStock && <Badge tone="waiting" label={t("products.states.outOfStock")} />}
        {product.hidden && <Badge label={t("products.states.hidden")} />}
        {product.store && (
          <AppText variant="small" color="quiet" numberOfLines={1}>
            {product.store.name}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const drawTile = (product: Tile) => <ProductTile product={product} />;

export function ProductGrid(props: Omit<ComponentProps<typeof PagedList<Tile>>, "renderItem" | "columns">) {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const columns = width >= 2 * NARROWEST_TILE * useTextGrowth() ? 2 : 1;
  return <PagedList {...props} columns={columns} renderItem={drawTile} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.sm },
  words: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
