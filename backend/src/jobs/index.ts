import { housekeepingJobs } from "./housekeeping.jobs";
import { storesJobs } from "./stores.jobs";
import { productsJobs } from "./products.jobs";
import { pointsJobs } from "./points.jobs";
import { accountJobs } from "./account.jobs";
import { operationsJobs } from "./operations.jobs";

export const JOBS = [
  ...housekeepingJobs,
  ...storesJobs,
  ...productsJobs,
  ...pointsJobs,
  ...accountJobs,
  ...operationsJobs,
];
