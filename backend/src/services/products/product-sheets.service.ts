import type { ImportOptions, ImportResult, RowFix } from "@hub/contract/product-sheets";
import { eq, sql } from "drizzle-orm";
import { ApiError } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { products } from "../../db/schema/products.schema";
import type { Actor } from "../actor";
import { indexProducts } from "../market/search-index.service";
import { lockOwnedStore, ownedStore, type StoreRow } from "../stores/store-access";
import { excessOf, requireRoom, type Growth } from "./product-limit";
import { refuseTakenSku } from "./product-writes.service";
import { cellsOf } from "./sheets/cells";
import { writeCsv } from "./sheets/write-csv";
import { readPastedList } from "./sheets/pasted-list";
import { planImport, type ImportPlan } from "./sheets/plan-import";
import type { Sheet } from "./sheets/sheet";

type ImportRequest = ImportOptions & { fixes?: RowFix[] };

const TEMPLATE_ROWS = [
  {
    name: "Methi Khakhra",
    price: "120",
    mrp: "140",
    unit: "200 g",
    sku: "KH-01",
    description: "Roasted",
    inStock: "yes",
    hidden: "no",
  },
  { name: "काजू कतली", price: "1099.50", unit: "1 kg" },
];

const productsOf = (ctx: Context, storeId: string) =>
  ctx.db.select().from(products).where(eq(products.storeId, storeId)).orderBy(products.seq);

/** Any number of rows as one parameter, which is far quicker to build and to plan than a list of values. */
const asTable = (rows: object[]) => sql`
  rows from (json_to_recordset(${JSON.stringify(rows)}::json) as (
    id uuid, name text, "priceMinor" int, "mrpMinor" int, unit text, sku text, description text, "inStock" bool, hidden bool
  )) with ordinality as sheet`;

const COLUMNS = sql`name, price_minor, mrp_minor, unit, sku, description, in_stock, hidden`;
const SHEET_VALUES = sql`sheet.name, "priceMinor", "mrpMinor", sheet.unit, sheet.sku, sheet.description, "inStock", sheet.hidden`;

const growthOf = ({ creates, updates }: ImportPlan): Growth => ({
  added: creates.length,
  shown:
    creates.filter(({ hidden }) => !hidden).length +
    updates.reduce((sum, { before, after }) => sum + Number(before.hidden) - Number(after.hidden), 0),
});

async function save(ctx: Context, storeId: string, { creates, updates }: ImportPlan): Promise<void> {
  await ctx.db.execute(sql`
    update ${products} set (${COLUMNS}) = (${SHEET_VALUES})
    from ${asTable(updates.map(({ before, after }) => ({ ...after, id: before.id })))}
    where ${products.id} = sheet.id and ${products.storeId} = ${storeId}`);
  const created = await ctx.db.execute<{ seq: number; name: string; description: string }>(sql`
    insert into ${products} (store_id, created_at, ${COLUMNS})
    select ${storeId}, ${ctx.clock.now()}, ${SHEET_VALUES} from ${asTable(creates)} order by ordinality
    returning seq, name, description`);
  const reworded = updates
    .filter(({ before, after }) => before.name !== after.name || before.description !== after.description)
    .map(({ before, after }) => ({ ...before, ...after }));
  await indexProducts(ctx, storeId, [...created.rows, ...reworded]);
}

const resultOf = ({ creates, updates, unchanged, errors }: ImportPlan, { ignoredColumns }: Sheet): ImportResult => ({
  created: creates.length,
  updated: updates.length,
  unchanged,
  errors,
  ignoredColumns,
});

async function importRows(ctx: Context, actor: Actor, store: StoreRow, sheet: Sheet, request: ImportRequest) {
  const makePlan = async (ctx: Context) => planImport(sheet.rows, request.fixes ?? [], await productsOf(ctx, store.id));
  if (request.dryRun) {
    const plan = await makePlan(ctx);
    return { ...resultOf(plan, sheet), preview: { rows: plan.rows, ...(await excessOf(ctx, store, growthOf(plan))) } };
  }
  return inTransaction(ctx, async (ctx) => {
    const locked = await lockOwnedStore(ctx, actor, store.id);
    const plan = await makePlan(ctx);
    if (plan.errors.length > 0 && !request.skipInvalid)
      throw new ApiError("IMPORT_INVALID", undefined, { errors: plan.errors });
    await requireRoom(ctx, locked, growthOf(plan));
    await save(ctx, store.id, plan).catch(refuseTakenSku);
    return resultOf(plan, sheet);
  });
}

export async function importFile(ctx: Context, actor: Actor, storeId: string, bytes: Buffer, request: ImportRequest) {
  const store = await ownedStore(ctx, actor, storeId);
  const { readSheet } = await import("./sheets/read-sheet");
  return importRows(ctx, actor, store, await readSheet(bytes), request);
}

export async function importPasted(
  ctx: Context,
  actor: Actor,
  storeId: string,
  request: ImportRequest & { text: string },
) {
  const store = await ownedStore(ctx, actor, storeId);
  return importRows(ctx, actor, store, readPastedList(request.text), request);
}

export async function exportProducts(ctx: Context, actor: Actor, storeId: string) {
  await ownedStore(ctx, actor, storeId);
  return { fileName: "products.csv", content: writeCsv((await productsOf(ctx, storeId)).map(cellsOf)) };
}

export const productTemplate = () => ({ fileName: "product-template.csv", content: writeCsv(TEMPLATE_ROWS) });
