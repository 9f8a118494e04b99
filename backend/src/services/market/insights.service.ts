import type { Insights, Visit } from "@hub/contract/market";
import { and, desc, eq, gte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { storeVisits } from "../../db/schema/market.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { dateOf, localTime, today } from "../calendar";
import { thumbUrl } from "../media/media-urls";
import { ownedStore } from "../stores/store-access";
import { storeIsPublic } from "../stores/store-visibility";

const TOP_PRODUCTS = 5;

/** Counts nothing for the owner, or for what the member could not have seen. */
export async function countVisit(
  ctx: Context,
  actor: Actor,
  storeId: string,
  { kind, productId }: Visit,
): Promise<void> {
  const productIsShown = sql`exists (select from ${products}
    where ${products.id} = ${productId} and ${products.storeId} = ${stores.id} and not ${products.hidden})`;
  await ctx.db.execute(sql`
    insert into ${storeVisits} (store_id, day, subject_id, views, contacts)
    select id, ${today(ctx)}, ${productId ?? storeId}, ${Number(kind === "view")}, ${Number(kind === "contact")}
    from ${stores}
    where id = ${storeId} and owner_id <> ${actor.id} and ${storeIsPublic(ctx.clock.now())}
      and ${productId ? productIsShown : sql`true`}
    on conflict (store_id, day, subject_id) do update
      set views = ${storeVisits.views} + excluded.views, contacts = ${storeVisits.contacts} + excluded.contacts`);
}

export async function readInsights(ctx: Context, actor: Actor, storeId: string, dayCount: number): Promise<Insights> {
  await ownedStore(ctx, actor, storeId);
  const firstDay = localTime(ctx).minus({ days: dayCount - 1 });
  const inPeriod = and(eq(storeVisits.storeId, storeId), gte(storeVisits.day, dateOf(firstDay)));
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
    const date = dateOf(firstDay.plus({ days: offset }));
    return visitedDays.find((day) => day.date === date) ?? { date, views: 0, contacts: 0 };
  });
  return {
    views: days.reduce((total, { views }) => total + views, 0),
    contacts: days.reduce((total, { contacts }) => total + contacts, 0),
    days,
    topProducts: topProducts.map(({ imageIds, ...product }) => ({ ...product, thumbUrl: thumbUrl(imageIds[0]) })),
  };
}
