import { PixelRatio, StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_SCALE } from "../device/reading";
import { colors, type Color } from "../theme/colors";
import { textSize, typography, type TextVariant } from "../theme/typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
  centered?: boolean;
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };

export function AppText({
  variant = "body",
  color = "text",
  centered,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: Props) {
  const { size, weight, lineHeight, mostGrowth = Infinity } = typography[variant];
  const level = props.role ? undefined : HEADING_LEVELS[variant];
  // Browsers ignore React Native's own limit, and Android does not apply it to the line height.
  const limit = allowFontScaling ? (maxFontSizeMultiplier ?? mostGrowth) : 1;
  const limited = !allowFontScaling || TEXT_SCALE * PixelRatio.getFontScale() > limit;
  return (
    <Text
      role={level ? "heading" : undefined}
      aria-level={level}
      allowFontScaling={!limited}
      style={[
        styles.text,
        textSize(size, lineHeight, limited ? limit : TEXT_SCALE),
        { fontWeight: weight, color: colors[color], textAlign: centered ? "center" : undefined },
        style,
      ]}
      {...props}
    />
  );
}

// Without `minWidth`, a browser lets one long word push out of its row.
const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });
