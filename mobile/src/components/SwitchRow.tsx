import { StyleSheet, View } from "react-native";
import { useConnected } from "../store/connection.store";
import { colors } from "../theme/colors";
import { radius, space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Column } from "./Layout";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** It changes something on the server at once, so it is disabled offline. */
  writes?: boolean;
  spokenLabel?: string;
}

/** The whole row is the switch, since the platform's own is too small for a thumb. */
export function SwitchRow({ label, hint, value, onChange, writes, spokenLabel }: Props) {
  const offline = !useConnected() && writes;
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={spokenLabel ?? label}
      disabled={offline}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {!!hint && (
          <AppText variant="small" color="quiet">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.md },
  words: { flexShrink: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.good },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
});
