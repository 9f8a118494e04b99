import type { PageQuery } from "@hub/contract/paging";
import { and, desc, eq, sql } from "drizzle-orm";
import QRCode from "qrcode";
import { ApiError, found } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { preparedPage } from "../../db/prepared";
import { payments } from "../../db/schema/payments.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { presentPayment, type PaymentRow } from "./payment-records";
import { ownedStore } from "./store-access";

/** To anyone but its owner and admins, a payment does not exist. */
export async function visiblePayment(ctx: Context, actor: Actor, id: string): Promise<PaymentRow> {
  const rows = await ctx.db
    .select({ payment: payments })
    .from(payments)
    .innerJoin(stores, eq(stores.id, payments.storeId))
    .where(and(eq(payments.id, id), actor.role === "admin" ? undefined : eq(stores.ownerId, actor.id)));
  return found(rows).payment;
}

export const readPayment = async (ctx: Context, actor: Actor, id: string) =>
  presentPayment(ctx, await visiblePayment(ctx, actor, id));

const historyPage = preparedPage((db) =>
  db
    .select()
    .from(payments)
    .where(and(eq(payments.storeId, sql.placeholder("storeId")), isBefore(payments.seq)))
    .orderBy(desc(payments.seq)),
);

export async function listStorePayments(ctx: Context, actor: Actor, storeId: string, { cursor, limit }: PageQuery) {
  await ownedStore(ctx, actor, storeId);
  const rows = await historyPage(ctx.db, limit).execute({ storeId, before: seqBefore(cursor) });
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    (row) => presentPayment(ctx, row),
  );
}

export async function drawUpiQr(ctx: Context, actor: Actor, id: string) {
  const { upi } = await readPayment(ctx, actor, id);
  if (!upi) throw new ApiError("NOT_FOUND");
  return { content: await QRCode.toBuffer(upi.link, { scale: 12 }), fileName: "upi-qr.png" };
}
