import { sql } from "drizzle-orm";
import { bigint, customType, timestamp, uuid } from "drizzle-orm/pg-core";

export const randomId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const stamp = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);

/** Orders rows of the same millisecond. It counts everyone's rows, so it never leaves the server. */
export const arrivalOrder = () => bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity();

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const cascade = { onDelete: "cascade" } as const;
export const setNull = { onDelete: "set null" } as const;
