import type { IdentifierInput } from "@hub/contract/auth";
import { formatPhone } from "@hub/contract/phone";

/** A phone number that stays on one line, or an e-mail address. */
export const formatIdentifier = ({ phone, email }: IdentifierInput) =>
  phone ? formatPhone(phone).replaceAll(" ", "\u00A0") : email;
