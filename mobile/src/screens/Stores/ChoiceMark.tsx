import { StyleSheet, View } from "react-native";
import CheckIcon from "react-native-heroicons/outline/CheckIcon";
import { colors } from "../../theme/colors";
import { radius, space } from "../../theme/metrics";

/** Shows that a card can be chosen, and whether it is: round for one of a set, square for many. */
export function ChoiceMark({ chosen, round }: { chosen: boolean; round?: boolean }) {
  return (
    <View style={[styles.mark, round && styles.round, chosen && styles.chosen]}>
      {chosen && <CheckIcon color={colors.onAction} size={16} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: "center",
    justifyContent: "center",
    width: space.xl,
    height: space.xl,
    borderRadius: space.xs,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
  },
  round: { borderRadius: radius.pill },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
});
