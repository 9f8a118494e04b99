import { z } from "zod";
import { canonicalCity } from "./cities";
import { toLatinDigits } from "./digits";
import { parsePhone } from "./phone";
import { problem } from "./problems";

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });

/** PostgreSQL refuses NUL, and half of a surrogate pair is no character. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed NFC text that may be empty. The limit counts code points. */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .normalize("NFC")
    .refine((value) => !UNSTORABLE.test(value), problem("invalid"))
    .refine((value) => value.length <= max || Array.from(value).length <= max, problem("tooLong", max))
    .meta({ maxLength: max });

export const text = (max: number) => optionalText(max).min(1);

export const wholeNumber = (min: number, max = 1_000_000_000) => z.number().int().min(min).max(max);

export const calendarDate = z.iso
  .date({ error: ({ input }) => problem(input ? "notADate" : "required") })
  .refine((date) => date >= "1900-01-01" && date < "2200-01-01", problem("notADate"));

/** A moment that a caller chooses, bounded like `calendarDate`. */
export const chosenInstant = instant.refine((at) => at >= "1900" && at < "2200", problem("notADate"));

export const city = text(60).overwrite(canonicalCity);

export const phone = text(30)
  .refine((typed) => parsePhone(typed) !== null, problem("notAPhone"))
  .overwrite((typed) => parsePhone(typed) ?? typed);

export const email = text(254).toLowerCase().regex(z.regexes.email, problem("notAnEmail"));

export const mediaUrl = text(600);
export const reasonBody = z.object({ reason: text(500) });
export const queryFlag = z.stringbool().default(false);

/** A form field of digits in any of our scripts, whose value is a number. */
export const typedNumber = (schema: z.ZodNumber) =>
  z
    .string()
    .trim()
    .min(1)
    .overwrite(toLatinDigits)
    .regex(/^-?\d+(\.\d+)?$/, problem("notANumber"))
    .transform(Number)
    .pipe(schema);

/** A form field that may be left blank, which means null. */
export const blankAsNull = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((typed) => (typed.trim() === "" ? null : typed))
    .pipe(schema.nullable());
