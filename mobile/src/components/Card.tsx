import type { PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../theme/colors";
import { radius, space } from "../theme/metrics";
import { Tappable } from "./Tappable";

interface Props extends PropsWithChildren {
  /** A tappable card is one button, named by its text: put no other control inside it. */
  onPress?: () => void;
  look?: "plain" | "coral" | "selected" | "menu";
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, look = "plain", style, children }: Props) {
  const cardStyle = [styles.plain, styles[look], style];
  return onPress ? (
    <Tappable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Tappable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  plain: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  coral: { borderColor: colors.coral, backgroundColor: colors.coral },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
  menu: { gap: 0, paddingVertical: space.xs },
});
