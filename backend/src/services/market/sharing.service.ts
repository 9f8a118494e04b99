import type { IncomingHttpHeaders } from "node:http";
import { and, desc, eq, lt, not } from "drizzle-orm";
import QRCode from "qrcode";
import type { Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { ownedStore } from "../stores/store-access";
import { storeIsPublic } from "../stores/store-visibility";
import { closedPage, posterPage, storePage, type PageLanguage } from "./store-page";

const PAGE_SIZE = 60;

function pageUrl(ctx: Context, { host }: IncomingHttpHeaders, storeId: string): string {
  const origin = ctx.settings.PUBLIC_URL ?? URL.parse(`http://${host}`) ?? "http://localhost";
  return new URL(`/shop/${storeId}`, origin).href;
}

const languageOf = (headers: IncomingHttpHeaders): PageLanguage =>
  (["hi", "gu"] as const).find((language) => headers["accept-language"]?.startsWith(language)) ?? "en";

const settingOf = (ctx: Context, headers: IncomingHttpHeaders) => ({
  language: languageOf(headers),
  community: ctx.settings.COMMUNITY_NAME,
});

export async function readShareLink(ctx: Context, actor: Actor, storeId: string, headers: IncomingHttpHeaders) {
  return { url: pageUrl(ctx, headers, (await ownedStore(ctx, actor, storeId)).id) };
}

async function sharedStore(ctx: Context, storeId: string, headers: IncomingHttpHeaders) {
  const isShared = and(eq(stores.id, storeId), eq(stores.shared, true), storeIsPublic(ctx.clock.now()));
  const [store] = await ctx.db.select().from(stores).where(isShared);
  return store && { ...settingOf(ctx, headers), store, url: pageUrl(ctx, headers, store.id) };
}

export const renderClosedPage = (ctx: Context, headers: IncomingHttpHeaders) => ({
  status: 404,
  content: closedPage(settingOf(ctx, headers)),
});

export async function renderPoster(ctx: Context, storeId: string, headers: IncomingHttpHeaders) {
  const shared = await sharedStore(ctx, storeId, headers);
  if (!shared) return renderClosedPage(ctx, headers);
  const svg = await QRCode.toString(shared.url, { type: "svg" });
  return { content: posterPage({ ...shared, qrImage: `data:image/svg+xml,${encodeURIComponent(svg)}` }) };
}

export async function renderStorePage(
  ctx: Context,
  storeId: string,
  cursor: string | undefined,
  headers: IncomingHttpHeaders,
) {
  const shared = await sharedStore(ctx, storeId, headers);
  if (!shared) return renderClosedPage(ctx, headers);
  const { seq, name, priceMinor, mrpMinor, unit, inStock, imageIds } = products;
  const rows = await ctx.db
    .select({ seq, name, priceMinor, mrpMinor, unit, inStock, imageIds })
    .from(products)
    .where(and(eq(products.storeId, storeId), not(products.hidden), lt(seq, seqBefore(cursor))))
    .orderBy(desc(seq))
    .limit(PAGE_SIZE + 1);
  const page = toPage(
    rows,
    PAGE_SIZE,
    (row) => row.seq,
    (row) => row,
  );
  return { content: storePage({ ...shared, ...page }) };
}
