/** SQL that Drizzle has no typed builder for. Each result takes its type from its operands. */
import { and, or, sql, type Column, type GetColumnData, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { decoderOf, selectionOf, type Field } from "./selection";
import { onlyRow } from "./statement";

export type ValueOf<F> = F extends Column
  ? GetColumnData<F>
  : F extends SQL<infer T> | SQL.Aliased<infer T>
    ? T
    : never;

export type Query<Row> = SQLWrapper & { _: { result: Row[] } };

/** For a select that reads no table. */
export const NO_TABLE = sql`(select) no_table`;

// Drizzle drops the table's name from the columns at the top of a selected expression, which would make a
// column of an outer query mean the inner table's. One more level keeps the names.
const expression = <T>(body: SQL, decode: (value: never) => T): SQL<T> =>
  sql`${body}`.mapWith(decode) as SQL<T>;

function typedLike<T>(field: Field, body: SQL): SQL<T> {
  return sql`${body}`.mapWith(decoderOf(field)) as SQL<T>;
}

/** A condition as a value to select. */
export const holds = (condition: SQLWrapper): SQL<boolean> => expression(sql`(${condition})`, Boolean);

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
): SQL<NonNullable<ValueOf<F>> | ValueOf<Fallback>> => typedLike(value, sql`coalesce(${value}, ${fallback})`);

/** The one value that a subquery selects, or null when it finds no row. */
export const scalar = <Row>(query: Query<Row>): SQL<Row[keyof Row] | null> =>
  typedLike(onlyRow(Object.values(selectionOf(query))), sql`${query}`);

/** The ids that a subquery selects, in its order. */
export const idArray = (query: Query<Record<string, string>>): SQL<string[]> =>
  expression(sql`array${query}`, (ids: string[]) => ids);

/** `insert … select` for the selected columns only, where Drizzle's wants every column of the table. */
export function insertSelected<Table extends PgTable, Row extends Table["$inferInsert"]>(
  table: Table,
  query: Query<Row & Record<Exclude<keyof Row, keyof Table["$inferInsert"]>, never>>,
): SQL {
  const names = Object.keys(selectionOf(query)).map((key) => sql.identifier(toSnakeCase(key)));
  return sql`insert into ${table} ${names} ${query.getSQL()}`;
}
