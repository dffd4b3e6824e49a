/** The viewer's gifts that are not history. Indexes skip the rest, however many years of it there are. */
import type { PlannedGift } from "@shared/coverage";
import { eq, gte, type SQL } from "drizzle-orm";
import { allOf, anyOf, isoTime, type RowOf } from "../db/expressions";
import { packedRows } from "../db/packed";
import { currentUntil, purchases, shares } from "../db/schema/claims";
import { qb } from "../db/statement";
import { isRecordOf } from "./purchases";
import { sharedGroups } from "./rules";

/** Not given, or given for an occasion on or after `from`. */
export const isCurrent = (gifts: typeof shares | typeof purchases, from: SQL): SQL =>
  gte(currentUntil(gifts), from);

interface PlannedRow extends Pick<PlannedGift, "occasionDate" | "since"> {
  id: string | null;
  groupIds: string[];
}

type PlannedColumns = Record<"claimed" | "recorded", SQL<PlannedRow[]>>;

/** For a statement to select, and `plannedGiftsOf` to read. */
export function plannedColumns(viewer: SQL, today: SQL): PlannedColumns {
  const claimed = qb
    .select({
      id: shares.ownerId,
      groupIds: sharedGroups(viewer, shares.ownerId),
      occasionDate: shares.occasionDate,
      since: isoTime(shares.createdAt),
    })
    .from(shares)
    .where(allOf(eq(shares.giverId, viewer), isCurrent(shares, today), anyOf(shares.isOnList, shares.given)));
  const recorded = qb
    .select({
      id: purchases.recipientId,
      groupIds: sharedGroups(viewer, purchases.recipientId),
      occasionDate: purchases.occasionDate,
      since: isoTime(purchases.createdAt),
    })
    .from(purchases)
    .where(allOf(isRecordOf(viewer), isCurrent(purchases, today)));
  return { claimed: packedRows(claimed), recorded: packedRows(recorded) };
}

export function plannedGiftsOf({ claimed, recorded }: RowOf<PlannedColumns>): PlannedGift[] {
  return [...claimed, ...recorded].flatMap(({ id, groupIds, occasionDate, since }) =>
    id && groupIds ? { recipient: { id, groupIds }, occasionDate, since } : [],
  );
}
