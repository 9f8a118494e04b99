import { problem } from "@hub/contract/problems";
import { MAX_SHEET_ROWS, type SheetCells, type SheetColumn } from "@hub/contract/product-sheets";
import { readCsv } from "./csv";
import { columnOf, headingIndexOf } from "./headings";
import { tooManyRows, unreadableSheet, type Sheet, type SheetRow } from "./sheet";
import { isWorkbook, readWorkbook } from "./workbook";
import { unguard } from "./write-csv";

const PRICE_COLUMNS = ["price", "mrp"] as const;
const PAISE_AFTER_COMMA = /^(\D*)(\d{1,3}(?:[. \u00a0\u202f]\d{3})+|\d+),(\d{1,2})(\D*)$/;
const COMMA_BEFORE_THREE_DIGITS = /^\D*\d{1,3},\d{3}\D*$/;

const tidy = (cell: string) => unguard(cell.replace(/[\u200b\u200e\u200f\ufeff]/g, "").trim());

/** `1,299` typed without quotation marks becomes two cells, and pushes the rest along. */
function spillsOver(cells: string[], columns: (SheetColumn | undefined)[]): boolean {
  const splitsAt = (index: number) => /^\D*\d{1,3},\d{2,3}\b/.test(`${cells[index]},${cells[index + 1]}`);
  const extra = cells.slice(columns.length);
  return extra.some(Boolean) || (extra.length > 0 && PRICE_COLUMNS.some((column) => splitsAt(columns.indexOf(column))));
}

/** Where cells are not separated by commas, a comma may stand for the decimal point. */
function readDecimalCommas(rows: SheetRow[]): void {
  const prices = rows.flatMap((row) =>
    PRICE_COLUMNS.map((column) => ({ row, column, typed: row.cells[column] ?? "" })),
  );
  if (!prices.some(({ typed }) => PAISE_AFTER_COMMA.test(typed))) return;
  for (const { row, column, typed } of prices) {
    const [, before, rupees, paise, after] = PAISE_AFTER_COMMA.exec(typed) ?? [];
    if (rupees) row.cells[column] = `${before}${rupees.replace(/\D/g, "")}.${paise}${after}`;
    else if (COMMA_BEFORE_THREE_DIGITS.test(typed)) row.doubt ??= { problem: problem("rowCommaUnclear"), column };
  }
}

function sheetOf(grid: string[][], separator?: string): Sheet {
  const headingIndex = headingIndexOf(grid);
  const headings = grid[headingIndex]?.map(tidy);
  if (!headings) throw unreadableSheet(1, { problem: problem("sheetNoHeadings") });
  const columns = headings.map(columnOf);
  const twice = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (twice) throw unreadableSheet(headingIndex + 1, { problem: problem("sheetColumnTwice"), column: twice });
  const known = columns.flatMap((column, index) => (column ? [{ column, index }] : []));

  const rows = grid.slice(headingIndex + 1).flatMap((untidy, below): SheetRow[] => {
    const typed = untidy.map(tidy);
    const isBlank = known.every(({ index }) => !typed[index]);
    const repeatsHeadings = known.every(({ index }) => typed[index] === headings[index]);
    if (isBlank || repeatsHeadings) return [];
    const cells: SheetCells = Object.fromEntries(known.map(({ column, index }) => [column, typed[index] ?? ""]));
    const doubt = spillsOver(typed, columns) ? { problem: problem("rowExtraCells") } : undefined;
    return [{ row: headingIndex + below + 2, cells, doubt }];
  });
  if (rows.length > MAX_SHEET_ROWS) throw tooManyRows();
  if (separator && separator !== ",") readDecimalCommas(rows);

  return { rows, ignoredColumns: headings.filter((heading, index) => heading && !columns[index]) };
}

/** Goes by the content, whatever the file is called. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  if (isWorkbook(bytes)) return sheetOf(await readWorkbook(bytes));
  const { grid, separator } = readCsv(bytes);
  return sheetOf(grid, separator);
}
