import { formatRupees } from "@hub/contract/money";
import type { OwnStore, Quote } from "@hub/contract/stores";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../api/members.api";
import { usePay } from "../../api/payments.api";
import { useQuote } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { useSecondTapPassed } from "../../components/double-tap";
import { ErrorNotice, Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { formatDate } from "../../format/dates";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { PlanCard } from "./PlanCard";
import { StepHeader } from "./StepHeader";
import { WherePlansAreSold, WithMyStore } from "./StoreGates";
import { StoreNotice } from "./StoreNotice";
import { TermList } from "./TermList";

function WhatWillApply({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const provider = useCommunity().data?.paymentProvider;
  return (
    <>
      <PlanCard plan={{ ...quote, name: quote.planName }} />
      <Card>
        <AppText variant="heading">{t("stores.checkout.whatApplies")}</AppText>
        <TermList terms={quote.terms} />
        {quote.terms.length > 1 && (
          <AppText>{t("stores.checkout.nothingLost", { date: formatDate(quote.expiresAt) })}</AppText>
        )}
      </Card>
      {quote.hides.map(({ count, at }) => (
        <Notice key={at} tone="waiting" text={t("stores.checkout.hides", { count, date: formatDate(at) })} />
      ))}
      {provider && (
        <AppText variant="small" color="quiet">
          {t(`stores.checkout.provider.${provider}`)}
        </AppText>
      )}
    </>
  );
}

function Checkout({ store, title }: { store: OwnStore; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { planId } = useParams<"Checkout">();
  const quote = useQuote(store.id, planId);
  const pay = usePay();
  const [decline, setDecline] = useState<string>();
  // "Pay" appears where "Continue" was.
  const mayPay = useSecondTapPassed(planId);

  function payFor(shown: Quote) {
    setDecline(undefined);
    // A failure stays on the screen, in `pay.error`.
    pay.run({ params: { id: store.id }, body: { planId, shown } }).then(
      ({ paymentId, status, message }) =>
        status === "failed" ? setDecline(message) : navigation.replace("Payment", { id: paymentId }),
      () => undefined,
    );
  }

  if (store.status === "suspended" || store.lastPayment?.status === "in_review") {
    return (
      <Screen title={title}>
        <StoreNotice store={store} />
      </Screen>
    );
  }

  const offer = quote.error ? undefined : quote.data;
  const footer = (offer || pay.error) && (
    <>
      {decline && <Notice tone="danger" text={t("stores.payment.failures.declined", { message: decline })} />}
      <ErrorNotice error={pay.error} />
      {offer && (
        <Button
          writes
          busy={pay.busy}
          disabled={!mayPay}
          label={t(decline ? "stores.checkout.payAgain" : "stores.checkout.pay", {
            amount: formatRupees(offer.priceMinor),
          })}
          onPress={() => payFor(offer)}
        />
      )}
    </>
  );
  return (
    <Screen title={store.expiresAt ? title : t("stores.open.title")} footer={footer}>
      {!store.expiresAt && <StepHeader step={3} title={title} />}
      <QueryState query={quote}>{(loaded) => <WhatWillApply quote={loaded} />}</QueryState>
      <Button kind="plain" label={t("stores.plans.another")} onPress={() => navigation.replace("ChangePlan")} />
    </Screen>
  );
}

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const title = t("stores.checkout.title");
  return (
    <WherePlansAreSold title={title}>
      <WithMyStore title={title}>{(store) => <Checkout store={store} title={title} />}</WithMyStore>
    </WherePlansAreSold>
  );
}
