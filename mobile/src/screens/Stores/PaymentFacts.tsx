import { formatRupees } from "@hub/contract/money";
import type { Payment } from "@hub/contract/payments";
import { useTranslation } from "react-i18next";
import { useReceipt } from "../../api/payments.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Fact } from "../../components/Fact";
import { Column, Row } from "../../components/Layout";
import { formatDate } from "../../format/dates";
import { describeOffer } from "./plan-words";
import { PaymentBadge } from "./StatusBadges";

export function PaymentHeading({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Row spread wrap gap="xs">
        <AppText role="none" variant="heading">
          {formatRupees(payment.amountMinor)}
        </AppText>
        <PaymentBadge status={payment.status} />
      </Row>
      <AppText>{`${payment.planName} · ${describeOffer(t, payment)}`}</AppText>
      <AppText variant="small" color="quiet">
        {`${formatDate(payment.paidOn ?? payment.createdAt)} · ${t(`stores.payment.methods.${payment.method}`)}`}
      </AppText>
    </Column>
  );
}

export function PaymentFacts({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { method, reference, receiptNo } = payment;
  return (
    <>
      <PaymentHeading payment={payment} />
      {reference && method !== "test" && <Fact label={t("stores.payment.reference")} value={reference} />}
      {receiptNo && <Fact label={t("stores.payment.receiptNo")} value={receiptNo} />}
    </>
  );
}

export function ReceiptButton({ payment, grow }: { payment: Payment; grow?: boolean }) {
  const { t } = useTranslation();
  const { save, busy } = useReceipt(payment);
  return (
    payment.receiptNo && (
      <Button grow={grow} kind="secondary" label={t("stores.payment.receipt")} busy={busy} onPress={save} />
    )
  );
}
