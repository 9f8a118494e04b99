import type { PaymentStatus } from "@hub/contract/payments";
import type { StoreStatus } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";

const STORE_TONES = { pending_payment: "waiting", active: "good", expired: "danger", suspended: "danger" } as const;
const PAYMENT_TONES = {
  created: "neutral",
  in_review: "waiting",
  succeeded: "good",
  failed: "danger",
  reversed: "danger",
} as const;

export function StoreBadge({ status }: { status: StoreStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STORE_TONES[status]} label={t(`stores.status.${status}`)} />;
}

export function PaymentBadge({ status }: { status: PaymentStatus }) {
  const { t } = useTranslation();
  return <Badge tone={PAYMENT_TONES[status]} label={t(`stores.payment.status.${status}`)} />;
}
