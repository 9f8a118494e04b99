import type { Job } from "./job";

export const productsJobs: Job[] = [];
