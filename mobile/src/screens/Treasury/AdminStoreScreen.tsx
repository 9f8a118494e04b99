import { formatPhone } from "@hub/contract/phone";
import type { OwnStore } from "@hub/contract/stores";
import type { DeskPayment } from "@hub/contract/treasury";
import { useTranslation } from "react-i18next";
import { useDeskPayments } from "../../api/payments.api";
import { useRestoreStore, useStoreForAdmin, useSuspendStore } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Fact } from "../../components/Fact";
import { Row } from "../../components/Layout";
import { PagedList, type Pages } from "../../components/PagedList";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { callPhone } from "../../device/links";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { askReason } from "../../store/dialog.store";
import { StoreSummary } from "../Stores/StoreSummary";
import { DeskPaymentCard } from "./DeskPaymentCard";

function SuspensionButton({ store: { id, name, status } }: { store: OwnStore }) {
  const { t } = useTranslation();
  const suspension = useSuspendStore();
  const restoration = useRestoreStore();

  async function suspend() {
    await askReason({
      title: t("stores.admin.suspendQuestion", { store: name }),
      message: t("stores.admin.suspendEffect"),
      fieldLabel: t("common.reason"),
      confirmLabel: t("stores.admin.suspendAnswer"),
      destructive: true,
      send: (reason) => suspension.run({ params: { id }, body: { reason } }),
    });
  }

  return status === "suspended" ? (
    <Button
      grow
      writes
      label={t("stores.admin.restore")}
      busy={restoration.busy}
      onPress={() => restoration.fire({ params: { id } })}
    />
  ) : (
    <Button grow writes kind="danger" label={t("stores.admin.suspend")} onPress={suspend} />
  );
}

function StoreFile({ store, payments }: { store: OwnStore; payments: Pages<DeskPayment> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const owner = payments.items?.[0]?.ownerName;
  const header = (
    <>
      <StoreSummary store={store}>
        {owner && <Fact label={t("stores.admin.owner")} value={owner} />}
        <Fact label={t("common.phone")} value={formatPhone(store.phone)} />
        {store.suspendReason && <Fact label={t("common.reason")} value={store.suspendReason} />}
        <Row wrap gap="sm">
          {store.status === "active" && (
            <Button
              grow
              kind="secondary"
              label={t("stores.viewStore")}
              onPress={() => navigation.navigate("Store", { id: store.id })}
            />
          )}
          <Button grow kind="secondary" label={t("common.call")} onPress={() => callPhone(store.phone)} />
          <SuspensionButton store={store} />
        </Row>
      </StoreSummary>
      <AppText variant="heading">{t("stores.history.title")}</AppText>
    </>
  );
  const footer = (
    <Button label={t("stores.record.title")} onPress={() => navigation.navigate("RecordPayment", { id: store.id })} />
  );
  return (
    <Screen list title={t("stores.admin.store")} footer={footer}>
      <PagedList
        pages={payments}
        header={header}
        empty={t("stores.desk.none")}
        renderItem={(payment) => <DeskPaymentCard inStore payment={payment} />}
      />
    </Screen>
  );
}

export default function AdminStoreScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"AdminStore">();
  const payments = useDeskPayments({ storeId: id });
  return (
    <QueryScreen title={t("stores.admin.store")} query={useStoreForAdmin(id)}>
      {(store) => <StoreFile store={store} payments={payments} />}
    </QueryScreen>
  );
}
