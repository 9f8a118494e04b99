import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { sql } from "drizzle-orm";
import { createLogger } from "../src/config/logger";
import { readSettings } from "../src/config/settings";
import { openDatabase } from "../src/db/database";
import { startServer } from "../src/server";
import { apiAt, ok } from "./support/api";
import { doMainJob } from "./support/main-job";
import { scratchFolder } from "./support/program";
import { createPostgresDatabase, POSTGRES_URL } from "./support/test-server";
import { useServer } from "./support/use-server";

const RELEASES = join(import.meta.dirname, "fixtures/releases");
const COLUMNS = `select table_name, column_name, data_type, is_nullable from information_schema.columns
  where table_schema = 'public' order by 1, 2`;
const TOTALS = `select (select count(*) from public.members) as members, (select sum(delta) from public.point_entries) as points,
  (select sum(amount_minor) from public.payments) as paid, (select count(*) from public.products) as products`;

const fresh = await useServer();
const rowsOf = async ({ ctx }, query) => (await ctx.db.execute(sql.raw(query))).rows;

for (const release of readdirSync(RELEASES)) {
  test(`the database of release ${release} migrates, keeps its data and does the main job`, async (context) => {
    const postgres = POSTGRES_URL ? await createPostgresDatabase() : undefined;
    const upi = { PAYMENT_PROVIDER: "upi", UPI_ID: "sangh@bank", UPI_NAME: "Example Sangh" };
    const settings = readSettings("local", {
      ...upi,
      DATABASE_URL: postgres?.url,
      DATA_DIR: scratchFolder(),
      PORT: "0",
    });
    const old = await openDatabase(settings, createLogger(settings));
    await old.query(readFileSync(join(RELEASES, release), "utf8"));
    const totals = (await old.query(TOTALS)).rows;
    await old.close();

    const server = await startServer(settings, { jobs: [] });
    context.after(() => server.close().then(postgres?.drop));
    assert.deepEqual(await rowsOf(server, COLUMNS), await rowsOf(fresh, COLUMNS));
    assert.deepEqual(await rowsOf(server, TOTALS), totals);

    const api = apiAt(`http://127.0.0.1:${server.port}`);
    const admin = await api.admin();
    assert.equal(admin.member.name, "Sample Admin");
    assert.ok((await ok(admin.get("/store-plans"))).items.length > 0);
    await doMainJob(admin, await api.join());
  });
}
