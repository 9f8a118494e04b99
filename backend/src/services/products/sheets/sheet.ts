import { fillIn, PROBLEMS } from "@hub/contract/errors";
import { readProblem } from "@hub/contract/problems";
import {
  MAX_SHEET_ROWS,
  SHEET_HEADINGS,
  type RowError,
  type SheetCells,
  type SheetColumn,
} from "@hub/contract/product-sheets";
import { ApiError } from "../../../api-error";

/** Room for the most products with a title and blank rows between them. */
export const MAX_SHEET_LINES = 4 * MAX_SHEET_ROWS;
const QUOTED_CHARACTERS = 40;

/** What is wrong with a row: a `problem(...)`, and the column to blame if there is one. */
export interface Fault {
  problem: string;
  column?: SheetColumn;
}

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: SheetCells;
  line?: string;
  /** Why the cells may have been misread. */
  doubt?: Fault;
  /** The owner has corrected or confirmed the row, which settles every doubt. */
  checked?: boolean;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
}

export function rowErrorOf({ row, cells }: Pick<SheetRow, "row" | "cells">, { problem, column }: Fault): RowError {
  const { code, limit } = readProblem(problem);
  const value = Array.from((column && cells[column]?.slice(0, 2 * QUOTED_CHARACTERS)) || "").slice(
    0,
    QUOTED_CHARACTERS,
  );
  const place = column ? `${SHEET_HEADINGS[column]}${value.length > 0 ? ` "${value.join("")}"` : ""}: ` : "";
  return { row, message: place + fillIn(PROBLEMS[code], { limit }), problem, column };
}

/** For a fault that leaves no row readable. */
export function unreadableSheet(row: number, fault: Fault): ApiError {
  const error = rowErrorOf({ row, cells: {} }, fault);
  return new ApiError("IMPORT_INVALID", undefined, { message: error.message, errors: [error] });
}

export const notASheet = () => new ApiError("UNSUPPORTED_FILE", { accepted: "CSV, XLSX" });
export const tooManyRows = () => new ApiError("TOO_LARGE", { limit: `${MAX_SHEET_ROWS.toLocaleString("en")} rows` });
