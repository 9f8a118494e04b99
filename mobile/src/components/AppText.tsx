import { Text, type TextProps } from "react-native";
import { colors, type Color } from "../theme/colors";
import { typography } from "../theme/typography";

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Color;
  centered?: boolean;
}

export function AppText({ variant = "body", color = "text", centered, style, ...props }: Props) {
  const isHeading = variant === "title" || variant === "heading";
  return (
    <Text
      role={isHeading ? "heading" : undefined}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1, textAlign: centered ? "center" : undefined },
        style,
      ]}
      {...props}
    />
  );
}
