import { benefitEndpoints } from "@hub/contract/benefits";
import { cardEndpoints } from "@hub/contract/member-admin";
import { pointsEndpoints } from "@hub/contract/points";
import { counterEndpoints, redemptionEndpoints } from "@hub/contract/redemptions";
import { call } from "./client";
import { usePages, useRead, useWrite } from "./hooks";
import { orAsListed } from "./listed";
import { refresh } from "./query-client";

/** All that shows a member's balance, codes or card. */
export const POINTS_PATHS = ["/me", "/benefits", "/redemptions"];

const saved = { saved: true };
const pointsWrite = { refreshes: POINTS_PATHS };

/** If this fails, the next launch or reconnection claims it. */
export const claimDailyOpen = () =>
  call(pointsEndpoints.dailyOpen, {}).then(
    ({ awarded }) => (awarded > 0 ? refresh(...POINTS_PATHS) : undefined),
    () => undefined,
  );

export const useTodaysAwards = () => useRead(pointsEndpoints.today, {}, saved);
export const usePointsHistory = () => usePages(pointsEndpoints.history, {}, saved);
export const useBenefits = () => usePages(benefitEndpoints.list, {}, saved);

export const useRedeem = () => useWrite(redemptionEndpoints.redeem, pointsWrite);
export const useCancelCode = () => useWrite(redemptionEndpoints.cancel, pointsWrite);
export const useCodes = () => usePages(redemptionEndpoints.list, {}, saved);
export const useUnusedCodes = () =>
  usePages(redemptionEndpoints.list, { query: { status: "issued", limit: 100 } }, saved);

export const useCode = (id: string) =>
  orAsListed(redemptionEndpoints.list.path, id, useRead(redemptionEndpoints.read, { params: { id } }));

export const useCounterStanding = (enabled: boolean) => useRead(counterEndpoints.standing, {}, { ...saved, enabled });
export const useHonouredCodes = () => usePages(counterEndpoints.honoured, {});
export const useMarkUsed = () => useWrite(counterEndpoints.use, { refreshes: ["/me/counter"] });
/** Sent without an idempotency key: a look-up must never be answered from a stored reply. */
export const checkCode = (code: string) => call(counterEndpoints.check, { body: { code } });

export const useRenewalRequest = () => useRead(cardEndpoints.renewal, {}, saved);
export const useRequestRenewal = () => useWrite(cardEndpoints.requestRenewal, { refreshes: ["/me"] });
