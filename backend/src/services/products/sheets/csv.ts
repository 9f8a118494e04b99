import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { problem } from "@hub/contract/problems";
import { MAX_SHEET_BYTES } from "@hub/contract/product-sheets";
import { CsvError, parse } from "csv-parse/sync";
import { chardet } from "jschardet";
import { HEADING_SEARCH_ROWS, isHeadingRow } from "./headings";
import { MAX_SHEET_LINES, notASheet, tooManyRows, unreadableSheet } from "./sheet";

const WITHOUT_BYTE_ORDER_MARK = {
  includeEncodings: ["utf-8", "windows-1252"],
  noMatchEncoding: "utf-8",
  maxBytes: MAX_SHEET_BYTES,
};
const SEPARATORS = [",", ";", "\t", "|"];
const UP_TO_LAST_FILLED_ROW = /^[^]*[^\s,;].*/;

export function readCsv(bytes: Buffer): { grid: string[][]; separator: string } {
  const text = legacyHookDecode(bytes, chardet.detect(bytes, WITHOUT_BYTE_ORDER_MARK).encoding ?? undefined);
  // Titles and prices hold commas too, so the separator is the one that stands between the headings.
  const firstLines = text.split(/[\r\n]+/, HEADING_SEARCH_ROWS);
  const separator = SEPARATORS.find((mark) => firstLines.some((line) => isHeadingRow(line.split(mark, 200))));
  if (!separator)
    throw /\0|^%PDF/.test(text) ? notASheet() : unreadableSheet(1, { problem: problem("sheetNoHeadings") });

  try {
    const grid = parse(UP_TO_LAST_FILLED_ROW.exec(text)?.[0] ?? "", {
      delimiter: separator,
      record_delimiter: ["\r\n", "\n", "\r"],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      to: MAX_SHEET_LINES + 1,
    });
    if (grid.length > MAX_SHEET_LINES) throw tooManyRows();
    return { grid, separator };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw unreadableSheet(row, { problem: problem("sheetOpenQuote", row) });
  }
}
