import type { Professional, ProfessionalsQuery } from "@hub/contract/professionals";
import { and, count, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import { professionals } from "../../db/schema/directory.schema";
import { members } from "../../db/schema/members.schema";
import { imageUrl } from "../media/media-urls";
import { memberIsPresent } from "../members/member-visibility";

const PROFESSIONS_OFFERED = 30;

export const publicColumns = {
  id: professionals.id,
  seq: professionals.seq,
  name: members.name,
  photoId: members.photoId,
  profession: professionals.profession,
  qualification: professionals.qualification,
  regNo: professionals.regNo,
  city: professionals.city,
  phone: professionals.phone,
  description: professionals.description,
  status: professionals.status,
};

export const withPresentOwner = and(eq(members.id, professionals.memberId), memberIsPresent);
const isVerified = sql`${professionals.status} = 'verified'`;

const selectVerified = (db: Db, ...conditions: (SQL | undefined)[]) =>
  db
    .select(publicColumns)
    .from(professionals)
    .innerJoin(members, withPresentOwner)
    .where(and(isVerified, ...conditions));

export type PublicRow = Awaited<ReturnType<typeof selectVerified>>[number];

export const presentProfessional = ({ seq, photoId, ...details }: PublicRow): Professional => ({
  ...details,
  photoUrl: imageUrl(photoId),
});

const pageWhere = (...filters: SQL[]) =>
  prepared((db) =>
    selectVerified(db, lt(professionals.seq, sql.placeholder("before")), ...filters)
      .orderBy(desc(professionals.seq))
      .limit(sql.placeholder("rows")),
  );

const ofProfession = sql`lower(${professionals.profession}) = lower(${sql.placeholder("profession")})`;
const inCity = sql`lower(${professionals.city}) = lower(${sql.placeholder("city")})`;

// A statement for each set of filters, so that each keeps the plan for its own index.
const PAGES = {
  anyProfession: { anyCity: pageWhere(), oneCity: pageWhere(inCity) },
  oneProfession: { anyCity: pageWhere(ofProfession), oneCity: pageWhere(ofProfession, inCity) },
};

export async function listProfessionals(ctx: Context, { profession, city, cursor, limit }: ProfessionalsQuery) {
  const page = PAGES[profession ? "oneProfession" : "anyProfession"][city ? "oneCity" : "anyCity"];
  const rows = await page(ctx.db).execute({ profession, city, before: seqBefore(cursor), rows: limit + 1 });
  return toPage(rows, limit, (row) => row.seq, presentProfessional);
}

export const readProfessional = async (ctx: Context, id: string) =>
  presentProfessional(found(await selectVerified(ctx.db, eq(professionals.id, id))));

export async function listProfessions(ctx: Context) {
  const folded = sql`lower(${professionals.profession})`;
  const rows = await ctx.db
    .select({ profession: sql<string>`min(${professionals.profession} collate "C")` })
    .from(professionals)
    .innerJoin(members, withPresentOwner)
    .where(isVerified)
    .groupBy(folded)
    .orderBy(desc(count()), folded)
    .limit(PROFESSIONS_OFFERED);
  return { professions: rows.map(({ profession }) => profession) };
}
