import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../theme/colors";
import { COLUMN_WIDTH } from "../theme/metrics";

/** On a wide screen the app is a centred column. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.tint },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, backgroundColor: colors.page },
});
