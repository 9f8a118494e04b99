import { formatRupees } from "@hub/contract/money";
import type { Product } from "@hub/contract/products";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import PencilIcon from "react-native-heroicons/outline/PencilIcon";
import { showInLists, useQuickEdit } from "../../api/products.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { SwitchRow } from "../../components/SwitchRow";
import { Tappable } from "../../components/Tappable";
import { useAppNavigation } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { space, TOUCH_TARGET } from "../../theme/metrics";
import { ChoiceMark } from "../Stores/ChoiceMark";

function Summary({ product, details, mark }: { product: Product; details: (string | null)[]; mark: ReactNode }) {
  const { t } = useTranslation();
  const line = details.filter(Boolean).join(" · ");
  return (
    <Row>
      <Picture url={product.thumbUrl} name={product.name} size={TOUCH_TARGET} />
      <Column grow gap="none">
        <AppText variant="strong">{product.name}</AppText>
        {line !== "" && (
          <AppText variant="small" color="quiet">
            {line}
          </AppText>
        )}
        {product.hidden && <Badge label={t("products.states.hidden")} />}
      </Column>
      {mark}
    </Row>
  );
}

export const OwnProductCard = memo(function OwnProductCard({
  product,
  onReprice,
}: {
  product: Product;
  onReprice: (product: Product) => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edit = useQuickEdit();
  const { id, name, inStock } = product;
  const price = formatRupees(product.priceMinor);
  const stocked = edit.busy ? !inStock : inStock;

  return (
    <Card style={styles.card}>
      <Tappable onPress={() => navigation.navigate("EditProduct", { id })}>
        <Summary
          product={product}
          details={[product.unit, product.sku]}
          mark={<ChevronRightIcon color={colors.quiet} size={18} />}
        />
      </Tappable>
      <Row wrap spread gap="xs">
        <Column style={styles.price}>
          <Button
            kind="plain"
            icon={PencilIcon}
            label={price}
            spokenLabel={t("products.reprice", { name, price })}
            onPress={() => onReprice(product)}
          />
        </Column>
        <SwitchRow
          writes
          label={t(stocked ? "products.states.inStock" : "products.states.outOfStock")}
          spokenLabel={t("products.stockSwitch", { name })}
          value={stocked}
          onChange={() => edit.fire({ params: { id }, body: { inStock: !inStock } }, showInLists)}
        />
      </Row>
    </Card>
  );
});

interface ChoiceProps {
  product: Product;
  chosen: boolean;
  onToggle: (id: string) => void;
}

export const ProductChoice = memo(function ProductChoice({ product, chosen, onToggle }: ChoiceProps) {
  const { t } = useTranslation();
  const details = [
    formatRupees(product.priceMinor),
    product.unit,
    product.inStock ? null : t("products.states.outOfStock"),
  ];
  return (
    <Tappable role="checkbox" aria-checked={chosen} onPress={() => onToggle(product.id)}>
      <Card look={chosen ? "selected" : "plain"}>
        <Summary product={product} details={details} mark={<ChoiceMark chosen={chosen} />} />
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingBottom: 0 },
  // Undoes the plain button's padding, so that its icon lines up with the photo.
  price: { marginLeft: -space.md },
});
