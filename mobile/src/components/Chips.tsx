import { ScrollView, StyleSheet } from "react-native";
import { colors } from "../theme/colors";
import { space, TOUCH_TARGET } from "../theme/metrics";
import { AppText } from "./AppText";
import { Row } from "./Layout";
import { Tappable } from "./Tappable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given for one of a set of choices; a chip without it is a button. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected }: ChipProps) {
  return (
    <Tappable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText variant="label" color={selected ? "onAction" : "text"}>
        {label}
      </AppText>
    </Tappable>
  );
}

export interface ChoicesProps<Value> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One scrolling line, for filters. Otherwise the chips wrap. */
  scrolls?: boolean;
}

export function Choices<Value>({ label, options, value, onChange, scrolls }: ChoicesProps<Value>) {
  const chips = (
    <Row gap="sm" wrap={!scrolls} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: "center",
    alignItems: "center",
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  lineContent: { paddingHorizontal: space.lg },
});
