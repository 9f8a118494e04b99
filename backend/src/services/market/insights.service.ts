import type { Insights, Visit } from "@hub/contract/market";
import { and, desc, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { placeholders, preparedSql } from "../../db/prepared";
import { storeVisits } from "../../db/schema/market.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { dateIn, today } from "../calendar";
import { thumbUrl } from "../media/media-urls";
import { ownedStore } from "../stores/store-access";
import { storeIsPublic } from "../stores/store-visibility";

const TOP_PRODUCTS = 5;

const visit = placeholders("storeId", "productId", "visitorId", "day", "views", "contacts");

const addVisit = preparedSql(sql`
  insert into ${storeVisits} (store_id, day, subject_id, views, contacts)
  select id, ${visit.day}, coalesce(${visit.productId}, id), ${visit.views}, ${visit.contacts}
  from ${stores}
  where id = ${visit.storeId} and owner_id <> ${visit.visitorId} and ${storeIsPublic()}
    and (${visit.productId}::uuid is null or exists (select from ${products}
      where ${products.id} = ${visit.productId} and ${products.storeId} = ${stores.id} and not ${products.hidden} offset 0))
  on conflict (store_id, day, subject_id) do update
    set views = ${storeVisits.views} + excluded.views, contacts = ${storeVisits.contacts} + excluded.contacts`);

/** Counts nothing for the owner, or for what the member could not have seen. */
export async function countVisit(
  ctx: Context,
  actor: Actor,
  storeId: string,
  { kind, productId }: Visit,
): Promise<void> {
  const tally = { views: Number(kind === "view"), contacts: Number(kind === "contact") };
  await addVisit(ctx.db).execute({
    ...tally,
    storeId,
    productId,
    visitorId: actor.id,
    day: today(ctx),
    now: ctx.clock.now(),
  });
}

export async function readInsights(ctx: Context, actor: Actor, storeId: string, dayCount: number): Promise<Insights> {
  await ownedStore(ctx, actor, storeId);
  const dayAt = (place: number) => dateIn(ctx, { days: place + 1 - dayCount });
  const inPeriod = and(eq(storeVisits.storeId, storeId), gte(storeVisits.day, dayAt(0)));
  const sums = { views: sql<number>`sum(${storeVisits.views})`, contacts: sql<number>`sum(${storeVisits.contacts})` };

  const [visitedDays, topProducts] = await Promise.all([
    ctx.db
      .select({ date: storeVisits.day, ...sums })
      .from(storeVisits)
      .where(inPeriod)
      .groupBy(storeVisits.day),
    ctx.db
      .select({ id: products.id, name: products.name, imageIds: products.imageIds, ...sums })
      .from(storeVisits)
      .innerJoin(products, eq(products.id, storeVisits.subjectId))
      .where(inPeriod)
      .groupBy(products.id)
      .orderBy(desc(sums.views), desc(sums.contacts), desc(products.seq))
      .limit(TOP_PRODUCTS),
  ]);

  const days = Array.from({ length: dayCount }, (_, offset) => {
    const date = dayAt(offset);
    return visitedDays.find((day) => day.date === date) ?? { date, views: 0, contacts: 0 };
  });
  return {
    views: days.reduce((total, { views }) => total + views, 0),
    contacts: days.reduce((total, { contacts }) => total + contacts, 0),
    days,
    topProducts: topProducts.map(({ imageIds, ...product }) => ({ ...product, thumbUrl: thumbUrl(imageIds[0]) })),
  };
}
