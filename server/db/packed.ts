/**
 * Many rows as one value of a reply. The driver's cost is per row and per field, so they travel as one string,
 * and this file turns that back into typed rows. docs/performance.md has the comparison with plain rows.
 */
import { Column, is, sql, type SQL } from "drizzle-orm";
import { AS_BOOLEAN, AS_IDS, AS_ISO_TIME, AS_NUMBER, AS_TEXT } from "./decoders";
import { expression, type Query } from "./expressions";
import { decoderOf, rowReader, selectionOf, type Decoder, type Field } from "./selection";

const FIELD_END = "\x1f";

/** Null is packed as nothing, except in text, which can be empty. */
const NULL_TEXT = "\x1e";

const EXPRESSION_DECODERS: Decoder[] = [AS_BOOLEAN, AS_IDS, AS_ISO_TIME, AS_NUMBER, AS_TEXT];

function textDecoderOf(field: Field): Decoder {
  const decoder = decoderOf(field);
  if (EXPRESSION_DECODERS.includes(decoder)) return decoder;
  if (is(decoder, Column)) {
    if (decoder.columnType === "PgText") return AS_TEXT;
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
    return { name, packed: textDecoderOf(field) === AS_TEXT ? sql`coalesce(${name}::text, chr(30))` : name };
  });
  const names = fields.map(({ name }) => name);
  const row = sql.join(
    fields.map(({ packed }) => sql`${packed}, chr(31)`),
    sql`, `,
  );

  const readRow = rowReader(selection, textDecoderOf, (decoder) => (decoder === AS_TEXT ? NULL_TEXT : ""));
  function unpack(text: string): Row[] {
    const values = text.split(FIELD_END);
    const rows: Row[] = [];
    for (let start = 0; start < values.length - 1; start += fields.length)
      rows.push(readRow(values, start) as Row);
    return rows;
  }
  return expression(
    sql`(select coalesce(string_agg(concat(${row}), ''), '') from ${query} packed ${names})`,
    {
      mapFromDriverValue: unpack,
    },
  );
}
