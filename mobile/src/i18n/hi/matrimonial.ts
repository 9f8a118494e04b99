import type * as contract from "@hub/contract/errors/matrimonial.errors";
import type * as english from "../en/matrimonial";
import type { Translated } from "../languages";

export const matrimonial: Translated<typeof english.matrimonial> = {};

export const matrimonialErrors: Record<keyof typeof contract.matrimonialErrors, string> = {
  INTEREST_EXISTS: "आपके और इस प्रोफ़ाइल के बीच रुचि पहले ही भेजी जा चुकी है।",
  INTEREST_LIMIT_REACHED: "एक दिन में {{limit}} बार रुचि भेज सकते हैं। कृपया कल फिर कोशिश करें।",
  INTEREST_ANSWERED: "आप इस रुचि का उत्तर दे चुके हैं।",
};

export const matrimonialProblems: Record<keyof typeof contract.matrimonialProblems, string> = {};
