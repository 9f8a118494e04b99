import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToasts } from "../store/toast.store";
import { colors } from "../theme/colors";
import { radius, space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

export function ToastHost() {
  const toasts = useToasts((state) => state.toasts);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.stack, { top: top + space.sm }]}>
      {toasts.map(({ text, onPress }) => {
        const line = (
          <AppText variant="strong" color="onAction" centered>
            {text}
          </AppText>
        );
        return onPress ? (
          <Tappable key={text} onPress={onPress} style={styles.toast}>
            {line}
          </Tappable>
        ) : (
          <View key={text} style={[styles.toast, styles.untouchable]}>
            {line}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", left: 52, right: 52, alignItems: "center", gap: space.xs, pointerEvents: "box-none" },
  toast: {
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
  },
  untouchable: { pointerEvents: "none" },
});
