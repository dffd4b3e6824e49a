import type { Claim, ClaimsQuery, ClaimsReply, GiftRecord, MyClaim } from "@shared/api";
import { costOf } from "@shared/prices";
import { and, eq, exists, isNotNull, sql, type Column, type SQL } from "drizzle-orm";
import { allOf, anyOf, holds, isoTime, NO_TABLE } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { purchases, shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { jointClaimsOf, jointRows } from "./claim-shape";
import { positionFor } from "./counts";
import { occasionFields, occasionOf } from "./occasions";
import { isCurrent } from "./planned-gifts";
import { isGiven, isRecordOf } from "./purchases";
import { byName, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

type Narrowing = (gifts: typeof shares | typeof purchases, recipient: Column) => SQL | undefined;

function myClaimsQuery(viewer: SQL, only: Narrowing) {
  const rows = qb
    .select({
      ...WISH_COLUMNS,
      ...PERSON_COLUMNS,
      position: positionFor(viewer, items),
      since: isoTime(people.createdAt),
      isIdea: items.isIdea,
      received: holds(isNotNull(items.receivedAt)),
      given: holds(isGiven),
      purchasedAs: purchases.title,
      status: shares.status,
      anonymous: shares.anonymous,
      changed: shares.changed,
      seq: shares.seq,
      keptTitle: shares.keptTitle,
      keptRecipient: shares.keptRecipient,
      claimedAt: isoTime(shares.createdAt),
      ...occasionFields(shares),
      paid: shares.paid,
      count: shares.count,
      priceWhenPurchased: purchases.priceText,
    })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .innerJoin(people, eq(people.id, shares.ownerId))
    .leftJoin(purchases, eq(purchases.shareId, shares.id))
    .where(and(eq(shares.giverId, viewer), only(shares, shares.ownerId)));
  const { id, title, recipientId, recipientName, given, paid, priceText, count } = purchases;
  const records = qb
    .select({
      ...{ id, title, recipientId, recipientName, given, paid, priceText, count },
      ...occasionFields(purchases),
      since: isoTime(purchases.createdAt),
    })
    .from(purchases)
    .where(and(isRecordOf(viewer), only(purchases, recipientId)))
    .orderBy(purchases.seq);
  // Every given gift has a row in `purchases`.
  const everGiven = qb
    .select({})
    .from(purchases)
    .where(allOf(eq(purchases.giverId, viewer), eq(given, true)));
  return qb
    .select({
      rows: packedRows(rows),
      records: packedRows(records),
      joint: jointRows(viewer),
      hasGiven: holds(exists(everGiven)),
    })
    .from(NO_TABLE);
}

const selectAll = statement({ viewer: "uuid" }, ({ viewer }) => myClaimsQuery(viewer, () => undefined));

const selectCurrent = statement({ viewer: "uuid", from: shares.occasionDate }, ({ viewer, from }) =>
  myClaimsQuery(viewer, (gifts) => isCurrent(gifts, from)),
);

const selectGiven = statement({ viewer: "uuid", recipientId: "uuid?" }, ({ viewer, recipientId }) =>
  myClaimsQuery(viewer, (gifts, recipient) =>
    allOf(gifts.given, anyOf(sql`${recipientId} is null`, eq(recipient, recipientId))),
  ),
);

type Selected = Awaited<ReturnType<typeof selectAll>>[number];
type ClaimRow = Selected["rows"][number];

/**
 * A purchase whose wish the claimer can no longer see, or null while they can (see release.ts). Only what is
 * named here is shown, so a new field of a wish or a person fails to compile until it is given a value.
 */
function asLastSeen({
  id,
  personId,
  type,
  keptTitle,
  keptRecipient,
  claimedAt,
}: ClaimRow): Pick<MyClaim, "item" | "recipient"> | null {
  if (keptTitle === null || keptRecipient === null) return null;
  return {
    item: {
      id,
      title: keptTitle,
      url: null,
      note: null,
      priceText: null,
      price: null,
      quantity: 1,
      photoUrl: null,
      position: 0,
      createdAt: claimedAt,
      updatedAt: claimedAt,
    },
    recipient: { id: personId, type, name: keptRecipient, avatarUrl: null },
  };
}

function myClaimOf(row: ClaimRow, claim: Claim | null): MyClaim {
  const { status, anonymous, received, given, changed, isIdea, purchasedAs } = row;
  const lastSeen = asLastSeen(row);
  const priceText = row.priceWhenPurchased ?? (lastSeen ? null : row.priceText);
  return {
    item: lastSeen?.item ?? wishOf(row, row.position),
    recipient: lastSeen?.recipient ?? personOf(row),
    status,
    anonymous,
    given,
    received,
    noLongerNeeded: received && !given,
    changed: changed && !given,
    isIdea,
    inSight: !lastSeen,
    purchasedAs,
    claim,
    occasion: occasionOf(row),
    paid: row.paid,
    cost: costOf(row.paid, priceText, row.count),
    since: row.claimedAt,
  };
}

function recordOf(row: Selected["records"][number]): GiftRecord {
  const { id, title, recipientId, recipientName, given, paid, since } = row;
  const cost = costOf(paid, row.priceText, row.count);
  return { id, title, recipientId, recipientName, given, occasion: occasionOf(row), paid, cost, since };
}

function selectFor(db: Db, viewer: string, { from, given, recipientId }: ClaimsQuery): Promise<Selected[]> {
  if (given) return selectGiven(db, { viewer, recipientId: recipientId ?? null });
  return from ? selectCurrent(db, { viewer, from }) : selectAll(db, { viewer });
}

/** By recipient, and then in the order of claiming. */
export async function readMyClaims(db: Db, viewer: string, query: ClaimsQuery): Promise<ClaimsReply> {
  const { rows, records, joint, hasGiven } = onlyRow(await selectFor(db, viewer, query));
  const jointClaims = jointClaimsOf(viewer, joint);
  // Sorting by a hidden recipient's present name would tell of a change of name.
  for (const row of rows) row.name = row.keptRecipient ?? row.name;
  return {
    claims: rows
      .sort((a, b) => byName(a, b) || a.seq - b.seq)
      .map((row) => myClaimOf(row, jointClaims.get(row.id) ?? null)),
    records: records.map(recordOf),
    hasGiven,
  };
}
