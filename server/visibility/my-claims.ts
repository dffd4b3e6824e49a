import type { ClaimsReply, ClaimStatus, MyClaim } from "@shared/api";
import { sql } from "drizzle-orm";
import { isTrue, preparedPacks } from "../db/packed";
import { onlyRow, type Db } from "../db/statement";
import { positionFor } from "./counts";
import { byName, PERSON_COLUMNS, personOf, WISH_COLUMNS, wishOf } from "./shapes";

const selectMyClaims = preparedPacks({ viewer: "uuid" }, ({ viewer }) => ({
  packs: {
    claims: {
      columns: {
        ...WISH_COLUMNS,
        ...PERSON_COLUMNS,
        position: positionFor(viewer, sql`item`),
        since: sql`person.created_at`,
        isIdea: sql`item.is_idea`,
        received: sql`item.received_at is not null`,
        status: sql`claim.status`,
        anonymous: sql`claim.anonymous`,
        changed: sql`claim.changed`,
        seq: sql`claim.seq`,
        keptTitle: sql`claim.kept_title`,
        keptRecipient: sql`claim.kept_recipient`,
        keptSince: sql`case when claim.kept_title is not null then claim.created_at end`,
      },
      from: sql`claims claim join items item on item.id = claim.item_id join people person on person.id = claim.owner_id
        where claim.claimer_id = ${viewer}`,
    },
  },
}));

type ClaimFields = Awaited<ReturnType<typeof selectMyClaims>>[number]["claims"][number];

/** A claim without kept words is in sight: every loss of sight releases it or keeps them (see release.ts). */
function asLastSeen(fields: ClaimFields): ClaimFields {
  if (!fields.keptTitle) return fields;
  const withheld = {
    url: "",
    note: "",
    priceText: "",
    photoVersion: "",
    avatarUrl: "",
    editedAt: "",
    position: "0",
  };
  return {
    ...fields,
    ...withheld,
    title: fields.keptTitle,
    name: fields.keptRecipient,
    createdAt: fields.keptSince,
  };
}

function myClaimOf(fields: ClaimFields): MyClaim {
  const received = isTrue(fields.received);
  const given = received && (isTrue(fields.isIdea) || fields.status === "purchased");
  return {
    item: wishOf(fields, Number(fields.position)),
    recipient: personOf(fields),
    status: fields.status as ClaimStatus,
    anonymous: isTrue(fields.anonymous),
    given,
    noLongerNeeded: received && !given,
    changed: isTrue(fields.changed),
    isIdea: isTrue(fields.isIdea),
    inSight: !fields.keptTitle,
  };
}

/** By recipient, and then in the order of claiming. */
export async function readMyClaims(db: Db, viewer: string): Promise<ClaimsReply> {
  const { claims } = onlyRow(await selectMyClaims(db, { viewer }));
  return {
    claims: claims
      .map(asLastSeen)
      .sort((a, b) => byName(a, b) || Number(a.seq) - Number(b.seq))
      .map(myClaimOf),
  };
}
