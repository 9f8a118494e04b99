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

export const recordRemover =
  (table: PgTable & { id: PgColumn }, action: string) =>
  async (ctx: Context, admin: Actor, id: string): Promise<void> => {
    await asEditor(ctx, admin, action, async (ctx) => {
      found(await ctx.db.delete(table).where(eq(table.id, id)).returning({ id: table.id }));
      return { id };
    });
  };
