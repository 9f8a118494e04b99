import { StyleSheet, View } from "react-native";
import { colors } from "../theme/colors";
import { radius, space } from "../theme/metrics";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.tint },
  fill: { height: "100%", borderRadius: radius.pill, backgroundColor: colors.action },
});
