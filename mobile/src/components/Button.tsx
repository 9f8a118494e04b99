import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useConnected } from "../store/connection.store";
import { colors, type Color } from "../theme/colors";
import { radius, space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Column } from "./Layout";
import { Tappable } from "./Tappable";

export type Icon = ComponentType<{ color?: string; size?: number }>;

const KINDS = {
  primary: { text: "onAction", ground: colors.action, border: colors.action },
  secondary: { text: "action", ground: colors.card, border: colors.action },
  plain: { text: "action", ground: "transparent", border: "transparent" },
  danger: { text: "danger", ground: colors.dangerTint, border: colors.danger },
} as const;

interface Pressed {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled offline. */
  writes?: boolean;
}

interface Props extends Pressed {
  kind?: keyof typeof KINDS;
  icon?: Icon;
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  kind = "primary",
  icon: LeadingIcon,
  busy,
  disabled,
  writes,
  grow,
}: Props) {
  const { t } = useTranslation();
  const offline = !useConnected() && writes;
  const { text, ground, border } = KINDS[kind];
  return (
    <Column gap="xs" style={grow ? styles.grow : styles.fit}>
      <Tappable
        aria-label={spokenLabel ?? label}
        aria-busy={busy}
        disabled={disabled || busy || offline}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: ground, borderColor: border }]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[text]} />
        ) : (
          LeadingIcon && <LeadingIcon color={colors[text]} size={20} />
        )}
        <AppText variant="strong" color={text} centered>
          {label}
        </AppText>
      </Tappable>
      {offline && kind === "primary" && (
        <AppText variant="small" color="quiet" centered>
          {t("common.needsConnection")}
        </AppText>
      )}
    </Column>
  );
}

export function IconButton({
  label,
  onPress,
  icon: Glyph,
  color = "action",
  disabled,
  writes,
}: Pressed & { icon: Icon; color?: Color }) {
  const offline = !useConnected() && writes;
  return (
    <Tappable aria-label={label} disabled={disabled || offline} onPress={() => onPress()} style={styles.iconButton}>
      <Glyph color={colors[color]} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  fit: { maxWidth: "100%" },
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  iconButton: { alignItems: "center", justifyContent: "center" },
});
