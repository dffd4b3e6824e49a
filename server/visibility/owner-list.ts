/** What the owner of a list reads. Nothing here touches claims, so not even its timing tells of one. */
import type { OwnerList, ReceivedReply } from "@shared/api";
import { sql } from "drizzle-orm";
import { preparedPacks } from "../db/packed";
import { onlyRow, type Db } from "../db/statement";
import { found } from "../lib/http-error";
import { audienceOf, isOpenWish, managesList } from "./rules";
import { byRank, groupIdsOf, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

const item = sql`item`;

const selectOwnerList = preparedPacks({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => ({
  onlyIf: managesList(viewer, owner),
  packs: {
    owners: { columns: PERSON_COLUMNS, from: sql`people person where person.id = ${owner}` },
    wishes: {
      columns: { ...WISH_COLUMNS, audience: audienceOf(viewer, item) },
      from: sql`items item where item.owner_id = ${owner} and ${isOpenWish(item)}`,
    },
  },
}));

export async function readOwnerList(db: Db, viewer: string, owner: string): Promise<OwnerList> {
  const { owners, wishes } = found(await selectOwnerList(db, { viewer, owner }));
  return {
    owner: personOf(onlyRow(owners)),
    items: wishes
      .sort(byRank)
      .map((fields, position) => Object.assign(wishOf(fields, position), { groupIds: groupIdsOf(fields) })),
  };
}

const selectReceived = preparedPacks({ viewer: "uuid", owner: "uuid" }, ({ viewer, owner }) => ({
  onlyIf: managesList(viewer, owner),
  packs: {
    wishes: {
      columns: { ...WISH_COLUMNS, receivedAt: sql`extract(epoch from item.received_at)` },
      from: sql`items item where item.owner_id = ${owner} and not item.is_idea and item.received_at is not null`,
    },
  },
}));

/** The most recently received first. */
export async function readReceived(db: Db, viewer: string, owner: string): Promise<ReceivedReply> {
  const { wishes } = found(await selectReceived(db, { viewer, owner }));
  return {
    items: wishes.sort((a, b) => Number(b.receivedAt) - Number(a.receivedAt) || byRank(a, b)).map(wishOf),
  };
}
