import { formatRupees, plainRupees } from "@hub/contract/money";
import type { Payment } from "@hub/contract/payments";
import { setStringAsync } from "expo-clipboard";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useUpiQr } from "../../api/payments.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Row } from "../../components/Layout";
import { QrCode } from "../../components/QrCode";
import { openLink } from "../../device/links";
import { showToast } from "../../store/toast.store";
import { COLUMN_WIDTH } from "../../theme/metrics";

/** Children are the step that follows paying. */
export function UpiInstructions({
  payment: { id, amountMinor, status, upi },
  children,
}: PropsWithChildren<{ payment: Payment }>) {
  const { t } = useTranslation();
  const qr = useUpiQr();
  // Nobody can scan their own screen, so on a phone the code comes last.
  const onPhone = useWindowDimensions().width <= COLUMN_WIDTH;
  if (status !== "created" || !upi) return children;

  const code = <QrCode value={upi.link} label={t("stores.upi.qr")} />;
  const copy = async (text: string) =>
    showToast(t((await setStringAsync(text)) ? "stores.upi.copied" : "common.unexpected"));

  return (
    <>
      <Card>
        <AppText variant="heading">{t("stores.upi.send", { amount: formatRupees(amountMinor) })}</AppText>
        {!onPhone && code}
        <Fact label={t("stores.upi.payee")} value={upi.name} />
        <Fact label={t("stores.upi.id")} value={upi.id} />
        <Row wrap gap="sm">
          <Button grow label={t("stores.upi.copyId")} onPress={() => copy(upi.id)} />
          <Button
            grow
            label={t("stores.upi.saveQr")}
            busy={qr.busy}
            onPress={() => qr.save({ params: { id } }, "upi-qr.png")}
          />
        </Row>
        <Row wrap gap="sm">
          <Button
            grow
            kind="secondary"
            label={t("stores.upi.copyAmount")}
            onPress={() => copy(plainRupees(amountMinor))}
          />
          <Button grow kind="secondary" label={t("stores.upi.openApp")} onPress={() => openLink(upi.link)} />
        </Row>
        <AppText variant="small" color="quiet">
          {t("stores.upi.how")}
        </AppText>
      </Card>
      {children}
      {onPhone && code}
    </>
  );
}
