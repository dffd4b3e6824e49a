/** What one viewer may do with one list or item. Whatever they may not see is not found. */
import type { Wish } from "@shared/api";
import { eq, exists, sql, type SQL } from "drizzle-orm";
import { allOf, anyOf, holds, NO_TABLE } from "../db/expressions";
import { items, photos } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { forbidden, found } from "../lib/http-error";
import { positionFor, wishCount } from "./counts";
import { isGiverTo } from "./namesake-rules";
import { editsItem, isChildsOwnList, isListedFor, knowsItem, managesList, seesList, type Id } from "./rules";
import { WISH_COLUMNS, wishOf } from "./shapes";

export interface ListAccess {
  manages: boolean;
  /** False where the list is, or may be, the viewer's own. */
  gives: boolean;
  /** How many wishes the viewer finds on it. */
  wishCount: number;
}

const selectList = statement({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) =>
  qb
    .select({
      manages: holds(managesList(viewer, owner)),
      gives: holds(isGiverTo(viewer, owner)),
      wishCount: wishCount(viewer, owner),
    })
    .from(NO_TABLE)
    .where(anyOf(seesList(viewer, owner), isChildsOwnList(viewer, owner))),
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

const isChildsOwnWish = (viewer: Id): SQL =>
  allOf(isChildsOwnList(viewer, items.ownerId), isListedFor(viewer, items));

const isKnownItem = (viewer: Id, itemId: Id): SQL =>
  allOf(eq(items.id, itemId), anyOf(knowsItem(viewer, items), isChildsOwnWish(viewer)));

const selectItem = statement({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) =>
  qb
    .select({
      id: items.id,
      ownerId: items.ownerId,
      isIdea: items.isIdea,
      canEdit: holds(editsItem(viewer, items)),
    })
    .from(items)
    .where(isKnownItem(viewer, itemId)),
);

export const requireItemAccess = async (db: Db, viewer: string, itemId: string): Promise<ItemAccess> =>
  found(await selectItem(db, { viewer, itemId }));

export async function requireEditableItem(db: Db, viewer: string, itemId: string): Promise<ItemAccess> {
  const item = await requireItemAccess(db, viewer, itemId);
  if (item.canEdit) return item;
  throw forbidden(
    item.isIdea ? "This idea is someone else's to change." : "Only the list's owner can change a wish.",
  );
}

const selectWish = statement({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) =>
  qb
    .select({ ...WISH_COLUMNS, position: positionFor(viewer, items) })
    .from(items)
    .where(isKnownItem(viewer, itemId)),
);

export async function readWish(db: Db, viewer: string, itemId: string): Promise<Wish> {
  const row = found(await selectWish(db, { viewer, itemId }));
  return wishOf(row, row.position);
}

const selectPhoto = statement(
  { viewer: "uuid", itemId: "uuid?", personId: "uuid?", thumb: "boolean" },
  ({ viewer, itemId, personId, thumb }) =>
    qb
      .select({
        jpeg: sql`case when ${thumb} then ${photos.thumb} else ${photos.large} end`.mapWith(photos.large),
      })
      .from(photos)
      .where(
        anyOf(
          allOf(eq(photos.personId, personId), seesList(viewer, personId)),
          allOf(
            eq(photos.itemId, itemId),
            exists(qb.select({}).from(items).where(isKnownItem(viewer, itemId))),
          ),
        ),
      ),
);

export type PhotoSubject = { itemId: string } | { personId: string };

export const readPhoto = async (
  db: Db,
  viewer: string,
  subject: PhotoSubject,
  thumb: boolean,
): Promise<Buffer> =>
  found(await selectPhoto(db, { viewer, itemId: null, personId: null, ...subject, thumb })).jpeg;
