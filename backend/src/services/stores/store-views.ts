import { RENEW_WITHIN_DAYS, type OwnStore, type Store, type StoreStatus } from "@hub/contract/stores";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { prepared } from "../../db/prepared";
import { payments } from "../../db/schema/payments.schema";
import { auditEntries, auditNotes } from "../../db/schema/system.schema";
import { DAY_MS } from "../calendar";
import { imageUrl } from "../media/media-urls";
import { countProducts } from "../products/product-counts";
import { paymentIsOpen, presentPayment } from "./payment-records";
import type { StoreRow } from "./store-access";
import { presentTerm } from "./term-schedule";
import { planInForce, unspentTerms } from "./terms.service";

function statusOf({ suspendedAt, expiresAt }: StoreRow, now: Date): StoreStatus {
  if (suspendedAt) return "suspended";
  if (!expiresAt) return "pending_payment";
  return expiresAt > now ? "active" : "expired";
}

export function presentStore(ctx: Context, store: StoreRow): Store {
  const { id, name, category, city, description, phone, website, planId } = store;
  const status = statusOf(store, ctx.clock.now());
  return { id, name, category, city, description, phone, website, planId, logoUrl: imageUrl(store.logoId), status };
}

/** The reason lives with the audit entry, where deleting the account erases it. */
async function suspendReasonOf(ctx: Context, storeId: string): Promise<string | null> {
  const [latest] = await ctx.db
    .select({ note: auditNotes.note })
    .from(auditEntries)
    .leftJoin(auditNotes, eq(auditNotes.entryId, auditEntries.id))
    .where(and(eq(auditEntries.targetId, storeId), eq(auditEntries.action, "store.suspended")))
    .orderBy(desc(auditEntries.seq))
    .limit(1);
  return latest?.note ?? null;
}

const openOrLastPayment = prepared((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.storeId, sql.placeholder("id")))
    .orderBy(desc(paymentIsOpen), desc(payments.seq))
    .limit(1),
);

export async function presentOwnStore(ctx: Context, store: StoreRow): Promise<OwnStore> {
  const { id, expiresAt, suspendedAt, shared } = store;
  const now = ctx.clock.now();
  const terms = await unspentTerms(ctx, id, now);
  const { planName, maxProducts } = terms[0] ?? (await planInForce(ctx, store));
  const [lastPayment] = await openOrLastPayment(ctx.db).execute({ id });
  return {
    ...presentStore(ctx, store),
    expiresAt: expiresAt?.toISOString() ?? null,
    planName,
    maxProducts,
    productCount: (await countProducts(ctx, id)).all,
    renewable: !suspendedAt && !!expiresAt && expiresAt.getTime() - now.getTime() <= RENEW_WITHIN_DAYS * DAY_MS,
    shared,
    suspendReason: suspendedAt && (await suspendReasonOf(ctx, id)),
    terms: terms.map(presentTerm),
    lastPayment: lastPayment ? presentPayment(ctx, lastPayment) : null,
  };
}
