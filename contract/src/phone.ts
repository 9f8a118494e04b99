import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { toLatinDigits } from "./digits";

/** The number in E.164, taken as Indian unless it names a country; null if it is no phone number. */
export function parsePhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(toLatinDigits(typed).trim(), { defaultCountry: "IN", extract: false });
  return phone?.isValid() ? phone.number : null;
}

export const formatPhone = (e164: string) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
