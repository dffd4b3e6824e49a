import { sql } from "drizzle-orm";
import { bigint, check, customType, timestamp, uuid, type PgColumn } from "drizzle-orm/pg-core";

export const randomId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const stamp = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);

/** Orders rows of the same millisecond. It counts everyone's rows, so it never leaves the server. */
export const arrivalOrder = () => bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity();

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Keeps the separators of `db/packed.ts` out of users' text. */
export const plainText = (name: string, ...columns: PgColumn[]) =>
  check(
    name,
    sql`${sql.join(
      columns.map((column) => sql`coalesce(${column}, '')`),
      sql` || `,
    )} !~ '[\\x1e\\x1f]'`,
  );

export const cascade = { onDelete: "cascade" } as const;
export const setNull = { onDelete: "set null" } as const;
