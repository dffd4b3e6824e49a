import { z } from "zod";

// A backup is gzipped JSON, one value a line: a header, then each table followed by its rows, then the
// sequences, then an end mark. Every later release has to read what this one writes.

export const FORMAT = "gift-list-backup";
export const FORMAT_VERSION = 1;

export const header = z.object({
  format: z.literal(FORMAT),
  version: z.number(),
  createdAt: z.string(),
  /** The migrations that the database had, by the time that each was generated. */
  migrations: z.array(z.number()),
});
export type Header = z.infer<typeof header>;

/** One row: its values in PostgreSQL's text form, which every version reads back exactly. */
const cells = z.array(z.string().nullable());
export type Cells = z.infer<typeof cells>;

export const entry = z.union([
  cells,
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ sequence: z.string(), lastValue: z.string() }),
  z.object({ end: z.literal(true) }),
]);
export type Entry = z.infer<typeof entry>;
