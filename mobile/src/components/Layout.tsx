import { View, type ViewProps } from "react-native";
import { space } from "../theme/metrics";

interface Props extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const spacing = (gap: Props["gap"] = "md", grow?: boolean) => ({
  gap: gap === "none" ? 0 : space[gap],
  ...(grow && { flex: 1 }),
});

export function Column({ gap, grow, style, ...props }: Props) {
  return <View style={[spacing(gap, grow), style]} {...props} />;
}

export function Row({ gap, grow, wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[
        spacing(gap, grow),
        {
          flexDirection: "row",
          alignItems: "center",
          flexWrap: wrap ? "wrap" : "nowrap",
          justifyContent: spread ? "space-between" : "flex-start",
        },
        style,
      ]}
      {...props}
    />
  );
}
