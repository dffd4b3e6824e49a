/**
 * Newest-first pages. A cursor is the time and id of the last row shown, so it tells nothing that the page
 * did not, and it still works when that row is deleted.
 */
import { LIMITS } from "@shared/limits";
import { desc, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { qb, type Placeholders } from "./statement";

export interface Cursor {
  beforeTime: string | null;
  beforeId: string | null;
}

export const FIRST_PAGE: Cursor = { beforeTime: null, beforeId: null };

export const CURSOR_PARAMETERS = { beforeTime: "timestamptz?", beforeId: "uuid?" } as const;

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = LIMITS.pageSize + 1;

type PagedTable = PgTable & Record<"id" | "createdAt" | "seq", PgColumn>;

export const newestFirst = (table: PagedTable): SQL[] => [desc(table.createdAt), desc(table.seq)];

export function isAfterCursor(
  table: PagedTable,
  { beforeTime, beforeId }: Placeholders<typeof CURSOR_PARAMETERS>,
): SQL {
  const lastSeq = qb.select({ seq: table.seq }).from(table).where(eq(table.id, beforeId));
  return sql`(${table.createdAt}, ${table.seq})
    < (coalesce(${beforeTime}, 'infinity'), coalesce(${lastSeq}, ${Number.MAX_SAFE_INTEGER}))`;
}

export function toPage<Row extends { id: string; createdAt: string }>(
  fetched: Row[],
): { rows: Row[]; nextCursor: string | null } {
  const rows = fetched.slice(0, LIMITS.pageSize);
  const last = rows.at(-1);
  return { rows, nextCursor: last && fetched.length > rows.length ? `${last.createdAt}_${last.id}` : null };
}
