import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { colors } from "../theme/colors";
import { radius, space } from "../theme/metrics";

export function QrCode({ value, label, size = 180 }: { value: string; label: string; size?: number }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: "center", padding: space.md, borderRadius: radius.sm, backgroundColor: colors.card },
});
