import type { Payment } from "@hub/contract/payments";
import type { TFunction } from "i18next";

/** Why a payment failed or was reversed. A provider's or the treasurer's own words are quoted as they are. */
export function describeEnding(t: TFunction, { status, failure, message }: Payment): string | null {
  if (status === "reversed") return t("stores.payment.reversedBecause", { message });
  return failure && t(`stores.payment.failures.${failure}`, { message });
}
