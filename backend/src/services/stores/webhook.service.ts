import type { IncomingHttpHeaders } from "node:http";
import type { PaymentStatus, WebhookEvent } from "@hub/contract/payments";
import { Webhook, WebhookVerificationError } from "standardwebhooks";
import { ApiError } from "../../api-error";
import type { Context } from "../../context";
import { paymentsWithId, withPaymentsLock } from "./payment-records";
import { failAndTellOwner, settlePayment } from "./settlement.service";
import { setAside } from "./unmatched.service";

interface Delivery {
  body: WebhookEvent;
  rawBody?: Buffer;
  headers: IncomingHttpHeaders;
}

function requireSignature({ settings }: Context, { rawBody, headers }: Delivery): void {
  if (!settings.PAYMENT_WEBHOOK_SECRET) throw new ApiError("NOT_FOUND");
  const signed = Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, String(value)]));
  try {
    new Webhook(settings.PAYMENT_WEBHOOK_SECRET).verify(rawBody ?? "", signed, { jsonParse: false });
  } catch (error) {
    throw error instanceof WebhookVerificationError ? new ApiError("UNAUTHORIZED") : error;
  }
}

const REFUSALS = {
  unknown_payment: "NOT_FOUND",
  wrong_amount: "AMOUNT_MISMATCH",
  reference_used: "REFERENCE_USED",
} as const;

/** A refusal is returned and not thrown, so that the money that it lists for the treasurer is committed. */
async function apply(ctx: Context, { type, data }: WebhookEvent): Promise<PaymentStatus | ApiError> {
  async function refusal(cause: keyof typeof REFUSALS) {
    if (type === "payment.succeeded") await setAside(ctx, cause, data);
    return new ApiError(REFUSALS[cause]);
  }

  const [payment] = await paymentsWithId(ctx, data.paymentId);
  if (!payment) return refusal("unknown_payment");
  if (payment.amountMinor !== data.amountMinor) return refusal("wrong_amount");
  if (type === "payment.failed") return (await failAndTellOwner(ctx, payment, "declined", data.message)).status;
  const settlement = await settlePayment(ctx, payment, { via: "webhook", reference: data.reference });
  return settlement.outcome === "reference_used" ? refusal("reference_used") : settlement.payment.status;
}

export async function receiveWebhook(ctx: Context, delivery: Delivery): Promise<{ status: PaymentStatus }> {
  requireSignature(ctx, delivery);
  const result = await withPaymentsLock(ctx, (ctx) => apply(ctx, delivery.body));
  if (result instanceof ApiError) throw result;
  return { status: result };
}
