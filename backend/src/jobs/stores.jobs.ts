import { applyNextTerms, remindOfExpiry } from "../services/stores/store-timers.service";
import type { Job } from "./job";

export const storesJobs: Job[] = [
  { name: "apply-next-terms", cron: "* * * * *", run: applyNextTerms },
  { name: "remind-of-store-expiry", cron: "0 8-20 * * *", run: remindOfExpiry },
];
