import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, type Color } from "../theme/colors";
import { space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

const HEIGHT = 72;

interface Props {
  title: string;
  bars: { label: string; value: number }[];
  format?: (value: number) => string;
  color?: Color;
}

/** Bars in time order, with the highest value and both ends named. Screen readers get every figure. */
export function BarChart({ title, bars, format = String, color = "coral" }: Props) {
  const { t } = useTranslation();
  const highest = Math.max(0, ...bars.map(({ value }) => value));
  const figures = bars.map(({ label, value }) => `${label}: ${format(value)}`).join(", ");
  return (
    <Column accessible role="img" aria-label={`${title}. ${figures}`} gap="xs">
      <Row spread wrap gap="xs">
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" color="quiet">
          {t("common.highest", { value: format(highest) })}
        </AppText>
      </Row>
      <View style={styles.plot}>
        {bars.map(({ label, value }) => (
          <View
            key={label}
            style={[
              styles.bar,
              value > 0 && { height: Math.max(4, (HEIGHT * value) / highest), backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <Row spread>
        <AppText variant="small" color="quiet">
          {bars[0]?.label}
        </AppText>
        <AppText variant="small" color="quiet">
          {bars.at(-1)?.label}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: "row", alignItems: "flex-end", gap: space.xs, height: HEIGHT },
  bar: { flex: 1, height: 2, borderRadius: space.xs, backgroundColor: colors.cardBorder },
});
