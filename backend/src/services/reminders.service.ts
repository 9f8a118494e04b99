import { SIGN_IN_METHODS, type SignInMethod } from "@hub/contract/auth";
import { eq, lt, lte } from "drizzle-orm";
import { inTransaction, type Context } from "../context";
import { accounts } from "../db/schema/auth.schema";
import { members } from "../db/schema/members.schema";
import { unsentReminders } from "../db/schema/reminders.schema";
import { daysAgo } from "./calendar";
import { notify, type Notice } from "./notifications.service";
import { smsReaches, takeSms } from "./sms-budget.service";

const RETRY_AFTER_MS = 60 * 60 * 1000;
const GIVE_UP_AFTER_DAYS = 3;

interface Reminder extends Notice {
  onceKey: string;
  /** One plain sentence, for e-mail and SMS. */
  text: string;
}

const carriesReminders = (ctx: Context, method: SignInMethod, address: string | null) =>
  address !== null &&
  ctx.channels[method] !== undefined &&
  (method === "email" || (ctx.settings.SMS_REMINDERS && smsReaches(ctx, address)));

/** A notification that also goes by e-mail or SMS, once. */
export function remind(ctx: Context, memberId: string, reminder: Reminder): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    if ((await notify(ctx, [memberId], reminder)).length === 0) return;
    const [account] = await ctx.db
      .select({ id: accounts.id, phone: accounts.phone, email: accounts.email })
      .from(members)
      .innerJoin(accounts, eq(accounts.id, members.authSubject))
      .where(eq(members.id, memberId));
    if (!account) return;
    const now = ctx.clock.now();
    const rows = SIGN_IN_METHODS.filter((method) => carriesReminders(ctx, method, account[method])).map((method) => ({
      accountId: account.id,
      method,
      text: reminder.text,
      createdAt: now,
      dueAt: now,
    }));
    if (rows.length > 0) await ctx.db.insert(unsentReminders).values(rows);
  });
}

/** Puts the next due reminder off for a while, so no other instance takes it and a failed send is tried again. */
async function claimReminder(ctx: Context) {
  const now = ctx.clock.now();
  const next = ctx.db
    .select({ id: unsentReminders.id })
    .from(unsentReminders)
    .where(lte(unsentReminders.dueAt, now))
    .orderBy(unsentReminders.dueAt)
    .limit(1)
    .for("update", { skipLocked: true });
  const [claimed] = await ctx.db
    .update(unsentReminders)
    .set({ dueAt: new Date(now.getTime() + RETRY_AFTER_MS) })
    .where(eq(unsentReminders.id, next))
    .returning();
  return claimed;
}

async function send(ctx: Context, { id, accountId, method, text }: typeof unsentReminders.$inferSelect): Promise<void> {
  const { COMMUNITY_NAME, PUBLIC_URL } = ctx.settings;
  const [account] = await ctx.db.select({ to: accounts[method] }).from(accounts).where(eq(accounts.id, accountId));
  if (account?.to && carriesReminders(ctx, method, account.to)) {
    if (method === "phone" && !(await takeSms(ctx, "reminder"))) return;
    await ctx.channels[method]?.(account.to, {
      subject: `A reminder from ${COMMUNITY_NAME}`,
      text: method === "email" ? `${text}\n\n${PUBLIC_URL}/app` : `${COMMUNITY_NAME}: ${text}`,
    });
  }
  await ctx.db.delete(unsentReminders).where(eq(unsentReminders.id, id));
}

export async function sendDueReminders(ctx: Context): Promise<void> {
  await ctx.db.delete(unsentReminders).where(lt(unsentReminders.createdAt, daysAgo(ctx, GIVE_UP_AFTER_DAYS)));
  for (let reminder = await claimReminder(ctx); reminder; reminder = await claimReminder(ctx)) {
    const { method } = reminder;
    await send(ctx, reminder).catch((error: unknown) => ctx.log.error({ error, method }, "reminder not sent"));
  }
}
