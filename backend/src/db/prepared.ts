import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Db } from "./database";

interface Preparable<Statement> {
  prepare(name: string): Statement;
}

interface Executable<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

interface Limitable<Row> {
  limit(rows: Placeholder): Preparable<Executable<Row>>;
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

/** A statement that the query builder cannot write. Its rows come as the driver gives them. */
export function plainSql<Row>(db: Db, statement: SQL): Preparable<Executable<Row>> & Limitable<Row> {
  return {
    limit: (rows) => plainSql(db, sql`${statement} limit ${rows}`),
    prepare(name) {
      const query = db._.session.prepareQuery(dialect.sqlToQuery(statement), undefined, name, false);
      return { execute: async (values) => ((await query.execute(values)) as { rows: Row[] }).rows };
    },
  };
}

export const preparedSql = (statement: SQL) => prepared((db) => plainSql(db, statement));

/**
 * A list's statement, which reads `limit + 1` rows for `toPage`. With the limit hidden, the planner keeps one plan, and
 * prefers walking an index in order to sorting all that matches.
 */
export function preparedPage<Row>(build: (db: Db) => Limitable<Row>) {
  // Drizzle embeds any object here, though its types name only placeholders.
  const statement = prepared((db) => build(db).limit(given("rows", "int") as unknown as Placeholder));
  return (db: Db, limit: number): Executable<Row> => ({
    execute: (values) => statement(db).execute({ ...values, rows: limit + 1 }),
  });
}

/** A `preparedPage` for each set of filters that have a value, so that each keeps the plan for its own index. */
export function filteredPages<Name extends string, Row>(
  filters: Record<Name, SQL>,
  build: (db: Db, conditions: SQL[]) => Limitable<Row>,
) {
  const pages = new Map<string, (db: Db, limit: number) => Executable<Row>>();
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
