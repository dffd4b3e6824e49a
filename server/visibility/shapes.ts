/** The API's shapes, built field by field, so that a new column never reaches a reply by itself. */
import type { Person, Wish } from "@shared/api";
import { sql, type SQL } from "drizzle-orm";
import { idsIn, timeIn, type Fields } from "../db/packed";

export const avatarUrlOf = (person: SQL): SQL => sql`case when ${person}.photo_version is not null
  then concat('/api/people/', ${person}.id, '/avatar?v=', ${person}.photo_version) end`;

/** Of a row of `people` that is called `person`. */
export const PERSON_COLUMNS = {
  personId: sql`person.id`,
  type: sql`person.type`,
  name: sql`person.name`,
  avatarUrl: avatarUrlOf(sql`person`),
};

export const personOf = ({ personId, type, name, avatarUrl }: Fields<typeof PERSON_COLUMNS>): Person => ({
  id: personId,
  type: type as Person["type"],
  name,
  avatarUrl: avatarUrl || null,
});

/** Of a row of `items` that is called `item`. */
export const WISH_COLUMNS = {
  id: sql`item.id`,
  title: sql`item.title`,
  url: sql`item.url`,
  note: sql`item.note`,
  priceText: sql`item.price_text`,
  photoVersion: sql`item.photo_version`,
  createdAt: sql`item.created_at`,
  editedAt: sql`nullif(item.updated_at, item.created_at)`,
  rank: sql`item.rank`,
};

export function wishOf(fields: Fields<typeof WISH_COLUMNS>, position: number): Wish {
  const createdAt = timeIn(fields.createdAt);
  return {
    id: fields.id,
    title: fields.title,
    url: fields.url || null,
    note: fields.note || null,
    priceText: fields.priceText || null,
    photoUrl: fields.photoVersion ? `/api/items/${fields.id}/photo?v=${fields.photoVersion}` : null,
    position,
    createdAt,
    updatedAt: fields.editedAt ? timeIn(fields.editedAt) : createdAt,
  };
}

export const groupIdsOf = ({ audience }: { audience: string }): string[] | null =>
  audience ? idsIn(audience) : null;

export const byRank = (a: { rank: string }, b: { rank: string }): number => Number(a.rank) - Number(b.rank);

const collator = new Intl.Collator("en");

/** People of one name keep their order through the time of their creation. */
export const byName = (a: { name: string; since: string }, b: { name: string; since: string }): number =>
  collator.compare(a.name, b.name) || Number(a.since > b.since) - Number(a.since < b.since);
