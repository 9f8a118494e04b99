import type { CommunityPage, PageAddress } from "@hub/contract/community-pages";
import { and, eq } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { communityPages } from "../../db/schema/account.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { en } from "./shipped.en";
import { gu } from "./shipped.gu";
import { hi } from "./shipped.hi";

const SHIPPED = { en, hi, gu };

/** The community's own text in any language outranks the shipped one, which may no longer be true. */
export async function readPage(ctx: Context, { page, language }: PageAddress): Promise<CommunityPage> {
  const written = await ctx.db
    .select()
    .from(communityPages)
    .where(eq(communityPages.page, page))
    .orderBy(communityPages.language);
  const asked = written.find((row) => row.language === language);
  const configured = page === "contact" ? ctx.settings.COMMUNITY_CONTACT : undefined;
  return { body: (asked ?? written[0])?.body ?? configured ?? SHIPPED[language][page], edited: asked !== undefined };
}

export function replacePage(ctx: Context, admin: Actor, address: PageAddress, body: string): Promise<CommunityPage> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    await ctx.db
      .insert(communityPages)
      .values({ ...address, body })
      .onConflictDoUpdate({ target: [communityPages.page, communityPages.language], set: { body } });
    await audit(ctx, admin, { action: "page.replaced", data: address });
    return { body, edited: true };
  });
}

export function restorePage(ctx: Context, admin: Actor, address: PageAddress): Promise<CommunityPage> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    await ctx.db
      .delete(communityPages)
      .where(and(eq(communityPages.page, address.page), eq(communityPages.language, address.language)));
    await audit(ctx, admin, { action: "page.restored", data: address });
    return readPage(ctx, address);
  });
}
