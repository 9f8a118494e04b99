import { purgeDeletedMembers } from "../services/account/purge.service";
import type { Job } from "./job";

export const accountJobs: Job[] = [{ name: "purge-deleted-data", cron: "40 3 * * *", run: purgeDeletedMembers }];
