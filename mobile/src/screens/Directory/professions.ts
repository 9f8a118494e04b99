import { t } from "i18next";
import { directory } from "../../i18n/en/directory";

/** Stored in English, so that one filter finds them whatever language they were chosen in. */
export const KNOWN_PROFESSIONS = Object.keys(directory.professions) as (keyof typeof directory.professions)[];

const wordFor = (known: (typeof KNOWN_PROFESSIONS)[number]) => t(`directory.professions.${known}`);

const findKnown = (typed: string) =>
  KNOWN_PROFESSIONS.find((known) => known.toLowerCase() === typed.toLowerCase() || wordFor(known) === typed);

export const storedProfession = (typed: string) => findKnown(typed) ?? typed;

export function formatProfession(profession: string): string {
  const known = findKnown(profession);
  return known ? wordFor(known) : profession;
}
