import PgBoss from "pg-boss";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { Job } from "./job";

/** Each run happens on one instance only. */
export function createScheduler(database: Database) {
  const boss = new PgBoss({
    db: { executeSql: database.query },
    cronMonitorIntervalSeconds: 15,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 2,
  });
  const workerIds = new Map<string, string>();

  return {
    /** Returns the stopper. */
    async start(ctx: Context, jobs: Job[]): Promise<() => Promise<void>> {
      boss.on("error", (error) => ctx.log.error({ error }, "scheduler failed"));
      await boss.start();
      for (const { name, cron, run } of jobs) {
        await boss.createQueue(name, { name, policy: "stately" });
        await boss.schedule(name, cron, {}, { tz: ctx.settings.COMMUNITY_TIME_ZONE });
        const workerId = await boss.work(name, { pollingIntervalSeconds: 10 }, async () => {
          await run(ctx).catch((error: unknown) => {
            ctx.log.error({ error, job: name }, "job failed");
            // pg-boss stores what is thrown, and the original can quote a member's data.
            throw new Error("See the server's log");
          });
        });
        workerIds.set(name, workerId);
      }
      return () => boss.stop({ timeout: 5000 });
    },
    async runSoon(name: string): Promise<void> {
      const workerId = workerIds.get(name);
      if (!workerId) return;
      await boss.send(name, {});
      boss.notifyWorker(workerId);
    },
  };
}
export type Scheduler = ReturnType<typeof createScheduler>;
