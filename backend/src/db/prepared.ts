import type { Db } from "./database";

let statementCount = 0;

/** Builds a hot query once and has the database keep its plan. Values come by `sql.placeholder`. */
export function prepared<Statement>(build: (db: Db) => { prepare(name: string): Statement }): (db: Db) => Statement {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement;
  };
}
