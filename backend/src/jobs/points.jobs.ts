import { remindOfExpiringCards } from "../services/members/cards.service";
import { checkLedger } from "../services/points/integrity.service";
import { expireLapsedCodes } from "../services/points/redemptions.service";
import type { Job } from "./job";

export const pointsJobs: Job[] = [
  { name: "expire-codes", cron: "*/10 * * * *", run: expireLapsedCodes },
  { name: "check-ledger", cron: "30 2 * * *", run: checkLedger },
  { name: "remind-of-cards", cron: "5 9-19 * * *", run: remindOfExpiringCards },
];
