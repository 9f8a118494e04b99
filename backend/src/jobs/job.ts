import type { Context } from "../context";

/** Timed work. A run finds what is due by itself, so a missed or repeated one does no harm. */
export interface Job {
  name: string;
  /** In the community's time zone. */
  cron: string;
  run(ctx: Context): Promise<unknown>;
}
