import { formatRupees, plainRupees } from "@hub/contract/money";
import type { Payment } from "@hub/contract/payments";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import DocumentDuplicateIcon from "react-native-heroicons/outline/DocumentDuplicateIcon";
import { useUpiQr } from "../../api/payments.api";
import { AppText } from "../../components/AppText";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { QrCode } from "../../components/QrCode";
import { openLink } from "../../device/links";
import { COLUMN_WIDTH } from "../../theme/metrics";
import { copyText } from "./copy-text";

function Copyable({
  label,
  text,
  copyLabel,
  children,
}: PropsWithChildren<Record<"label" | "text" | "copyLabel", string>>) {
  return (
    <Row gap="xs">
      <Column grow gap="none">
        <AppText variant="small" color="quiet">
          {label}
        </AppText>
        <AppText variant="strong" selectable>
          {children}
        </AppText>
      </Column>
      <IconButton icon={DocumentDuplicateIcon} label={copyLabel} onPress={() => copyText(text)} />
    </Row>
  );
}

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

  const amount = formatRupees(amountMinor);
  const code = <QrCode value={upi.link} label={t("stores.upi.qr")} />;

  return (
    <>
      <Card>
        <AppText variant="heading">{t("stores.upi.send", { amount, payee: upi.name })}</AppText>
        {!onPhone && code}
        <Copyable label={t("stores.upi.id")} text={upi.id} copyLabel={t("stores.upi.copyId")}>
          {upi.id}
        </Copyable>
        <Copyable label={t("stores.upi.amount")} text={plainRupees(amountMinor)} copyLabel={t("stores.upi.copyAmount")}>
          {amount}
        </Copyable>
        <Row wrap gap="sm">
          <Button grow kind="secondary" label={t("stores.upi.openApp")} onPress={() => openLink(upi.link)} />
          <Button
            grow
            kind="secondary"
            label={t("stores.upi.saveQr")}
            busy={qr.busy}
            onPress={() => qr.save({ params: { id } }, "upi-qr.png")}
          />
        </Row>
        <AppText variant="small" color="quiet">
          {t("stores.upi.how")}
        </AppText>
      </Card>
      {children}
      {onPhone && (
        <Card>
          <AppText color="quiet" centered>
            {t("stores.upi.otherPhone")}
          </AppText>
          {code}
        </Card>
      )}
    </>
  );
}
