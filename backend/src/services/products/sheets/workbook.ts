import { problem } from "@hub/contract/problems";
import { Unzip, UnzipInflate } from "fflate";
import readWorkbookTabs from "read-excel-file/node";
import { ApiError } from "../../../api-error";
import { headingIndexOf } from "./headings";
import { MAX_SHEET_LINES, notASheet, tooManyRows, unreadableSheet } from "./sheet";

const MAX_UNPACKED_MB = 50;
const MAX_CELLS = 3_000_000;
/** Deflate packs about 1,000 to 1, so a step unpacks to 8 MB at most. */
const STEP_BYTES = 8192;
const ADDRESS = /\sr=["']([A-Za-z]*)(\d+)["'][^<>]{0,200}>(\s*<(?:\w+:)?(?:v|f|is)\b)?/g;

export const isWorkbook = (bytes: Buffer) => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

/** Counts what really comes out, since an archive can misstate its sizes. */
function unpackWithinLimit(bytes: Buffer): Buffer[] {
  const files: Uint8Array[][] = [];
  let size = 0;
  const archive = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    files.push(chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (size > MAX_UNPACKED_MB * 1024 * 1024)
      throw new ApiError("TOO_LARGE", { limit: `${MAX_UNPACKED_MB} MB unpacked` });
  }
  return files.map((chunks) => Buffer.concat(chunks));
}

const columnNumberOf = (letters: string) =>
  Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader makes every cell up to the farthest filled one, so one stray value can cost gigabytes. */
function cellsSpannedBy(file: Buffer): number {
  let [lastRow, filledRows, filledColumns] = [0, 0, 0];
  for (const [, letters = "", digits, filled] of file.toString("latin1").matchAll(ADDRESS)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (!filled) continue;
    filledRows = lastRow;
    filledColumns = Math.max(filledColumns, columnNumberOf(letters));
    if (filledRows > MAX_SHEET_LINES) throw tooManyRows();
  }
  return lastRow + filledRows * filledColumns;
}

function textOf(cell: unknown): string {
  // Excel keeps 19.99 as 19.989999999999998, and shows 15 digits.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  return cell instanceof Date ? String(cell.toJSON()) : String(cell ?? "");
}

async function readTabs(bytes: Buffer): Promise<string[][][]> {
  const cells = unpackWithinLimit(bytes).reduce((sum, file) => sum + cellsSpannedBy(file), 0);
  if (cells > MAX_CELLS) throw new ApiError("TOO_LARGE", { limit: `${MAX_CELLS.toLocaleString("en-IN")} cells` });
  return (await readWorkbookTabs(bytes)).map(({ data }) => data.map((row) => row.map(textOf)));
}

/** The one tab that lists products. */
export async function readWorkbook(bytes: Buffer): Promise<string[][]> {
  const tabs = await readTabs(bytes).catch((error: unknown) => {
    throw error instanceof ApiError ? error : notASheet();
  });
  const [grid = [], another] = tabs.filter((tab) => headingIndexOf(tab) >= 0);
  if (another) throw unreadableSheet(1, { problem: problem("sheetManyTabs") });
  return grid;
}
