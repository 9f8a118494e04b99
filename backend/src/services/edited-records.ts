import { eq } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { found } from "../api-error";
import { inTransaction, type Context } from "../context";
import { requireAdmin, type Actor } from "./actor";
import { audit } from "./audit.service";

/** An admin's write to one record, committed together with its audit entry. */
export function asEditor<Written extends { id: string }>(
  ctx: Context,
  admin: Actor,
  action: string,
  write: (ctx: Context) => Promise<Written>,
): Promise<Written> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const written = await write(ctx);
    await audit(ctx, admin, { action, targetId: written.id });
    return written;
  });
}

/** The entry keeps the record's name as its note, since the log can no longer look it up. */
export const recordRemover =
  (table: PgTable & { id: PgColumn }, name: PgColumn, action: string) =>
  (ctx: Context, admin: Actor, id: string): Promise<void> => {
    requireAdmin(admin);
    return inTransaction(ctx, async (ctx) => {
      const removed = found(await ctx.db.delete(table).where(eq(table.id, id)).returning({ name }));
      await audit(ctx, admin, { action, targetId: id, reason: String(removed.name) });
    });
  };
