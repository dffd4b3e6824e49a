/** One viewer's `Claim`, from the shares on a wish. */
import type { Claim, ClaimGiver } from "@shared/api";
import { countLeft } from "@shared/claim-parts";
import { LIMITS } from "@shared/limits";
import { eq, exists, isNotNull, isNull, lt, ne, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { AS_TEXT } from "../db/decoders";
import { allOf, anyOf, daysAgo, expression, when, type RowOf } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { claims, shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { occasionFields, occasionOf } from "./occasions";
import { seesGiverName, type Id } from "./rules";

const namedGiver = alias(people, "named_giver");

/** A share that has long gone unpurchased, so that its giver may have forgotten it. */
export const isOldShare = allOf(
  eq(shares.status, "claimed"),
  not(shares.given),
  lt(shares.createdAt, daysAgo(LIMITS.oldClaimDays)),
);

const SHARE_COLUMNS = {
  itemId: shares.itemId,
  status: shares.status,
  anonymous: shares.anonymous,
  part: shares.part,
  count: shares.count,
  given: shares.given,
  oldSince: when(isOldShare, expression(sql`to_char(${shares.createdAt}, 'YYYY-MM')`, AS_TEXT)),
  giverId: namedGiver.id,
  giverName: namedGiver.name,
};

/** Joins a share to its giver only if the viewer may see the name, so a hidden one never leaves the database. */
const isNamedFor = (viewer: Id, isParent?: SQL): SQL =>
  eq(namedGiver.id, when(seesGiverName(viewer, shares, isParent), shares.giverId));

export type ShareRow = Omit<RowOf<typeof SHARE_COLUMNS>, "giverId" | "giverName"> & {
  giverId: string | null;
  giverName: string | null;
};

/** The shares that `which` selects, in the order in which their givers joined. */
export const shareRows = (viewer: Id, which: SQL, isParent?: SQL): SQL<ShareRow[]> =>
  packedRows(
    qb
      .select(SHARE_COLUMNS)
      .from(shares)
      .leftJoin(namedGiver, isNamedFor(viewer, isParent))
      .where(which)
      .orderBy(shares.seq),
  );

export function byItem<Row extends ShareRow>(rows: Row[]): Map<string, Row[]> {
  const rowsOn = new Map<string, Row[]>();
  for (const row of rows) {
    const others = rowsOn.get(row.itemId);
    if (others) others.push(row);
    else rowsOn.set(row.itemId, [row]);
  }
  return rowsOn;
}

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

/** `anonymous` and `claimer` describe the viewer if they are one of the givers, and otherwise the first giver. */
export function claimOf(
  viewer: string,
  rows: ShareRow[],
  quantity: number | null,
  { open, note }: ClaimDetails = NO_DETAILS,
): Claim {
  if (rows.length > 1) rows.sort((a, b) => a.part - b.part);
  const givers = rows.map((row, at) => ({
    mine: row.giverId === viewer,
    // Those who give one part together share its count, which is shown on the first of them.
    count: at > 0 && rows[at - 1]?.part === row.part ? 0 : row.count,
    giver: nameOn(row),
  }));
  const own = rows.find(({ giverId }) => giverId === viewer);
  const shown = own ?? onlyRow(rows);
  const isPartGiven = ({ part }: ShareRow): boolean => rows.some((row) => row.given && row.part === part);
  const allGiven = rows.some(({ given }) => given) && rows.every(isPartGiven);
  const isOpen = quantity === 1 ? open && !allGiven : countLeft(quantity, givers) > 0;
  return {
    status: own?.status ?? (rows.every(({ status }) => status === "purchased") ? "purchased" : "claimed"),
    anonymous: shown.anonymous,
    mine: own !== undefined,
    claimer: nameOn(shown),
    open: isOpen,
    note,
    givers,
    given: (own ? own.given : allGiven && !isOpen) || undefined,
    oldSince: rows.find((row) => row.oldSince && !isPartGiven(row))?.oldSince ?? undefined,
  };
}

const selectClaim = statement({ viewer: "uuid", itemId: "uuid" }, ({ viewer, itemId }) =>
  qb
    .select({
      open: claims.open,
      note: claims.note,
      quantity: items.quantity,
      keptTitle: shares.keptTitle,
      ...occasionFields(shares),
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
  const own = rows.filter(({ giverId }) => giverId === viewer);
  const claim = keptTitle === null ? claimOf(viewer, rows, quantity, details) : claimOf(viewer, own, 1);
  return { ...claim, occasion: occasionOf(details) ?? undefined };
}

type JointRow = ShareRow & ClaimDetails & { quantity: number | null };

/** Every share of the viewer's ungiven claims that are open, have a note or other givers, or are on a wish for several. */
export function jointRows(viewer: Id): SQL<JointRow[]> {
  const own = alias(shares, "own_share");
  const other = alias(shares, "other_share");
  const hasOthers = exists(
    qb
      .select({})
      .from(other)
      .where(allOf(eq(other.itemId, own.itemId), ne(other.giverId, viewer))),
  );
  const isJoint = anyOf(
    claims.open,
    isNotNull(claims.note),
    sql`${items.quantity} is distinct from 1`,
    hasOthers,
  );
  return packedRows(
    qb
      .select({ ...SHARE_COLUMNS, open: claims.open, note: claims.note, quantity: items.quantity })
      .from(own)
      .innerJoin(claims, eq(claims.itemId, own.itemId))
      .innerJoin(items, eq(items.id, own.itemId))
      .innerJoin(shares, eq(shares.itemId, when(isJoint, own.itemId)))
      .leftJoin(namedGiver, isNamedFor(viewer))
      .where(allOf(eq(own.giverId, viewer), not(own.given), isNull(own.keptTitle)))
      .orderBy(shares.seq),
  );
}

/** Those rows as claims, by their item's id. */
export const jointClaimsOf = (viewer: string, rows: JointRow[]): Map<string, Claim> =>
  new Map(
    [...byItem(rows)].map(([itemId, all]) => [
      itemId,
      claimOf(viewer, all, onlyRow(all).quantity, onlyRow(all)),
    ]),
  );
