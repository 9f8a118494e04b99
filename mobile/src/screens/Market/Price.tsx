import type { MarketProduct } from "@hub/contract/market";
import { formatRupees } from "@hub/contract/money";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Layout";
import { space } from "../../theme/metrics";

interface Props extends Pick<MarketProduct, "priceMinor" | "mrpMinor" | "unit"> {
  large?: boolean;
}

export function Price({ priceMinor, mrpMinor, unit, large }: Props) {
  const { t } = useTranslation();
  const mrp = mrpMinor !== null && mrpMinor > priceMinor && formatRupees(mrpMinor);
  const quiet = { variant: large ? "body" : "small", color: "quiet" } as const;
  return (
    <Row wrap gap="none" style={styles.line}>
      <AppText role="none" variant={large ? "title" : "strong"} color="action">
        {formatRupees(priceMinor)}
      </AppText>
      {mrp && (
        <AppText {...quiet} style={styles.struck}>
          {large ? t("market.mrp", { price: mrp }) : mrp}
        </AppText>
      )}
      {!!unit && <AppText {...quiet}>{unit}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "baseline", columnGap: space.sm },
  struck: { textDecorationLine: "line-through" },
});
