import { plainRupees } from "@hub/contract/money";
import { ApiError } from "../../api-error";
import type { Settings } from "../../config/settings";
import type { PaymentProvider } from "./payment-provider";

const withPaise = (amountMinor: number) => plainRupees(amountMinor).replace(/^\d+$/, "$&.00");

/** The owner pays the community's own account from any UPI app. */
export function upiProvider({ UPI_ID, UPI_NAME, COMMUNITY_LEGAL_NAME, COMMUNITY_NAME }: Settings): PaymentProvider {
  const name = UPI_NAME ?? COMMUNITY_LEGAL_NAME ?? COMMUNITY_NAME;
  return {
    method: "upi",
    start() {
      if (!UPI_ID) throw new ApiError("PAYMENTS_NOT_SET_UP");
      return { status: "pending" };
    },
    instructionsFor({ id, amountMinor }) {
      if (!UPI_ID) return undefined;
      // The note reaches the bank statement, where it tells a notifier which payment this is.
      const link = `upi://pay?pa=${UPI_ID}&pn=${encodeURIComponent(name)}&am=${withPaise(amountMinor)}&cu=INR&tn=Store%20${id}`;
      return { id: UPI_ID, name, link };
    },
  };
}
