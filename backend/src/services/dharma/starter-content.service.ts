import type { Context } from "../../context";
import { contentItems, quotes } from "../../db/schema/dharma.schema";
import { loadOnce } from "../installation.service";

/** Loaded once, so what the admins edit or delete stays that way. */
export const loadStarterContent = (ctx: Context) =>
  loadOnce(ctx, "starter-content", async (ctx) => {
    const { STARTER_CONTENT, STARTER_QUOTES } = await import("./starter");
    await ctx.db.insert(contentItems).values(STARTER_CONTENT);
    await ctx.db.insert(quotes).values(STARTER_QUOTES);
  });
