import type { Job } from "./job";

export const pointsJobs: Job[] = [];
