import { isOpenPayment } from "@hub/contract/payments";
import type { OwnStore } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { useCanPurchase } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { formatDate } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { describeEnding } from "./payment-words";

/** What stands between the store and the Market, now or soon, with the one step that mends it. */
export function StoreNotice({ store }: { store: OwnStore }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPurchase = useCanPurchase();
  const { status, expiresAt, lastPayment, planId } = store;

  if (status === "suspended")
    return <Notice tone="danger" text={t("stores.notice.suspended", { reason: store.suspendReason })} />;

  const open = lastPayment && isOpenPayment(lastPayment) ? lastPayment : null;
  const showPayment = () => open && navigation.navigate("Payment", { id: open.id });
  if (open?.status === "in_review") {
    return (
      <Notice tone="waiting" text={t("stores.notice.inReview")}>
        <Button kind="secondary" label={t("stores.notice.seePayment")} onPress={showPayment} />
      </Notice>
    );
  }

  const finish = open && canPurchase && <Button label={t("stores.notice.finishPaying")} onPress={showPayment} />;
  if (status === "active" && !store.renewable) {
    return finish && <Notice text={t("stores.notice.started", { plan: open.planName })}>{finish}</Notice>;
  }

  return (
    <Notice tone="waiting" text={t(`stores.notice.${status}`, { date: expiresAt && formatDate(expiresAt) })}>
      {lastPayment?.status === "failed" && <AppText color="danger">{describeEnding(t, lastPayment)}</AppText>}
      {finish ??
        (canPurchase && (
          <Button
            label={t(expiresAt ? "stores.notice.renew" : "stores.notice.payNow")}
            onPress={() => navigation.navigate("Checkout", { planId })}
          />
        ))}
    </Notice>
  );
}
