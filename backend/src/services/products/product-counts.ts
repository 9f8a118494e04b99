import { eq, not, sql } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { prepared } from "../../db/prepared";
import { products } from "../../db/schema/products.schema";

const counts = prepared((db) =>
  db
    .select({ all: sql<number>`count(*)`, shown: sql<number>`count(*) filter (where ${not(products.hidden)})` })
    .from(products)
    .where(eq(products.storeId, sql.placeholder("storeId"))),
);

export const countProducts = async (ctx: Context, storeId: string) => found(await counts(ctx.db).execute({ storeId }));
