import type { MarketProduct } from "@hub/contract/market";
import { formatRupees } from "@hub/contract/money";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { space } from "../../theme/metrics";

interface Props extends Pick<MarketProduct, "priceMinor" | "mrpMinor" | "unit"> {
  large?: boolean;
}

export function Price({ priceMinor, mrpMinor, unit, large }: Props) {
  const { t } = useTranslation();
  const mrp = mrpMinor !== null && mrpMinor > priceMinor && formatRupees(mrpMinor);
  const quiet = { variant: large ? "body" : "small", color: "quiet" } as const;
  return (
    <View style={styles.line}>
      <AppText role="none" variant={large ? "title" : "strong"} color="action">
        {formatRupees(priceMinor)}
      </AppText>
      {mrp && (
        <AppText {...quiet} style={styles.struck}>
          {large ? t("market.mrp", { price: mrp }) : mrp}
        </AppText>
      )}
      {!!unit && <AppText {...quiet}>{unit}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  struck: { textDecorationLine: "line-through" },
});
