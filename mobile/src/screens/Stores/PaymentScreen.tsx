import { referenceInput, type Payment } from "@hub/contract/payments";
import { AWARDS } from "@hub/contract/points";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import CheckCircleIcon from "react-native-heroicons/outline/CheckCircleIcon";
import { usePayment, useSubmitReference } from "../../api/payments.api";
import { useCanPurchase, useMyStore } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { space } from "../../theme/metrics";
import { describeEnding } from "./payment-words";
import { PaymentFacts, ReceiptButton } from "./PaymentFacts";
import { WherePlansAreSold } from "./StoreGates";
import { UpiInstructions } from "./UpiInstructions";

function ReferenceForm({ payment, onSent }: { payment: Payment; onSent: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(referenceInput, { reference: payment.reference ?? "" });
  const submitReference = useSubmitReference();
  useLeaveGuard(form.edited);

  const send = form.submit(async (body) => {
    await submitReference.run({ params: { id: payment.id }, body });
    onSent();
  });

  return (
    <FormScreen title={t("stores.upi.title")} form={form} onSave={send} saveLabel={t("stores.upi.submit")}>
      <UpiInstructions payment={payment}>
        <Card>
          <AppText variant="heading">{t(payment.reference ? "stores.upi.correct" : "stores.upi.afterPaying")}</AppText>
          <FormText
            control={form.control}
            name="reference"
            label={t("stores.upi.reference")}
            hint={t("stores.upi.referenceHint")}
            inputMode="numeric"
            onSubmitEditing={send}
          />
        </Card>
      </UpiInstructions>
    </FormScreen>
  );
}

function Thanks() {
  const { t } = useTranslation();
  const store = useMyStore().data;
  return (
    <Column gap="xs" style={styles.thanks}>
      <CheckCircleIcon color={colors.good} size={64} />
      <AppText variant="title" centered>
        {t("stores.payment.received")}
      </AppText>
      {store?.status === "active" && store.expiresAt && (
        <AppText centered>{t("stores.payment.openUntil", { date: formatDate(store.expiresAt) })}</AppText>
      )}
      <AppText color="quiet" centered>
        {t("stores.payment.thanks", { points: AWARDS.renewal.points })}
      </AppText>
    </Column>
  );
}

function PaymentOutcome({ payment, onCorrect }: { payment: Payment; onCorrect: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, failure, planId } = payment;
  const canRetry = useCanPurchase() && status === "failed" && failure !== "replaced";
  const ending = describeEnding(t, payment);
  const footer = canRetry ? (
    <>
      <Button label={t("common.retry")} onPress={() => navigation.replace("Checkout", { planId })} />
      <Button kind="plain" label={t("stores.plans.another")} onPress={() => navigation.replace("ChangePlan")} />
    </>
  ) : (
    <Button label={t("stores.payment.toMyStore")} onPress={() => navigation.popTo("MyStore")} />
  );
  return (
    <Screen title={t("stores.checkout.title")} footer={footer}>
      {status === "in_review" && <Notice tone="waiting" text={t("stores.payment.waiting")} />}
      {status === "succeeded" && <Thanks />}
      {ending && <Notice tone="danger" text={ending} />}
      {canRetry && payment.method === "upi" && <AppText>{t("stores.payment.dontPayTwice")}</AppText>}
      <Card>
        <PaymentFacts payment={payment} />
        <ReceiptButton payment={payment} />
        {status === "in_review" && <Button kind="secondary" label={t("stores.upi.correct")} onPress={onCorrect} />}
      </Card>
    </Screen>
  );
}

export default function PaymentScreen() {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  const title = t("stores.checkout.title");
  return (
    <QueryScreen title={title} query={usePayment(useParams<"Payment">().id)}>
      {(payment) => {
        const form = <ReferenceForm payment={payment} onSent={() => setCorrecting(false)} />;
        if (payment.status === "created") return <WherePlansAreSold title={title}>{form}</WherePlansAreSold>;
        if (payment.status === "in_review" && correcting) return form;
        return <PaymentOutcome payment={payment} onCorrect={() => setCorrecting(true)} />;
      }}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ thanks: { alignItems: "center", paddingBottom: space.sm } });
