import type { Professional, ProfessionalsQuery } from "@hub/contract/professionals";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { filteredPages, prepared } from "../../db/prepared";
import { professionals } from "../../db/schema/directory.schema";
import { members } from "../../db/schema/members.schema";
import { imageUrl } from "../media/media-urls";
import { isPresent, memberIsPresent } from "../members/member-visibility";

const PROFESSIONS_OFFERED = 30;
const LISTINGS_COUNTED = 20;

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

const FILTERS = {
  profession: sql`lower(${professionals.profession}) = lower(${sql.placeholder("profession")})`,
  city: sql`lower(${professionals.city}) = lower(${sql.placeholder("city")})`,
};

const pageWhere = filteredPages(FILTERS, (db, filters) =>
  selectVerified(db, isBefore(professionals.seq), ...filters).orderBy(desc(professionals.seq)),
);

export async function listProfessionals(ctx: Context, query: ProfessionalsQuery) {
  const rows = await pageWhere(ctx.db, query).execute({
    profession: query.profession,
    city: query.city,
    before: seqBefore(query.cursor),
  });
  return toPage(rows, query.limit, (row) => row.seq, presentProfessional);
}

export const readProfessional = async (ctx: Context, id: string) =>
  presentProfessional(found(await selectVerified(ctx.db, eq(professionals.id, id))));

const folded = sql`lower(${professionals.profession})`;

/** Steps through the index from one profession to the next, and reads only a few listings of each. */
const commonProfessions = prepared((db) =>
  db.select({ profession: sql<string>`spelling` }).from(sql`(
    with recursive kinds (kind) as (
      select ''
      union all
      select (select ${folded} from ${professionals} where ${isVerified} and ${folded} > kind order by 1 limit 1)
      from kinds where kind is not null
    )
    select min(profession collate "C") as spelling from kinds, lateral (
      select profession from ${professionals}
      where ${isVerified} and ${folded} = kind and ${isPresent(professionals.memberId)}
      order by seq limit ${sql.raw(String(LISTINGS_COUNTED))}
    ) as listing
    group by kind order by count(*) desc, kind limit ${sql.raw(String(PROFESSIONS_OFFERED))}
  ) as common`),
);

export async function listProfessions(ctx: Context) {
  return { professions: (await commonProfessions(ctx.db).execute()).map(({ profession }) => profession) };
}
