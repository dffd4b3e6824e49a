/**
 * Many rows as one value of a reply. The driver's cost is per row and per field, so they travel as one string,
 * and this file turns that back into typed rows. docs/performance.md has the comparison with plain rows.
 */
import { Column, is, sql, type SQL } from "drizzle-orm";
import { AS_BOOLEAN, AS_IDS, AS_ISO_TIME, AS_NUMBER, AS_TEXT } from "./decoders";
import { expression, type Query } from "./expressions";
import { decoderOf, rowReader, selectionOf, type Decoder, type Field } from "./selection";

const FIELD_END = "\x1f";
const ROW_END = "\x1e";

/** Null is packed as nothing, so text, which can be empty, gets a mark in front. */
const MARKED_TEXT: Decoder = { mapFromDriverValue: (text: string) => text.slice(1) };

const EXPRESSION_DECODERS: Decoder[] = [AS_BOOLEAN, AS_IDS, AS_ISO_TIME, AS_NUMBER];

function textDecoderOf(field: Field): Decoder {
  const decoder = decoderOf(field);
  if (decoder === AS_TEXT) return MARKED_TEXT;
  if (EXPRESSION_DECODERS.includes(decoder)) return decoder;
  if (is(decoder, Column)) {
    if (decoder.columnType === "PgText") return MARKED_TEXT;
    if (decoder.dataType === "string" || decoder.dataType === "date") return decoder;
    if (decoder.dataType === "number") return AS_NUMBER;
    if (decoder.dataType === "boolean") return AS_BOOLEAN;
  }
  throw new Error("Only plain columns, and what db/expressions.ts builds, can be packed.");
}

/** The rows of a subquery, in its order. A text column that users fill needs the `plainText` constraint. */
export function packedRows<Row>(query: Query<Row>): SQL<Row[]> {
  const selection = selectionOf(query);
  const fields = Object.values(selection).map((field, index) => {
    const name = sql.identifier(`field_${index}`);
    return { name, packed: textDecoderOf(field) === MARKED_TEXT ? sql`':' || ${name}` : name };
  });
  const names = fields.map(({ name }) => name);
  const row = sql.join(
    fields.map(({ packed }) => packed),
    sql`, chr(31), `,
  );

  const readRow = rowReader(selection, textDecoderOf, "");
  const unpack = (text: string): Row[] =>
    text ? text.split(ROW_END).map((line) => readRow(line.split(FIELD_END)) as Row) : [];
  return expression(
    sql`(select coalesce(string_agg(concat(${row}), chr(30)), '') from ${query} packed ${names})`,
    { mapFromDriverValue: unpack },
  );
}
