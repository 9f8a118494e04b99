import { formatRupees } from "@hub/contract/money";
import { AWARDS } from "@hub/contract/points";
import type { DeskPayment } from "@hub/contract/treasury";
import { useTranslation } from "react-i18next";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import { useConfirmPayment, useRejectPayment, useReversePayment } from "../../api/payments.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Column, Row } from "../../components/Layout";
import { Tappable } from "../../components/Tappable";
import { useAppNavigation } from "../../navigation/hooks";
import { askReason, confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { colors } from "../../theme/colors";
import { describeEnding } from "../Stores/payment-words";
import { PaymentFacts, ReceiptButton } from "../Stores/PaymentFacts";

function Decisions({ payment }: { payment: DeskPayment }) {
  const { t } = useTranslation();
  const confirmation = useConfirmPayment();
  const rejection = useRejectPayment();
  const reversal = useReversePayment();
  const { id, status, reference } = payment;
  const params = { id };
  const seenReference = reference ?? undefined;
  const words = { amount: formatRupees(payment.amountMinor), store: payment.storeName, reference };

  async function confirmPayment() {
    const question = {
      title: t("stores.desk.confirmQuestion", words),
      message: t("stores.desk.confirmCheck", words),
      confirmLabel: t("stores.desk.confirmAnswer"),
    };
    if (!(await confirm(question))) return;
    confirmation.fire({ params, body: { seenReference } }, ({ receiptNo }) =>
      showToast(receiptNo ? t("stores.desk.confirmed", { receiptNo }) : t("stores.desk.setAside")),
    );
  }

  const askTo = (action: "reject" | "reverse", send: (reason: string) => Promise<unknown>) =>
    askReason({
      title: t(`stores.desk.${action}Question`, words),
      message: t(`stores.desk.${action}Effect`, { points: AWARDS.renewal.points }),
      fieldLabel: t("common.reason"),
      confirmLabel: t(`stores.desk.${action}Answer`),
      destructive: true,
      send,
    });

  async function reject() {
    const sent = await askTo("reject", (reason) => rejection.run({ params, body: { reason, seenReference } }));
    if (sent) showToast(t("stores.desk.rejected"));
  }

  async function reverse() {
    const sent = await askTo("reverse", (reason) => reversal.run({ params, body: { reason } }));
    if (sent) showToast(t("stores.desk.reversed"));
  }

  return (
    <Row wrap gap="sm">
      {status === "in_review" && (
        <>
          <Button
            grow
            writes
            kind="danger"
            label={t("stores.desk.reject")}
            disabled={confirmation.busy}
            onPress={reject}
          />
          <Button grow writes label={t("stores.desk.confirm")} busy={confirmation.busy} onPress={confirmPayment} />
        </>
      )}
      {status === "failed" && reference && (
        <Button
          grow
          writes
          kind="secondary"
          label={t("stores.desk.confirmLate")}
          busy={confirmation.busy}
          onPress={confirmPayment}
        />
      )}
      <ReceiptButton grow payment={payment} />
      {status === "succeeded" && (
        <Button grow writes kind="danger" label={t("stores.desk.reverse")} onPress={reverse} />
      )}
    </Row>
  );
}

function Payer({ payment }: { payment: DeskPayment }) {
  const navigation = useAppNavigation();
  return (
    <Tappable onPress={() => navigation.navigate("AdminStore", { id: payment.storeId })}>
      <Row>
        <Column grow gap="none">
          <AppText variant="strong">{payment.storeName}</AppText>
          <AppText variant="small" color="quiet">
            {payment.ownerName}
          </AppText>
        </Column>
        <ChevronRightIcon color={colors.quiet} size={18} />
      </Row>
    </Tappable>
  );
}

/** On its store's own page, the card does not name the payer again. */
export function DeskPaymentCard({ payment, inStore }: { payment: DeskPayment; inStore?: boolean }) {
  const { t } = useTranslation();
  const { confirmedVia, confirmedByName, note } = payment;
  const ending = describeEnding(t, payment);
  return (
    <Card>
      {!inStore && <Payer payment={payment} />}
      <PaymentFacts payment={payment} />
      {confirmedVia && (
        <Fact
          label={t("stores.desk.confirmedBy")}
          value={confirmedByName ?? t(`stores.desk.confirmers.${confirmedVia}`)}
        />
      )}
      {note && <Fact label={t("stores.desk.note")} value={note} />}
      {ending && <AppText color="danger">{ending}</AppText>}
      <Decisions payment={payment} />
    </Card>
  );
}
