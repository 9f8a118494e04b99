import type { PaymentMethod, Upi } from "@hub/contract/payments";

export interface Charge {
  id: string;
  amountMinor: number;
}

export type ChargeOutcome =
  | { status: "succeeded"; reference: string }
  | { status: "failed"; message: string }
  /** The treasurer or the webhook will say. */
  | { status: "pending" };

export interface PaymentProvider {
  method: PaymentMethod;
  start(charge: Charge): ChargeOutcome;
  /** Where the owner is to send the money, if they send it themselves. */
  instructionsFor(charge: Charge): Upi | undefined;
}
