import { sql, type Column } from "drizzle-orm";

/** An optional filter of a prepared statement on a small table. An empty value lets every row through. */
export const matchesIfGiven = (column: Column, placeholder: string) =>
  sql`${sql.placeholder(placeholder)}::text in ('', ${column})`;
