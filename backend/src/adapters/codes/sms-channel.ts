import type { Settings } from "../../config/settings";
import type { Channel } from "./channels";

const TIMEOUT_MS = 10_000;

const insideJsonString = (value: string) => JSON.stringify(value).slice(1, -1);

export const smsChannel =
  (url: string, { SMS_HEADERS, SMS_BODY }: Settings): Channel =>
  async (to, { text, code = "" }) => {
    const values = { to, text, code };
    const response = await fetch(url, {
      method: "POST",
      headers: { "content-type": "application/json", ...SMS_HEADERS },
      body: SMS_BODY.replace(/\{(to|text|code)\}/g, (_, name: keyof typeof values) => insideJsonString(values[name])),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw Object.assign(new Error("The SMS was refused"), { code: `HTTP_${response.status}` });
  };
