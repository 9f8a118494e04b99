import { toLatinDigits } from "@hub/contract/digits";
import { plainRupees, typedRupees } from "@hub/contract/money";
import { problem } from "@hub/contract/problems";
import type { SheetCells, SheetColumn } from "@hub/contract/product-sheets";
import { productText } from "@hub/contract/products";
import { z } from "zod";
import type { ProductRow } from "../product-view";
import type { Fault } from "./sheet";

export const FIELD_OF_COLUMN = {
  name: "name",
  price: "priceMinor",
  mrp: "mrpMinor",
  unit: "unit",
  sku: "sku",
  description: "description",
  inStock: "inStock",
  hidden: "hidden",
} as const satisfies Record<SheetColumn, keyof ProductRow>;

/** What a sheet can say about a product. */
export type SheetFields = Pick<ProductRow, (typeof FIELD_OF_COLUMN)[SheetColumn]>;

const YES = ["yes", "y", "true", "1", "✓", "✔", "haan", "ha", "हाँ", "हां", "हा", "હા"];
const NO = ["no", "n", "false", "0", "✗", "nahi", "नहीं", "नही", "ना", "ના", "નથી"];
const NOTHING = /^(?:[-–—]*|#?n\/?a|nil|null|none)$/i;

const yesOrNo = (truthy: string[], falsy: string[]) =>
  z.stringbool({ truthy: [...YES, ...truthy], falsy: [...NO, ...falsy], error: problem("rowNotYesOrNo") });

/** A stock column often holds how many are left. */
const countAsYesOrNo = (typed: string) => (/^\d+(\.\d+)?$/.test(typed) ? String(Number(typed) > 0) : typed);

const cellSchemas = z
  .object({
    name: z.string().trim().min(1, problem("rowNeedsName")).pipe(productText.name),
    price: z.string().trim().min(1, problem("rowNeedsPrice")).pipe(typedRupees),
    mrp: z
      .string()
      .transform((typed) => (NOTHING.test(typed) || /^0(\.0+)?$/.test(typed) ? null : typed))
      .pipe(typedRupees.nullable()),
    unit: productText.unit,
    sku: productText.sku,
    description: productText.description,
    inStock: z
      .string()
      .overwrite(toLatinDigits)
      .overwrite(countAsYesOrNo)
      .pipe(yesOrNo(["in stock", "available"], ["out of stock", "sold out", "not available", "unavailable"])),
    hidden: yesOrNo(["hidden"], ["shown", "visible"]),
  })
  .partial();

/** The SKU as it would be stored, or undefined where the row has none. */
export const skuOf = ({ sku = "" }: SheetCells) =>
  NOTHING.test(sku.trim()) ? undefined : sku.trim().normalize("NFC").replace(/\s+/g, " ");

/** A blank MRP, unit or description clears it. A blank SKU, stock or hidden cell says nothing. */
export function fieldsOf(cells: SheetCells): { fields: Partial<SheetFields> } | { fault: Fault } {
  const { data, error } = cellSchemas.safeParse({
    ...cells,
    sku: skuOf(cells),
    inStock: cells.inStock || undefined,
    hidden: cells.hidden || undefined,
  });
  if (error) {
    const [issue] = error.issues;
    return { fault: { problem: issue?.message ?? problem("invalid"), column: issue?.path[0] as SheetColumn } };
  }
  const given = Object.entries(data).filter(([, value]) => value !== undefined);
  return {
    fields: Object.fromEntries(given.map(([column, value]) => [FIELD_OF_COLUMN[column as SheetColumn], value])),
  };
}

export const cellsOf = (product: SheetFields): Required<SheetCells> => ({
  name: product.name,
  price: plainRupees(product.priceMinor),
  mrp: product.mrpMinor === null ? "" : plainRupees(product.mrpMinor),
  unit: product.unit ?? "",
  sku: product.sku ?? "",
  description: product.description,
  inStock: product.inStock ? "yes" : "no",
  hidden: product.hidden ? "yes" : "no",
});
