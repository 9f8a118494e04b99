import { toLatinDigits } from "./digits";

const ROWS_PER_TABLE = 6;
const ROW = /^[1-5]{5}$/;

export interface Anupurvi {
  /** The lines that are no table row. */
  notes: string;
  /** Each table's rows, such as `21345`. */
  tables: string[][];
}

/** A line of five digits from 1 to 5, in any of our scripts, is a row. Every six rows make a table. */
export function readAnupurvi(body: string): Anupurvi {
  const lines = body.split("\n").map((line) => ({ line, digits: toLatinDigits(line).replace(/\s/g, "") }));
  const rows = lines.map(({ digits }) => digits).filter((digits) => ROW.test(digits));
  return {
    notes: lines
      .flatMap(({ line, digits }) => (ROW.test(digits) ? [] : [line]))
      .join("\n")
      .replace(/\n{3,}/g, "\n\n")
      .trim(),
    tables: Array.from({ length: Math.ceil(rows.length / ROWS_PER_TABLE) }, (_, index) =>
      rows.slice(index * ROWS_PER_TABLE, (index + 1) * ROWS_PER_TABLE),
    ),
  };
}
