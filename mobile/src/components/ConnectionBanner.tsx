import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useConnected } from "../store/connection.store";
import { colors } from "../theme/colors";
import { space } from "../theme/metrics";
import { PINNED_TEXT_GROWTH } from "../theme/typography";
import { AppText } from "./AppText";

/** Says why a screen may be out of date, and why its buttons are disabled. */
export function ConnectionBanner({ showsSavedData }: { showsSavedData: boolean }) {
  const { t } = useTranslation();
  const connected = useConnected();
  if (connected && !showsSavedData) return null;
  const look = { color: "waiting", centered: true, maxFontSizeMultiplier: PINNED_TEXT_GROWTH } as const;
  return (
    <View role="status" style={styles.banner}>
      {showsSavedData && (
        <AppText variant="label" {...look}>
          {t("common.savedData")}
        </AppText>
      )}
      {!connected && (
        <AppText variant="small" {...look}>
          {t("common.noChangesOffline")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    marginBottom: space.sm,
    backgroundColor: colors.waitingTint,
  },
});
