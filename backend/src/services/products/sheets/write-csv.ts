import { SHEET_COLUMNS, SHEET_HEADINGS, type SheetCells } from "@hub/contract/product-sheets";
import { stringify } from "csv-stringify/sync";

/** What Excel would run as a formula or round as a long number, and anything that already looks guarded. */
const NEEDS_GUARD = /^'*(?:[=+\-@＝＋－＠]|\d{12,}$)/;
const guard = (cell: string) => (NEEDS_GUARD.test(cell) ? `'${cell}` : cell);
export const unguard = (cell: string) => (cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell);

/** With a byte-order mark, without which Excel garbles Hindi and Gujarati. */
export const writeCsv = (rows: SheetCells[]) =>
  stringify(rows, {
    bom: true,
    header: true,
    columns: SHEET_COLUMNS.map((key) => ({ key, header: SHEET_HEADINGS[key] })),
    record_delimiter: "windows",
    quoted_match: /[\n;\t]/,
    cast: { string: guard },
  });
