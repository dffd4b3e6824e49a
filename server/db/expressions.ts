/** SQL that Drizzle has no typed builder for. Each result takes its type from its operands. */
import {
  and,
  count,
  type AnyColumn,
  or,
  sql,
  type Column,
  type GetColumnData,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { AS_BOOLEAN, AS_IDS, AS_ISO_TIME, AS_NUMBER, AS_TEXT } from "./decoders";
import { decoderOf, selectionOf, type Decoder, type Field } from "./selection";
import { onlyRow, qb, statement, type Db } from "./statement";

export type ValueOf<F> = F extends Column
  ? GetColumnData<F>
  : F extends SQL<infer T> | SQL.Aliased<infer T>
    ? T
    : never;

export type RowOf<Fields> = { [Name in keyof Fields]: ValueOf<Fields[Name]> };

export type Query<Row> = SQLWrapper & { _: { result: Row[] } };

/** For a select that reads no table. */
export const NO_TABLE = sql`(select) no_table`;

// Drizzle drops the table's name from the columns at the top of a selected expression, which would make a
// column of an outer query mean the inner table's. One more level keeps the names.
export const expression = <T>(body: SQLWrapper, decoder: Decoder<T>): SQL<T> =>
  sql`${sql`${body}`}`.mapWith(decoder) as SQL<T>;

const typedLike = <T>(field: Field, body: SQL): SQL<T> => expression(body, decoderOf(field) as Decoder<T>);

/** A condition as a value to select. Unknown counts as false. */
export const holds = (condition: SQLWrapper): SQL<boolean> =>
  expression(sql`((${condition}) is true)`, AS_BOOLEAN);

export const allOf = (...conditions: [SQLWrapper, ...SQLWrapper[]]): SQL => sql`${and(...conditions)}`;

export const anyOf = (...conditions: [SQLWrapper, ...SQLWrapper[]]): SQL => sql`${or(...conditions)}`;

/** Like `inArray`, for a placeholder or another SQL array. */
export const isAmong = (value: SQLWrapper, array: SQLWrapper): SQL => sql`${value} = any(${array})`;

/** Null unless the condition holds, and then the value is not even computed. */
export const when = <F extends Field>(condition: SQLWrapper, value: F): SQL<ValueOf<F> | null> =>
  typedLike(value, sql`case when ${condition} then ${value} end`);

export const coalesce = <F extends Field, Fallback extends Field>(
  value: F,
  fallback: Fallback,
): SQL<NonNullable<ValueOf<F>> | ValueOf<Fallback>> =>
  typedLike(fallback, sql`coalesce(${value}, ${fallback})`);

/** The one value that a subquery selects, or null when it finds no row. */
export const scalar = <Row>(query: Query<Row>): SQL<Row[keyof Row] | null> =>
  typedLike(onlyRow(Object.values(selectionOf(query))), sql`${query}`);

/** The ids that a subquery selects, in its order. */
export const idArray = (query: Query<Record<string, string>>): SQL<string[]> =>
  expression(sql`array${query}`, AS_IDS);

/** An array of ids as a table, for `from` or a join. */
export function idTable(ids: SQL<readonly (string | null)[]>, name: string): { table: SQL; id: SQL<string> } {
  const alias = sql.identifier(name);
  return { table: sql`unnest(${ids}) ${alias} (element)`, id: expression(sql`${alias}.element`, AS_TEXT) };
}

export const countRows = (table: PgTable | SQL, condition: SQL): SQL<number> =>
  expression(qb.select({ count: count() }).from(table).where(condition), AS_NUMBER);

/** The number is written into the SQL, so that a prepared statement can hold it. */
export const daysAgo = (days: number): SQL => sql.raw(`now() - interval '${days} days'`);

/** A time as the API writes it, without the cost of a `Date` in between. */
export const isoTime = (time: AnyColumn<{ data: Date; notNull: true }>): SQL<string> =>
  expression(time, AS_ISO_TIME);

/** Inserts any number of rows with one prepared statement, which runs even when there are none. */
export function bulkInsert<Table extends PgTable, Key extends keyof Table["$inferInsert"] & string>(
  table: Table,
  keys: readonly Key[],
): (db: Db, rows: Pick<Table["$inferInsert"], Key>[]) => Promise<unknown> {
  const columns = keys.map((key) => [key, toSnakeCase(key)] as const);
  const names = sql.join(
    columns.map(([, name]) => sql.identifier(name)),
    sql`, `,
  );
  const insert = statement(
    { rows: "text" },
    ({ rows }) =>
      sql`insert into ${table} (${names}) select ${names} from json_populate_recordset(null::${table}, ${rows}::json)`,
  );
  return (db, rows) =>
    insert(db, {
      rows: JSON.stringify(
        rows.map((row) => Object.fromEntries(columns.map(([key, name]) => [name, row[key]]))),
      ),
    });
}
