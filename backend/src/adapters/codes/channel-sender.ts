import { SIGN_IN_METHODS } from "@hub/contract/auth";
import type { Settings } from "../../config/settings";
import type { Channels } from "./channels";
import type { CodeSender } from "./code-sender";

export const channelSender = ({ COMMUNITY_NAME, SMS_CODE_TEXT }: Settings, channels: Channels): CodeSender => ({
  methods: SIGN_IN_METHODS.filter((method) => channels[method]),
  async send({ phone, email }, code) {
    const subject = `${code} is your code for ${COMMUNITY_NAME}`;
    const text = `${subject}. It works for 10 minutes. Do not share it with anyone.`;
    if (phone)
      await channels.phone?.(phone, { subject, code, text: SMS_CODE_TEXT?.replaceAll("{code}", code) ?? text });
    if (email) await channels.email?.(email, { subject, text: `${text}\n\nIf you did not ask for it, do nothing.` });
  },
});
