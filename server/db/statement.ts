import { sql, type Column, type GetColumnData, type SQL, type SQLWrapper } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { PgDialect } from "drizzle-orm/pg-core";
import { TypeOverrides, types, type Pool, type PoolClient } from "pg";
import { decoderOf, rowReader, selectionOf } from "./selection";

/** The pool, or the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: Pool | PoolClient };

export const dbOn = (client: Pool | PoolClient): Db => drizzle({ client, casing: "snake_case" });

const dialect = new PgDialect({ casing: "snake_case" });
let statementCount = 0;

/** Builds the query of a `statement`, and subqueries anywhere. It has no connection, so it runs nothing. */
export const qb = drizzle.mock({ casing: "snake_case" });

interface SqlTypes {
  uuid: string;
  text: string;
  boolean: boolean;
  int: number;
  timestamptz: string;
}

/** A column stands for its own type. A final `?` allows null. */
type ParameterType = Column | `${keyof SqlTypes}${"" | "?" | "[]"}`;

type ArgumentFor<Type> = Type extends Column
  ? GetColumnData<Type>
  : Type extends `${infer Name extends keyof SqlTypes}${infer Suffix extends "" | "?" | "[]"}`
    ? { "": SqlTypes[Name]; "?": SqlTypes[Name] | null; "[]": readonly (SqlTypes[Name] | null)[] }[Suffix]
    : never;

type ParameterTypes = Record<string, ParameterType>;
type Arguments<Types> = { [Name in keyof Types]: ArgumentFor<Types[Name]> };
export type Placeholders<Types> = { [Name in keyof Types]: SQL<ArgumentFor<Types[Name]>> };

const placeholder = (type: ParameterType, index: number): SQL =>
  sql.raw(`$${index + 1}::${typeof type === "string" ? type.replace("?", "") : type.getSQLType()}`);

const encode = (type: ParameterType, value: unknown): unknown =>
  typeof type === "string" || value === null ? value : type.mapToDriverValue(value);

// Drizzle's columns read dates and times from their text.
const parsers = new TypeOverrides();
for (const type of [types.builtins.DATE, types.builtins.TIMESTAMPTZ]) parsers.setTypeParser(type, String);

/**
 * A Drizzle query whose text is built once and whose plan each connection keeps: the visibility rules cost
 * more to plan than to run. Unlike Drizzle's own `prepare`, it runs on the pool or in any transaction, and its
 * arguments are typed. Constants in the query become part of its text.
 */
export function statement<const Types extends ParameterTypes, Query extends SQLWrapper>(
  parameters: Types,
  build: (placeholders: Placeholders<Types>) => Query,
): (
  db: Db,
  values: Arguments<Types>,
) => Promise<Awaited<Query> extends unknown[] ? Awaited<Query> : unknown> {
  const declared = Object.entries(parameters);
  const placeholders = Object.fromEntries(declared.map(([key, type], at) => [key, placeholder(type, at)]));
  const query = build(placeholders as Placeholders<Types>);
  const { sql: text } = dialect.sqlToQuery(query.getSQL().inlineParams());
  const name = `statement_${++statementCount}`;
  const readRow = rowReader(selectionOf(query), decoderOf);

  return async (db, values) => {
    const { rows } = await db.$client.query({
      name,
      text,
      values: declared.map(([key, type]) => encode(type, values[key])),
      rowMode: "array",
      types: parsers,
    });
    return rows.map((row) => readRow(row)) as never;
  };
}

/** For a query that always gives one row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The query gave no row.");
  return row;
}
