import type { SignInMethod } from "@hub/contract/auth";
import type { Settings } from "../../config/settings";
import { smsChannel } from "./sms-channel";

export interface Message {
  subject: string;
  text: string;
  code?: string;
}

export type Channel = (to: string, message: Message) => Promise<void>;
export type Channels = Partial<Record<SignInMethod, Channel>>;

/** Local mode has none, so that trying the app never writes to a real person. */
export async function openChannels(settings: Settings): Promise<Channels> {
  const { mode, SMS_URL, SMTP_URL } = settings;
  if (mode === "local") return {};
  return {
    phone: SMS_URL ? smsChannel(SMS_URL, settings) : undefined,
    email: SMTP_URL ? (await import("./mail-channel")).mailChannel(SMTP_URL, settings) : undefined,
  };
}
