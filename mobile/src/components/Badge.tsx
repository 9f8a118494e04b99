import { StyleSheet, View } from "react-native";
import { tones, type Tone } from "../theme/colors";
import { radius, space } from "../theme/metrics";
import { AppText } from "./AppText";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: tones[tone].ground }]}>
        <AppText variant="label" color={tones[tone].text}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  badge: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 2, borderRadius: radius.md },
});
