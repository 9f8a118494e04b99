import { createTransport } from "nodemailer";
import { isLoopback } from "../../config/loopback";
import type { Settings } from "../../config/settings";
import type { Channel } from "./channels";

const TIMEOUT_MS = 10_000;

export function mailChannel(url: string, { COMMUNITY_NAME, MAIL_FROM = "" }: Settings): Channel {
  const onThisMachine = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    // A relay on this machine seldom has a certificate for its loopback name.
    ignoreTLS: onThisMachine,
    requireTLS: !onThisMachine,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (to, { subject, text }) => {
    await transport.sendMail({ from: { name: COMMUNITY_NAME, address: MAIL_FROM }, to, subject, text });
  };
}
