import { financialYearName } from "@hub/contract/treasury";
import { eq, max } from "drizzle-orm";
import type { DateTime } from "luxon";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { receipts } from "../../db/schema/payments.schema";
import { localTime } from "../calendar";

export const APRIL = 4;

export const financialYearOf = ({ year, month }: DateTime) => (month >= APRIL ? year : year - 1);

/** Returns the receipt's number. The caller holds the payments lock, so the year's numbers have no gaps. */
export async function issueReceipt(
  ctx: Context,
  names: { paymentId: string; payerName: string; storeName: string },
): Promise<string> {
  const issuedAt = ctx.clock.now();
  const financialYear = financialYearOf(localTime(ctx, issuedAt));
  const { last } = found(
    await ctx.db
      .select({ last: max(receipts.serial) })
      .from(receipts)
      .where(eq(receipts.financialYear, financialYear)),
  );
  const serial = (last ?? 0) + 1;
  const { COMMUNITY_LEGAL_NAME, COMMUNITY_NAME, COMMUNITY_ADDRESS } = ctx.settings;
  await ctx.db.insert(receipts).values({
    ...names,
    financialYear,
    serial,
    issuerName: COMMUNITY_LEGAL_NAME ?? COMMUNITY_NAME,
    issuerAddress: COMMUNITY_ADDRESS,
    issuedAt,
  });
  return `${financialYearName(financialYear)}/${String(serial).padStart(4, "0")}`;
}
