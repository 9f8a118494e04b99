import type { EventData } from "@hub/contract/notifications";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { stores } from "../../db/schema/stores.schema";
import { notify } from "../notifications.service";

export async function notifyOwner(ctx: Context, storeId: string, type: string, data: EventData = {}): Promise<void> {
  const owners = await ctx.db.select({ id: stores.ownerId }).from(stores).where(eq(stores.id, storeId));
  await notify(
    ctx,
    owners.map(({ id }) => id),
    { type, data },
  );
}

export async function announceHiddenProducts(ctx: Context, storeId: string, count: number): Promise<void> {
  if (count > 0) await notifyOwner(ctx, storeId, "store.products_hidden", { count });
}
