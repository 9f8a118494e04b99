import { MAX_SHEET_BYTES, MAX_SHEET_ROWS, rowError, type RowError } from "@hub/contract/product-sheets";
import { t } from "i18next";
import { z } from "zod";
import { describeFailure, describeProblem, replyOf } from "../../api/failure";
import { groupedCount } from "../Stores/plan-words";

export function describeRowError({ column, problem }: RowError): string {
  const cause = describeProblem(problem);
  return column ? `${t(`products.columns.${column}`)}: ${cause}` : cause;
}

export const describeSheetLimits = () =>
  t("products.import.tooLarge", { rows: groupedCount(MAX_SHEET_ROWS), megabytes: MAX_SHEET_BYTES / 2 ** 20 });

/** Why no row of a sheet or a list could be read. */
export function describeUnreadSheet(error: unknown): string {
  const reply = replyOf(error);
  if (reply?.error === "TOO_LARGE") return describeSheetLimits();
  const fault = z.object({ errors: z.array(rowError) }).safeParse(reply).data?.errors[0];
  return fault ? describeRowError(fault) : describeFailure(error);
}
