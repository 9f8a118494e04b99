import { remindOfExpiringCards } from "../services/members/cards.service";
import { checkLedger, LEDGER_CHECK_JOB } from "../services/points/integrity.service";
import { carryTotalsForward } from "../services/points/monthly-totals.service";
import { expireLapsedCodes } from "../services/points/redemptions.service";
import type { Job } from "./job";

export const pointsJobs: Job[] = [
  { name: "expire-codes", cron: "*/10 * * * *", run: expireLapsedCodes },
  { name: LEDGER_CHECK_JOB, cron: "30 2 * * *", run: checkLedger },
  { name: "total-points", cron: "40 * * * *", run: carryTotalsForward },
  { name: "remind-of-cards", cron: "5 9-19 * * *", run: remindOfExpiringCards },
];
