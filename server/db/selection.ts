/** What a Drizzle query selects, and how its values are read. Only this file looks inside Drizzle's objects. */
import { Column, is, SQL, type DriverValueDecoder, type SQLWrapper } from "drizzle-orm";

export type Field = Column | SQL | SQL.Aliased;
export type Selection = Record<string, Field>;
export type Decoder<T = unknown> = DriverValueDecoder<T, unknown>;

/** The fields of a select, or those that a write returns. */
export function selectionOf(query: SQLWrapper): Selection {
  const { config } = query as { config?: { fields?: Selection; returningFields?: Selection } };
  return config?.fields ?? config?.returningFields ?? {};
}

export function decoderOf(field: Field): Decoder {
  if (is(field, Column)) return field;
  if (is(field, SQL.Aliased)) return decoderOf(field.sql);
  if (is(field, SQL)) return (field as SQL & { decoder: Decoder }).decoder;
  throw new Error("Select columns and expressions only, with no nested objects.");
}

/** Gives a function that makes a row of its values in the order selected, which begin at `start`. */
export function rowReader(
  selection: Selection,
  decoderFor: (field: Field) => Decoder,
  nullFor: (decoder: Decoder) => string | null = () => null,
): (values: unknown[], start?: number) => Record<string, unknown> {
  const fields = Object.entries(selection).map(([name, field]) => {
    const decoder = decoderFor(field);
    return { name, decoder, nullValue: nullFor(decoder) };
  });
  const nulls = Object.fromEntries(fields.map(({ name }) => [name, null]));
  return (values, start = 0) => {
    const row: Record<string, unknown> = { ...nulls };
    let index = start;
    for (const { name, decoder, nullValue } of fields) {
      const value = values[index++];
      if (value !== nullValue) row[name] = decoder.mapFromDriverValue(value);
    }
    return row;
  };
}
