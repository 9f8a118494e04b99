import { problem } from "@hub/contract/problems";
import {
  SHEET_COLUMNS,
  type PreviewRow,
  type RowError,
  type RowFix,
  type SheetColumn,
} from "@hub/contract/product-sheets";
import { mrpCoversPrice } from "@hub/contract/products";
import type { ProductRow } from "../product-view";
import { cellsOf, FIELD_OF_COLUMN, fieldsOf, type SheetFields } from "./cells";
import { matchRows, withoutLeadingZeros, type Match } from "./match-rows";
import { rowErrorOf, type Fault, type SheetRow } from "./sheet";

const NEW_PRODUCT = { mrpMinor: null, unit: null, sku: null, description: "", inStock: true, hidden: false };

/** Signs that a cell is not what its owner typed, or not a product at all. */
const SUSPECT_CELLS: [SheetColumn, RegExp, string][] = [
  ["name", /\?\?|\ufffd|à[¤¥ª«]/, problem("rowLettersLost")],
  ["unit", /\?\?|\ufffd|à[¤¥ª«]/, problem("rowLettersLost")],
  ["description", /\?{2} \?{2}|^\?{3}|\ufffd|à[¤¥ª«]/, problem("rowLettersLost")],
  ["sku", /^\d(?:[.,]\d+)?e\+\d+$|^\d{4}-\d\d-\d\dT/i, problem("rowSkuRewritten")],
  ["name", /^(?:(?:grand|sub)[ -]?)?(?:total|कुल|કુલ):?$/i, problem("rowIsTotal")],
];

export interface ImportPlan {
  creates: SheetFields[];
  updates: { before: ProductRow; after: SheetFields }[];
  unchanged: number;
  errors: RowError[];
  rows: PreviewRow[];
}

type Verdict = { fault: Fault } | { after: SheetFields; changed: SheetColumn[] };

function judge({ cells, doubt, checked }: SheetRow, { product, fault }: Match): Verdict {
  if (doubt && !checked) return { fault: doubt };
  const read = fieldsOf(cells);
  if ("fault" in read) return read;
  if (fault) return { fault };

  const { name, priceMinor, ...rest } = { ...(product ?? NEW_PRODUCT), ...read.fields };
  if (name === undefined) return { fault: { problem: problem("rowNeedsName"), column: "name" } };
  if (priceMinor === undefined) return { fault: { problem: problem("rowNeedsPrice"), column: "price" } };
  const after = { ...rest, name, priceMinor };
  if (product?.sku && withoutLeadingZeros(product.sku) === withoutLeadingZeros(after.sku ?? ""))
    after.sku = product.sku;
  if (!mrpCoversPrice(after)) return { fault: { problem: problem("mrpBelowPrice"), column: "mrp" } };

  const changed = SHEET_COLUMNS.filter(
    (column) => after[FIELD_OF_COLUMN[column]] !== product?.[FIELD_OF_COLUMN[column]],
  );
  const suspect = SUSPECT_CELLS.find(([column, sign]) => changed.includes(column) && sign.test(cells[column] ?? ""));
  return suspect && !checked ? { fault: { column: suspect[0], problem: suspect[2] } } : { after, changed };
}

/** What importing these rows would do to these products. The preview and the import both come from it. */
export function planImport(sheetRows: SheetRow[], fixes: RowFix[], products: ProductRow[]): ImportPlan {
  const fixOf = new Map(fixes.map(({ row, cells }) => [row, cells]));
  const isLeftOut = ({ row }: SheetRow) => fixOf.get(row) === null;
  const rows = sheetRows.map((row) => {
    const fix = fixOf.get(row.row);
    return fix ? { ...row, cells: { ...row.cells, ...fix }, checked: true } : row;
  });
  const matches = matchRows(
    rows.filter((row) => !isLeftOut(row)),
    products,
  );

  const plan: ImportPlan = { creates: [], updates: [], unchanged: 0, errors: [], rows: [] };
  for (const row of rows) {
    const shown = { row: row.row, cells: row.cells, line: row.line };
    if (isLeftOut(row)) {
      plan.rows.push({ ...shown, outcome: "leftOut" });
      continue;
    }
    const match = matches.get(row) ?? {};
    const verdict = judge(row, match);
    if ("fault" in verdict) {
      plan.errors.push(rowErrorOf(row, verdict.fault));
      plan.rows.push({ ...shown, outcome: "invalid", product: match.product?.name });
    } else if (!match.product) {
      plan.creates.push(verdict.after);
      plan.rows.push({ ...shown, outcome: "create" });
    } else if (verdict.changed.length > 0) {
      const now = cellsOf(match.product);
      const before = Object.fromEntries(verdict.changed.map((column) => [column, now[column]]));
      plan.updates.push({ before: match.product, after: verdict.after });
      plan.rows.push({ ...shown, outcome: "update", product: now.name, before });
    } else plan.unchanged++;
  }
  return plan;
}
