import { randomUUID } from "node:crypto";
import type { EventData } from "@hub/contract/notifications";
import type { Context } from "../context";
import { auditEntries, auditNotes } from "../db/schema/system.schema";
import type { Actor } from "./actor";

interface AuditedAction {
  /** `<thing>.<what happened>`, such as `store.suspended`. */
  action: string;
  targetId?: string;
  /** Ids, amounts and dates; never names or free text. */
  data?: EventData;
  reason?: string;
  aboutMemberId?: string;
}

/** Call it in the transaction that makes the change. */
export async function audit(
  ctx: Context,
  admin: Actor,
  { action, targetId, data = {}, reason, aboutMemberId }: AuditedAction,
): Promise<void> {
  const id = randomUUID();
  await ctx.db
    .insert(auditEntries)
    .values({ id, actorId: admin.id, action, targetId, data, createdAt: ctx.clock.now() });
  if (reason) await ctx.db.insert(auditNotes).values({ entryId: id, aboutMemberId, note: reason });
}
