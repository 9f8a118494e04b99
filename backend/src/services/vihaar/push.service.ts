import type { DeviceToken, NotificationSettings } from "@hub/contract/push";
import { eq } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { deviceTokens, notificationSettings } from "../../db/schema/push.schema";
import type { Actor } from "../actor";

export async function forgetDeviceToken(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
}

/** A session has one token, and a token belongs to whoever signed in on its device last. */
export const storeDeviceToken = (ctx: Context, actor: Actor, sessionId: string, device: DeviceToken) =>
  inTransaction(ctx, async (ctx) => {
    const row = { ...device, memberId: actor.id, sessionId };
    await forgetDeviceToken(ctx, sessionId);
    await ctx.db.insert(deviceTokens).values(row).onConflictDoUpdate({ target: deviceTokens.token, set: row });
    return device;
  });

export async function readNotificationSettings(ctx: Context, actor: Actor): Promise<NotificationSettings> {
  const [chosen] = await ctx.db
    .select({ vihaar: notificationSettings.vihaar })
    .from(notificationSettings)
    .where(eq(notificationSettings.memberId, actor.id));
  return chosen ?? { vihaar: true };
}

export async function saveNotificationSettings(ctx: Context, actor: Actor, settings: NotificationSettings) {
  await ctx.db
    .insert(notificationSettings)
    .values({ ...settings, memberId: actor.id })
    .onConflictDoUpdate({ target: notificationSettings.memberId, set: settings });
  return settings;
}
