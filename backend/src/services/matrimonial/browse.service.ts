import { OLDEST_AGE, type ProfileFilters } from "@hub/contract/matrimonial";
import { and, desc, sql, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { filteredPages, given } from "../../db/prepared";
import { matriProfiles } from "../../db/schema/matrimonial.schema";
import type { Actor } from "../actor";
import { today } from "../calendar";
import { presentBrowsed } from "./profile-views";
import { bornBy, profilesWithInterest, requireViewer, viewerMaySee, visibleProfile } from "./visibility.service";

/** Each word gets a space before it and loses its dots: "bcom" finds "B.Com", and "CA" does not find "BCA". */
const asWords = (text: SQLWrapper) => sql`' ' || translate(lower(${text}), ',/()-.', '     ')`;

/** Written so that the planner expects most rows to pass, and walks an index in order. */
const fitsWishes = sql`(
  ${matriProfiles.dob} <= ${given("bornBy", "date")} and ${matriProfiles.dob} > ${given("bornAfter", "date")}
  and strpos(${asWords(matriProfiles.education)}, ${asWords(given("education", "text"))}) > 0
) is distinct from false`;

const inCity = sql`lower(${matriProfiles.city}) = lower(${given("city", "text")})`;

const profilesWhere = filteredPages({ city: inCity }, (db, filters) =>
  profilesWithInterest(db)
    .where(and(viewerMaySee, ...filters, fitsWishes, isBefore(matriProfiles.seq)))
    .orderBy(desc(matriProfiles.seq)),
);

export async function browseProfiles(ctx: Context, actor: Actor, filters: ProfileFilters) {
  const { minAge, maxAge = OLDEST_AGE, city, education, cursor, limit } = filters;
  const viewer = await requireViewer(ctx, actor);
  const rows = await profilesWhere(ctx.db, filters).execute({
    ...viewer,
    city,
    education,
    bornBy: bornBy(ctx, minAge),
    bornAfter: bornBy(ctx, maxAge + 1),
    before: seqBefore(cursor),
  });
  const date = today(ctx);
  return toPage(
    rows,
    limit,
    (row) => row.profile.seq,
    (row) => presentBrowsed(ctx, row, date),
  );
}

export const openProfile = async (ctx: Context, actor: Actor, id: string) =>
  presentBrowsed(ctx, await visibleProfile(ctx, await requireViewer(ctx, actor), id));
