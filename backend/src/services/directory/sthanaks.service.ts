import type { PageQuery } from "@hub/contract/paging";
import { problem } from "@hub/contract/problems";
import type { Sthanak, SthanakInput } from "@hub/contract/sthanaks";
import { desc, eq, getTableColumns } from "drizzle-orm";
import { found, invalidFields } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { whenViolates } from "../../db/errors";
import { preparedPage } from "../../db/prepared";
import { sthanaks } from "../../db/schema/directory.schema";
import type { Actor } from "../actor";
import { asEditor, recordRemover } from "../edited-records";

const { seq, ...columns } = getTableColumns(sthanaks);

const page = preparedPage((db) =>
  db.select({ seq, sthanak: columns }).from(sthanaks).where(isBefore(seq)).orderBy(desc(seq)),
);

export async function listSthanaks(ctx: Context, { cursor, limit }: PageQuery) {
  const rows = await page(ctx.db, limit).execute({ before: seqBefore(cursor) });
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    (row) => row.sthanak,
  );
}

export const readSthanak = async (ctx: Context, id: string) =>
  found(await ctx.db.select(columns).from(sthanaks).where(eq(sthanaks.id, id)));

const saved = (write: Promise<Sthanak[]>) =>
  write
    .catch(whenViolates("sthanaks_lat_with_lng", () => invalidFields({ lat: problem("halfAPosition") })))
    .catch(whenViolates("sthanaks_lng_with_lat", () => invalidFields({ lng: problem("halfAPosition") })))
    .then(found);

export const createSthanak = (ctx: Context, admin: Actor, input: SthanakInput) =>
  asEditor(ctx, admin, "sthanak.created", (ctx) => saved(ctx.db.insert(sthanaks).values(input).returning(columns)));

export const updateSthanak = (ctx: Context, admin: Actor, id: string, changes: Partial<SthanakInput>) =>
  asEditor(ctx, admin, "sthanak.updated", (ctx) =>
    saved(
      ctx.db
        .update(sthanaks)
        .set({ id, ...changes })
        .where(eq(sthanaks.id, id))
        .returning(columns),
    ),
  );

export const removeSthanak = recordRemover(sthanaks, sthanaks.name, "sthanak.deleted");
