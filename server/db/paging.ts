/**
 * Newest-first pages. A cursor is the time and id of the last row shown, so it tells nothing that the page
 * did not, and it still works when that row is deleted.
 */
import { LIMITS } from "@shared/limits";
import { sql, type SQL } from "drizzle-orm";

export interface Cursor {
  beforeTime: string | null;
  beforeId: string | null;
}

export const FIRST_PAGE: Cursor = { beforeTime: null, beforeId: null };

export const CURSOR_SIGNATURE = { beforeTime: "timestamptz", beforeId: "uuid" } as const;

/** The end of a `where` clause, with the order and limit. It fetches one row more than a page. */
export const pageAfter = (
  table: SQL,
  row: SQL,
  { beforeTime, beforeId }: Record<keyof Cursor, SQL>,
): SQL => sql`
  (${row}.created_at, ${row}.seq) < (
    coalesce(${beforeTime}, 'infinity'),
    coalesce((select seq from ${table} where id = ${beforeId}), ${sql.raw(String(Number.MAX_SAFE_INTEGER))}))
  order by ${row}.created_at desc, ${row}.seq desc limit ${sql.raw(String(LIMITS.pageSize + 1))}`;

export function toPage<Row extends { id: string; createdAt: string }>(
  fetched: Row[],
): { rows: Row[]; nextCursor: string | null } {
  const rows = fetched.slice(0, LIMITS.pageSize);
  const last = rows.at(-1);
  return { rows, nextCursor: last && fetched.length > rows.length ? `${last.createdAt}_${last.id}` : null };
}
