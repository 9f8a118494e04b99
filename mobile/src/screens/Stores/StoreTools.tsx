import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ArrowsUpDownIcon from "react-native-heroicons/outline/ArrowsUpDownIcon";
import Cog6ToothIcon from "react-native-heroicons/outline/Cog6ToothIcon";
import EyeIcon from "react-native-heroicons/outline/EyeIcon";
import ShareIcon from "react-native-heroicons/outline/ShareIcon";
import { AppText } from "../../components/AppText";
import type { Icon } from "../../components/Button";
import { Row } from "../../components/Layout";
import { Tappable } from "../../components/Tappable";
import { useAppNavigation } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { space } from "../../theme/metrics";
import { useTextGrowth } from "../../theme/typography";

const FOUR_ACROSS_UP_TO = 1.15;

function Tool({ icon: Glyph, label, onPress }: { icon: Icon; label: string; onPress: () => void }) {
  const width = useTextGrowth() > FOUR_ACROSS_UP_TO ? "50%" : "25%";
  return (
    <Tappable onPress={() => onPress()} style={[styles.tool, { width }]}>
      <Glyph color={colors.action} size={24} />
      <AppText variant="label" centered>
        {label}
      </AppText>
    </Tappable>
  );
}

/** The foot of the owner's summary card. */
export function StoreTools({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Row wrap gap="none" style={styles.tools}>
      <Tool icon={EyeIcon} label={t("stores.viewStore")} onPress={() => navigate("Store", { id: storeId })} />
      <Tool icon={ShareIcon} label={t("stores.shareStore")} onPress={() => navigate("ShareStore")} />
      <Tool icon={ArrowsUpDownIcon} label={t("products.import.open")} onPress={() => navigate("ImportProducts")} />
      <Tool icon={Cog6ToothIcon} label={t("stores.settings")} onPress={() => navigate("StoreSettings")} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: {
    alignItems: "stretch",
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  tool: { alignItems: "center", gap: space.xs, padding: space.sm },
});
