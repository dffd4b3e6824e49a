import { sql, type SQL } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Pool, PoolClient, QueryResultRow } from "pg";

/** The pool, or the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: Pool | PoolClient };

export const dbOn = (client: Pool | PoolClient): Db => drizzle({ client, casing: "snake_case" });

interface ValueOf {
  uuid: string | null;
  "uuid[]": string[];
  text: string | null;
  "text[]": string[];
  boolean: boolean | null;
  int: number;
  timestamptz: string | null;
}
export type Signature = Record<string, keyof ValueOf>;
export type Values<S extends Signature> = { [Name in keyof S]: ValueOf[S[Name]] };

export const parametersOf = <S extends Signature>(signature: S): Record<keyof S, SQL> =>
  Object.fromEntries(
    Object.entries(signature).map(([name, type], index) => [name, sql.raw(`$${index + 1}::${type}`)]),
  ) as Record<keyof S, SQL>;

const dialect = new PgDialect();
let statementCount = 0;

/**
 * A query whose text is built once and whose plan each connection keeps. The sight rules are nested
 * subqueries, which cost more to plan than to run.
 */
export function prepared<const S extends Signature, Row extends QueryResultRow>(
  signature: S,
  build: (parameters: Record<keyof S, SQL>) => SQL<Row>,
): (db: Db, values: Values<S>) => Promise<Row[]> {
  const names = Object.keys(signature);
  const { sql: text } = dialect.sqlToQuery(build(parametersOf(signature)));
  const name = `statement_${++statementCount}`;
  return async (db, values) =>
    (await db.$client.query<Row>({ name, text, values: names.map((key) => values[key]) })).rows;
}

/** For a query that always gives one row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The query gave no row.");
  return row;
}
