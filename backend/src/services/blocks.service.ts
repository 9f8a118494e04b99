import { eq, or, sql, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../context";
import { blocks } from "../db/schema/blocks.schema";

/** True where neither member has blocked the other. */
export const notBlocked = (viewerId: string | SQLWrapper, otherId: SQLWrapper) =>
  sql<boolean>`${otherId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId})`;

export async function blockedEitherWay(ctx: Context, memberId: string): Promise<string[]> {
  const rows = await ctx.db
    .select({ blockerId: blocks.blockerId, blockedId: blocks.blockedId })
    .from(blocks)
    .where(or(eq(blocks.blockerId, memberId), eq(blocks.blockedId, memberId)));
  return rows.map(({ blockerId, blockedId }) => (blockerId === memberId ? blockedId : blockerId));
}
