import { rowError, type RowError } from "@hub/contract/product-sheets";
import { t } from "i18next";
import { z } from "zod";
import { describeProblem, replyOf } from "../../api/failure";

export function describeRowError({ column, problem }: RowError): string {
  const cause = describeProblem(problem);
  return column ? `${t(`products.columns.${column}`)}: ${cause}` : cause;
}

/** Why the server could read no row of a sheet, if that is what this failure says. */
export const sheetFaultIn = (error: unknown) =>
  z.object({ errors: z.array(rowError) }).safeParse(replyOf(error)).data?.errors[0];
