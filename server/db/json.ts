import { sql, type SQL } from "drizzle-orm";

declare const shape: unique symbol;

/** A reply that the database has already written as JSON, and that is sent without being parsed. */
export type JsonText<Shape> = string & { [shape]: Shape };

/** The rows of a query as a JSON array, in their order. */
export const jsonList = (query: SQL): SQL =>
  sql`(select coalesce(json_agg(listed), '[]') from (${query}) listed)`;

/** The one row of a query as a JSON object, or null. */
export const jsonRow = (query: SQL): SQL => sql`(select row_to_json(single) from (${query}) single)`;

export const isoTime = (column: SQL): SQL =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
