/** One viewer's `Claim`, from the shares on a wish. */
import type { Claim, ClaimGiver } from "@shared/api";
import { countLeft } from "@shared/claim-parts";
import { eq, isNotNull, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { allOf, anyOf, when } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { claims, shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { seesGiverName, type Id } from "./rules";

const namedGiver = alias(people, "named_giver");

const selectShares = (viewer: Id, which: SQL, isParent?: SQL) =>
  qb
    .select({
      itemId: shares.itemId,
      status: shares.status,
      anonymous: shares.anonymous,
      part: shares.part,
      count: shares.count,
      giverId: namedGiver.id,
      giverName: namedGiver.name,
    })
    .from(shares)
    .leftJoin(namedGiver, eq(namedGiver.id, when(seesGiverName(viewer, shares, isParent), shares.giverId)))
    .where(which)
    .orderBy(shares.seq);

export type ShareRow = Awaited<ReturnType<typeof selectShares>>[number];

/** In the order of joining. A name that the viewer may not see is not read. */
export const shareRows = (viewer: Id, which: SQL, isParent?: SQL): SQL<ShareRow[]> =>
  packedRows(selectShares(viewer, which, isParent));

type ClaimDetails = Pick<Claim, "open" | "note">;

const NO_DETAILS: ClaimDetails = { open: false, note: null };

/** Few claims are open or have a note, so only those are read. */
export const detailRows = (owner: Id): SQL<(ClaimDetails & { itemId: string })[]> =>
  packedRows(
    qb
      .select({ itemId: claims.itemId, open: claims.open, note: claims.note })
      .from(claims)
      .where(allOf(eq(claims.ownerId, owner), claims.isOnList, anyOf(claims.open, isNotNull(claims.note)))),
  );

const nameOn = ({ giverId, giverName }: ShareRow): ClaimGiver["giver"] =>
  giverId === null || giverName === null ? null : { id: giverId, name: giverName };

/** The fields that describe one giver describe the viewer if they are one, and otherwise the first. */
export function claimOf(
  viewer: string,
  rows: ShareRow[],
  quantity: number | null,
  { open, note }: ClaimDetails = NO_DETAILS,
): Claim {
  if (rows.length > 1) rows.sort((a, b) => a.part - b.part);
  const givers = rows.map((row, at) => ({
    mine: row.giverId === viewer,
    count: at > 0 && rows[at - 1]?.part === row.part ? 0 : row.count,
    giver: nameOn(row),
  }));
  const own = rows.find(({ giverId }) => giverId === viewer);
  const shown = own ?? onlyRow(rows);
  return {
    status: own?.status ?? (rows.every(({ status }) => status === "purchased") ? "purchased" : "claimed"),
    anonymous: shown.anonymous,
    mine: own !== undefined,
    claimer: nameOn(shown),
    open: quantity === 1 ? open : countLeft(quantity, givers) > 0,
    note,
    givers,
  };
}

const selectClaim = statement({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) =>
  qb
    .select({
      open: claims.open,
      note: claims.note,
      quantity: items.quantity,
      keptTitle: shares.keptTitle,
      rows: shareRows(viewer, eq(shares.itemId, itemId)),
    })
    .from(shares)
    .innerJoin(claims, eq(claims.itemId, shares.itemId))
    .innerJoin(items, eq(items.id, shares.itemId))
    .where(allOf(eq(shares.itemId, itemId), eq(shares.giverId, viewer))),
);

/** For one of its givers. One who no longer sees the wish gets their own share and nothing else. */
export async function readOwnClaim(db: Db, viewer: string, itemId: string): Promise<Claim> {
  const { rows, quantity, keptTitle, ...details } = onlyRow(await selectClaim(db, { viewer, itemId }));
  if (keptTitle === null) return claimOf(viewer, rows, quantity, details);
  const own = rows.filter(({ giverId }) => giverId === viewer);
  return claimOf(viewer, own, 1);
}
