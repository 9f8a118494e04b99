import { z } from "zod";
import { endpoint } from "./endpoint";
import { optionalText, queryFlag, wholeNumber } from "./fields";
import { problem } from "./problems";

export const MAX_SHEET_BYTES = 5 * 1024 * 1024;
export const MAX_SHEET_ROWS = 5000;
export const MAX_PASTED_CHARACTERS = 20_000;

/** Each column's heading in the template and the export. */
export const SHEET_HEADINGS = {
  name: "Name",
  price: "Price",
  mrp: "MRP",
  unit: "Unit",
  sku: "SKU",
  description: "Description",
  inStock: "In stock",
  hidden: "Hidden",
};
export type SheetColumn = keyof typeof SHEET_HEADINGS;
export const SHEET_COLUMNS = Object.keys(SHEET_HEADINGS) as SheetColumn[];

const column = z.enum(SHEET_COLUMNS);

/** A row as text. A column that is absent leaves its field alone. */
const cells = z.partialRecord(column, z.string());
export type SheetCells = z.output<typeof cells>;

/** Cells that replace a row's own, or null to leave the row out. */
const rowFixes = z.array(z.object({ row: wholeNumber(1), cells: cells.nullable() })).max(MAX_SHEET_ROWS);
export type RowFix = z.output<typeof rowFixes>[number];

const fixesAsJson = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(problem("notJson"));
      return z.NEVER;
    }
  })
  .pipe(rowFixes);

const importOptions = z.object({ dryRun: queryFlag, skipInvalid: queryFlag });
export type ImportOptions = z.output<typeof importOptions>;

export const rowError = z.object({
  row: z.number(),
  message: z.string(),
  /** The cause as a code, for the app to translate. */
  problem: z.string(),
  column: column.optional(),
});
export type RowError = z.output<typeof rowError>;

const previewRow = z.object({
  row: z.number(),
  outcome: z.enum(["create", "update", "invalid", "leftOut"]),
  cells,
  /** The pasted line that the cells were read from. */
  line: z.string().optional(),
  /** For an update: the product's name, and what each changing cell holds now. */
  product: z.string().optional(),
  before: cells.optional(),
});
export type PreviewRow = z.output<typeof previewRow>;

const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(rowError),
  /** Headings that name no product field. */
  ignoredColumns: z.array(z.string()),
  /** Only with `dryRun`: every row but the unchanged ones, and how many products would not fit the limit. */
  preview: z.object({ rows: z.array(previewRow), limit: z.number(), excess: z.number() }).optional(),
});
export type ImportResult = z.output<typeof importResult>;

export const productSheetEndpoints = {
  importFile: endpoint({
    method: "post",
    path: "/stores/:id/products/import",
    access: "member",
    summary: "Create and update products from a CSV or XLSX sheet",
    maxFileBytes: MAX_SHEET_BYTES,
    query: importOptions,
    body: z.object({ fixes: fixesAsJson.optional() }),
    reply: importResult,
  }),
  importPasted: endpoint({
    method: "post",
    path: "/stores/:id/products/paste",
    access: "member",
    summary: "Create and update products from a price list written as a message",
    query: importOptions,
    body: z.object({ text: optionalText(MAX_PASTED_CHARACTERS).min(1), fixes: rowFixes.optional() }),
    reply: importResult,
  }),
  export: endpoint({
    method: "get",
    path: "/stores/:id/products/export",
    access: "member",
    summary: "All of the store's products as a sheet that can be imported again",
    download: "text/csv",
  }),
  template: endpoint({
    method: "get",
    path: "/product-template",
    access: "member",
    summary: "A sheet to fill in for importing",
    download: "text/csv",
  }),
};
