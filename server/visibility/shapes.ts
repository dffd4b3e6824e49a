/** The API's shapes, built field by field, so that a new column never reaches a reply by itself. */
import type { Person, Wish, WishText } from "@shared/api";
import { priceIn } from "@shared/prices";
import { isNotNull, ne, sql, type Column, type SQL } from "drizzle-orm";
import { AS_TEXT } from "../db/decoders";
import { expression, isoTime, when, type RowOf } from "../db/expressions";
import { items, people } from "../db/schema";

export const avatarUrlOf = ({ id, photoVersion }: { id: Column; photoVersion: Column }): SQL<string | null> =>
  when(
    isNotNull(photoVersion),
    expression(sql`concat('/api/people/', ${id}, '/avatar?v=', ${photoVersion})`, AS_TEXT),
  );

export const PERSON_COLUMNS = {
  personId: people.id,
  type: people.type,
  name: people.name,
  avatarUrl: avatarUrlOf(people),
};

export const personOf = ({ personId, type, name, avatarUrl }: RowOf<typeof PERSON_COLUMNS>): Person => ({
  id: personId,
  type,
  name,
  avatarUrl,
});

/** A field that people type is saved to the column of the same name, so each must have one. */
const TEXT_COLUMNS = {
  title: items.title,
  url: items.url,
  note: items.note,
  priceText: items.priceText,
} satisfies { [Field in keyof Required<WishText>]: (typeof items)[Field] };

export const WISH_COLUMNS = {
  id: items.id,
  ...TEXT_COLUMNS,
  quantity: items.quantity,
  photoVersion: items.photoVersion,
  createdAt: isoTime(items.createdAt),
  editedAt: when(ne(items.updatedAt, items.createdAt), isoTime(items.updatedAt)),
};

export const wishOf = (row: RowOf<typeof WISH_COLUMNS>, position: number): Wish => ({
  id: row.id,
  title: row.title,
  url: row.url,
  note: row.note,
  priceText: row.priceText,
  price: priceIn(row.priceText),
  quantity: row.quantity,
  photoUrl: row.photoVersion && `/api/items/${row.id}/photo?v=${row.photoVersion}`,
  position,
  createdAt: row.createdAt,
  updatedAt: row.editedAt ?? row.createdAt,
});

export const byRank = (a: { rank: number }, b: { rank: number }): number => a.rank - b.rank;

const collator = new Intl.Collator("en");

/** People of one name are in the order in which they were created. */
export const byName = (a: { name: string; since: string }, b: { name: string; since: string }): number =>
  collator.compare(a.name, b.name) || Number(a.since > b.since) - Number(a.since < b.since);
