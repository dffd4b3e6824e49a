/** What one viewer may do with one list or item. Whatever they may not see is not found. */
import type { Wish } from "@shared/api";
import { sql } from "drizzle-orm";
import { preparedPacks } from "../db/packed";
import { onlyRow, prepared, type Db } from "../db/statement";
import { forbidden, found } from "../lib/http-error";
import { positionFor, wishCount } from "./counts";
import { editsItem, knowsItem, managesList, seesList } from "./rules";
import { WISH_COLUMNS, wishOf } from "./shapes";

const item = sql`item`;

export interface ListAccess {
  manages: boolean;
  /** How many wishes the viewer finds on it. */
  wishCount: number;
}

const selectList = prepared(
  { viewer: "uuid", owner: "uuid" },
  ({ viewer, owner }) => sql<ListAccess>`
    select ${managesList(viewer, owner)} as manages, ${wishCount(viewer, owner)} as "wishCount"
    where ${seesList(viewer, owner)}`,
);

export const requireListAccess = async (db: Db, viewer: string, owner: string): Promise<ListAccess> =>
  found(await selectList(db, { viewer, owner }));

export async function requireManagedList(db: Db, viewer: string, owner: string): Promise<ListAccess> {
  const list = await requireListAccess(db, viewer, owner);
  if (!list.manages) throw forbidden("Only the list's owner, or a child's parent, can do that.");
  return list;
}

export interface ItemAccess {
  id: string;
  ownerId: string;
  isIdea: boolean;
  canEdit: boolean;
}

const selectItem = prepared(
  { viewer: "uuid", itemId: "uuid" },
  ({ viewer, itemId }) => sql<ItemAccess>`
    select item.id, item.owner_id as "ownerId", item.is_idea as "isIdea", ${editsItem(viewer, item)} as "canEdit"
    from items item where item.id = ${itemId} and ${knowsItem(viewer, item)}`,
);

export const requireItemAccess = async (db: Db, viewer: string, itemId: string): Promise<ItemAccess> =>
  found(await selectItem(db, { viewer, itemId }));

export async function requireEditableItem(db: Db, viewer: string, itemId: string): Promise<ItemAccess> {
  const opened = await requireItemAccess(db, viewer, itemId);
  if (opened.canEdit) return opened;
  throw forbidden(
    opened.isIdea ? "This idea is someone else's to change." : "Only the list's owner can change a wish.",
  );
}

const selectWish = preparedPacks({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) => ({
  packs: {
    wishes: {
      columns: { ...WISH_COLUMNS, position: positionFor(viewer, item) },
      from: sql`items item where item.id = ${itemId} and ${knowsItem(viewer, item)}`,
    },
  },
}));

export async function readWish(db: Db, viewer: string, itemId: string): Promise<Wish> {
  const fields = found(onlyRow(await selectWish(db, { viewer, itemId })).wishes);
  return wishOf(fields, Number(fields.position));
}

const selectPhoto = prepared(
  { viewer: "uuid", itemId: "uuid", personId: "uuid", thumb: "boolean" },
  ({ viewer, itemId, personId, thumb }) => sql<{ jpeg: Buffer }>`
    select case when ${thumb} then photo.thumb else photo.large end as jpeg from photos photo
    where (photo.person_id = ${personId} and ${seesList(viewer, personId)})
      or (photo.item_id = ${itemId} and exists (
        select from items item where item.id = ${itemId} and ${knowsItem(viewer, item)}))`,
);

export type PhotoSubject = { itemId: string } | { personId: string };

export const readPhoto = async (
  db: Db,
  viewer: string,
  subject: PhotoSubject,
  thumb: boolean,
): Promise<Buffer> =>
  found(await selectPhoto(db, { viewer, itemId: null, personId: null, ...subject, thumb })).jpeg;
