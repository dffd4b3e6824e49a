import type { Claim, ClaimsReply, MyClaim } from "@shared/api";
import { eq, isNotNull } from "drizzle-orm";
import { holds, isoTime, NO_TABLE, when } from "../db/expressions";
import { packedRows } from "../db/packed";
import { items, people } from "../db/schema";
import { purchases, shares } from "../db/schema/claims";
import { onlyRow, qb, statement, type Db } from "../db/statement";
import { jointClaimsOf, jointRows } from "./claim-shape";
import { positionFor } from "./counts";
import { isGiven, isRecordOf } from "./purchases";
import { byName, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

const selectMyClaims = statement({ viewer: "uuid" }, ({ viewer }) => {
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
      keptSince: when(isNotNull(shares.keptTitle), isoTime(shares.createdAt)),
    })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .innerJoin(people, eq(people.id, shares.ownerId))
    .leftJoin(purchases, eq(purchases.shareId, shares.id))
    .where(eq(shares.giverId, viewer));
  const { id, title, recipientId, recipientName, given } = purchases;
  const records = qb
    .select({ id, title, recipientId, recipientName, given })
    .from(purchases)
    .where(isRecordOf(viewer))
    .orderBy(purchases.seq);
  return qb
    .select({ rows: packedRows(rows), records: packedRows(records), joint: jointRows(viewer) })
    .from(NO_TABLE);
});

type ClaimRow = Awaited<ReturnType<typeof selectMyClaims>>[number]["rows"][number];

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
  keptSince,
}: ClaimRow): Pick<MyClaim, "item" | "recipient"> | null {
  if (keptTitle === null || keptRecipient === null || keptSince === null) return null;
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
      createdAt: keptSince,
      updatedAt: keptSince,
    },
    recipient: { id: personId, type, name: keptRecipient, avatarUrl: null },
  };
}

function myClaimOf(row: ClaimRow, claim: Claim | null): MyClaim {
  const { status, anonymous, received, given, changed, isIdea, purchasedAs } = row;
  const lastSeen = asLastSeen(row);
  return {
    item: lastSeen?.item ?? wishOf(row, row.position),
    recipient: lastSeen?.recipient ?? personOf(row),
    status,
    anonymous,
    given,
    noLongerNeeded: received && !given,
    changed: changed && !given,
    isIdea,
    inSight: !lastSeen,
    purchasedAs,
    claim,
  };
}

/** By recipient, and then in the order of claiming. */
export async function readMyClaims(db: Db, viewer: string): Promise<ClaimsReply> {
  const { rows, records, joint } = onlyRow(await selectMyClaims(db, { viewer }));
  const jointClaims = jointClaimsOf(viewer, joint);
  // Sorting by a hidden recipient's present name would tell of a change of name.
  for (const row of rows) row.name = row.keptRecipient ?? row.name;
  return {
    claims: rows
      .sort((a, b) => byName(a, b) || a.seq - b.seq)
      .map((row) => myClaimOf(row, jointClaims.get(row.id) ?? null)),
    records,
  };
}
