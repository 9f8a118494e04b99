import type { PaymentStatus } from "@hub/contract/payments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeskPayments } from "../../api/payments.api";
import { Button } from "../../components/Button";
import { Choices } from "../../components/Chips";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { DeskPaymentCard } from "./DeskPaymentCard";

const OUTCOMES = ["succeeded", "failed", "reversed"] as const;

export default function AdminPaymentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<PaymentStatus | undefined>("in_review");
  const options = [
    { value: "in_review" as const, label: t("stores.desk.waiting") },
    ...OUTCOMES.map((value) => ({ value, label: t(`stores.payment.status.${value}`) })),
    { value: undefined, label: t("common.all") },
  ];
  const footer = (
    <Button kind="secondary" label={t("stores.desk.findStore")} onPress={() => navigation.navigate("AdminStores")} />
  );
  return (
    <Screen list title={t("stores.desk.title")} footer={footer}>
      <PagedList
        pages={useDeskPayments({ status })}
        header={
          <Choices scrolls label={t("stores.admin.status")} options={options} value={status} onChange={setStatus} />
        }
        empty={t(status === "in_review" ? "stores.desk.noneWaiting" : "stores.desk.none")}
        renderItem={(payment) => <DeskPaymentCard payment={payment} />}
      />
    </Screen>
  );
}
