import type { Page } from "@hub/contract/paging";
import { problem } from "@hub/contract/problems";
import { lt, type Column } from "drizzle-orm";
import { z } from "zod";
import { invalidFields } from "../api-error";
import { given } from "./prepared";

/** The position that a cursor holds, or undefined for the first page. */
export function readCursor<Position>(cursor: string | undefined, position: z.ZodType<Position>): Position | undefined {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidFields({ cursor: problem("invalid") });
  }
}

/** For lists ordered by `seq` descending: every row of the page has a smaller one than this. */
export const seqBefore = (cursor: string | undefined) => readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;

/** For a prepared list's rows past the cursor. Its value is `before`. */
export const isBefore = (seq: Column) => lt(seq, given("before", "bigint"));

/** For lists ordered by `seq` ascending. */
export const seqAfter = (cursor: string | undefined) => readCursor(cursor, z.int()) ?? 0;

/** Takes `limit + 1` rows; the extra one only tells that there is a next page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(positionOf(last))).toString("base64url"),
  };
}
