import PgBoss from "pg-boss";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { Job } from "./job";

/** Each run happens on one instance only. Returns the stopper. */
export async function startScheduler(ctx: Context, database: Database, jobs: Job[]): Promise<() => Promise<void>> {
  const boss = new PgBoss({
    db: { executeSql: database.query },
    cronMonitorIntervalSeconds: 15,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 2,
  });
  boss.on("error", (error) => ctx.log.error({ error }, "scheduler failed"));
  await boss.start();
  for (const { name, cron, run } of jobs) {
    await boss.createQueue(name, { name, policy: "stately" });
    await boss.schedule(name, cron, {}, { tz: ctx.settings.COMMUNITY_TIME_ZONE });
    await boss.work(name, { pollingIntervalSeconds: 10 }, async () => {
      await run(ctx).catch((error: unknown) => {
        ctx.log.error({ error, job: name }, "job failed");
        // pg-boss stores what is thrown, and the original can quote a member's data.
        throw new Error("See the server's log");
      });
    });
  }
  return () => boss.stop({ timeout: 5000 });
}
