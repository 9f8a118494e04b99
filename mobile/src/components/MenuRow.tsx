import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import { colors } from "../theme/colors";
import { space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

/** One line of a `<Card look="menu">` that leads to another screen. */
export function MenuRow({ label, trailing, onPress }: { label: string; trailing?: ReactNode; onPress: () => void }) {
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      {trailing}
      <ChevronRightIcon color={colors.quiet} size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.md },
  label: { flex: 1 },
});
