import { sendDueReminders } from "../services/reminders.service";
import type { Job } from "./job";

/** By day only, so that no phone rings at night. */
export const operationsJobs: Job[] = [{ name: "send-reminders", cron: "*/5 9-20 * * *", run: sendDueReminders }];
