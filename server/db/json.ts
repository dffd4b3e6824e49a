import { sql, type SQL } from "drizzle-orm";

/** The rows of a query as a JSON array, in their order. */
export const jsonList = (query: SQL): SQL =>
  sql`(select coalesce(json_agg(listed), '[]') from (${query}) listed)`;

/** The one row of a query as a JSON object, or null. */
export const jsonRow = (query: SQL): SQL => sql`(select row_to_json(single) from (${query}) single)`;

export const isoTime = (column: SQL): SQL =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
