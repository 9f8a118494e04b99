import type { Job } from "./job";

export const storesJobs: Job[] = [];
