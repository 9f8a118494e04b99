import type * as contract from "@hub/contract/errors/matrimonial.errors";
import type * as english from "../en/matrimonial";
import type { Translated } from "../languages";

export const matrimonial: Translated<typeof english.matrimonial> = {};

export const matrimonialErrors: Record<keyof typeof contract.matrimonialErrors, string> = {
  INTEREST_EXISTS: "તમારી અને આ પ્રોફાઇલ વચ્ચે રસ પહેલેથી દર્શાવાયો છે.",
  INTEREST_LIMIT_REACHED: "એક દિવસમાં {{limit}} વાર રસ દર્શાવી શકાય. કૃપા કરી કાલે ફરી પ્રયાસ કરો.",
  INTEREST_ANSWERED: "તમે આનો જવાબ આપી દીધો છે.",
};

export const matrimonialProblems: Record<keyof typeof contract.matrimonialProblems, string> = {};
