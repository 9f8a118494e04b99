import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from "@hub/contract/paging";
import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Db } from "./database";

interface Preparable<Statement> {
  prepare(name: string): Statement;
}

interface Limitable<Statement> {
  limit(rows: Placeholder): Preparable<Statement>;
}

let statementCount = 0;

/** Builds a hot query once and has the database keep its plan. Values come by `sql.placeholder`. */
export function prepared<Statement>(build: (db: Db) => Preparable<Statement>): (db: Db) => Statement {
  const name = `statement_${++statementCount}`;
  // A connection's transactions share its session.
  const statements = new WeakMap<Db["_"]["session"], Statement>();
  return (db) => {
    const statement = statements.get(db._.session) ?? build(db).prepare(name);
    statements.set(db._.session, statement);
    return statement;
  };
}

/** A placeholder that is hidden from the planner, which then keeps one plan instead of making one for each call. */
export const given = (name: string, type: string) => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

/** A placeholder for each name, for the values of an insert. */
export const placeholders = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as Record<Name, Placeholder<Name>>;

const dialect = new PgDialect({ casing: "snake_case" });

/** The same for a statement that the query builder cannot write and that returns nothing. */
export const preparedSql = (statement: SQL) =>
  prepared((db) => ({
    prepare: (name) => db._.session.prepareQuery(dialect.sqlToQuery(statement), undefined, name, false),
  }));

/**
 * A list's statement, which reads more than `limit` rows for `toPage`. The count is written into the text, because
 * PostgreSQL plans each call afresh when it is a parameter.
 */
export function preparedPage<Statement>(build: (db: Db) => Limitable<Statement>) {
  // Drizzle sends a number as a parameter, and embeds any other object as it is.
  const literal = (count: number) => sql.raw(String(count)) as unknown as Placeholder;
  const reading = (rows: number) => prepared((db) => build(db).limit(literal(rows + 1)));
  const [short, long] = [reading(DEFAULT_PAGE_SIZE), reading(MAX_PAGE_SIZE)];
  return (db: Db, limit: number) => (limit <= DEFAULT_PAGE_SIZE ? short : long)(db);
}

/** A `preparedPage` for each set of filters that have a value, so that each keeps the plan for its own index. */
export function filteredPages<Name extends string, Statement>(
  filters: Record<Name, SQL>,
  build: (db: Db, conditions: SQL[]) => Limitable<Statement>,
) {
  const pages = new Map<string, (db: Db, limit: number) => Statement>();
  return (db: Db, values: Partial<Record<NoInfer<Name>, unknown>> & { limit: number }) => {
    const used = (Object.keys(filters) as Name[]).filter((name) => values[name]);
    const page =
      pages.get(used.join()) ??
      preparedPage((db) =>
        build(
          db,
          used.map((name) => filters[name]),
        ),
      );
    pages.set(used.join(), page);
    return page(db, values.limit);
  };
}
