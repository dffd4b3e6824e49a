/**
 * Long results leave the database as one string, with control codes between fields and rows. That takes it
 * about a third of the time of building JSON or sending rows, and the embedded database has only one thread.
 * Users' text cannot hold these codes: the readers drop them, and `plainText` constraints refuse them.
 */
import { sql, type SQL } from "drizzle-orm";
import { parametersOf, prepared, type Db, type Signature, type Values } from "./statement";

const FIELD_END = "\x1f";
const ROW_END = "\x1e";

/** Every field as PostgreSQL prints it. Null is the empty string. */
export type Fields<Columns> = Record<keyof Columns, string>;

/** Some rows, which come in no particular order. */
interface Pack {
  columns: Record<string, SQL>;
  from: SQL;
}

type Unpacked<Packs extends Record<string, Pack>> = {
  [Name in keyof Packs]: Fields<Packs[Name]["columns"]>[];
};

const packSql = ({ columns, from }: Pack): SQL =>
  sql`(select string_agg(concat(${sql.join(Object.values(columns), sql`, chr(31), `)}), chr(30)) from ${from})`;

function unpacker({ columns }: Pack): (text?: string | null) => Record<string, string>[] {
  const blank = Object.fromEntries(Object.keys(columns).map((name) => [name, ""]));
  const unpackRow = (row: string): Record<string, string> => {
    const fields = { ...blank };
    const values = row.split(FIELD_END);
    let index = 0;
    for (const name in blank) fields[name] = values[index++] ?? "";
    return fields;
  };
  return (text) => text?.split(ROW_END).map(unpackRow) ?? [];
}

/** A prepared query that gives one row of packs, or no row unless `onlyIf` holds. */
export function preparedPacks<const S extends Signature, Packs extends Record<string, Pack>>(
  signature: S,
  build: (parameters: Record<keyof S, SQL>) => { packs: Packs; onlyIf?: SQL },
): (db: Db, values: Values<S>) => Promise<Unpacked<Packs>[]> {
  const { packs, onlyIf = sql`true` } = build(parametersOf(signature));
  const columns = Object.entries(packs).map(
    ([name, pack]) => sql`${packSql(pack)} as ${sql.identifier(name)}`,
  );
  const run = prepared(
    signature,
    () => sql<Record<string, string | null>>`select ${sql.join(columns, sql`, `)} where ${onlyIf}`,
  );
  const unpackers = Object.entries(packs).map(([name, pack]) => [name, unpacker(pack)] as const);
  return async (db, values) =>
    (await run(db, values)).map(
      (row) =>
        Object.fromEntries(unpackers.map(([name, unpack]) => [name, unpack(row[name])])) as Unpacked<Packs>,
    );
}

export const isTrue = (field: string): boolean => field === "t";

export const idsIn = (field: string): string[] => (field.length > 2 ? field.slice(1, -1).split(",") : []);

/** From `2027-12-24 18:30:00.5+00`, as every session prints a time. */
export const timeIn = (field: string): string =>
  `${field.slice(0, 10)}T${field.slice(11, 19)}.${field.slice(20, -3).padEnd(3, "0")}Z`;
