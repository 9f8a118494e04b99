import type { Context } from "../context";
import { notify, type Notice } from "./notifications.service";

interface Reminder extends Notice {
  onceKey: string;
  /** One plain sentence, for e-mail and SMS. */
  text: string;
}

/** A notification that also goes by e-mail or SMS, once. Call it outside any transaction. */
export async function remind(ctx: Context, memberId: string, reminder: Reminder): Promise<void> {
  await notify(ctx, [memberId], reminder);
}
