import { useEffect, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { describeFailure, isRefusal } from "../api/failure";
import { tones, type Tone } from "../theme/colors";
import { radius, space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";

/** A sentence that stays on the screen. Children are its actions. */
export function Notice({ text, tone = "neutral", children }: PropsWithChildren<{ text: string; tone?: Tone }>) {
  useEffect(() => {
    if (tone === "danger") AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].ground }]}
    >
      <AppText color={tones[tone].text}>{text}</AppText>
      {children}
    </View>
  );
}

/** A failed request in the member's language, with a retry where one could help. Draws nothing without an error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="danger" text={describeFailure(error)}>
      {onRetry && !isRefusal(error) && <Button kind="secondary" label={t("common.retry")} onPress={onRetry} />}
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.sm, padding: space.md, borderRadius: radius.md } });
