import { formatRupees } from "@hub/contract/money";
import { useTranslation } from "react-i18next";
import ChatBubbleLeftEllipsisIcon from "react-native-heroicons/outline/ChatBubbleLeftEllipsisIcon";
import MagnifyingGlassIcon from "react-native-heroicons/outline/MagnifyingGlassIcon";
import PhotoIcon from "react-native-heroicons/outline/PhotoIcon";
import QrCodeIcon from "react-native-heroicons/outline/QrCodeIcon";
import { usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { colors } from "../../theme/colors";

const GAINS = [
  ["found", MagnifyingGlassIcon],
  ["listed", PhotoIcon],
  ["direct", ChatBubbleLeftEllipsisIcon],
  ["shared", QrCodeIcon],
] as const;

/** What a member without a store sees in its place. */
export function StoreInvitation({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cheapest = usePlans().items?.[0];
  const footer = <Button label={t("stores.open.title")} onPress={() => navigation.navigate("OpenStore")} />;
  return (
    <Screen title={title} footer={footer}>
      <AppText variant="title">{t("stores.invitation.title")}</AppText>
      <Card>
        <Column gap="lg">
          {GAINS.map(([gain, Glyph]) => (
            <Row key={gain}>
              <Glyph color={colors.action} size={28} />
              <Column grow>
                <AppText>{t(`stores.invitation.${gain}`)}</AppText>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
      {cheapest && (
        <AppText variant="strong" centered>
          {t("market.invitation.from", { price: formatRupees(cheapest.priceMinor) })}
        </AppText>
      )}
    </Screen>
  );
}
