/** The only place that creates notices. Callers say what happened and to whom; who is spared is decided here. */
import { ACTIVITY_KINDS, isAboutClaim, type NoticeKind, type NoticeMailKind } from "@shared/api";
import { not } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf, bulkInsert, isAmong } from "../db/expressions";
import { accounts, notices } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { NOTICE_WORDING, type NoticeFacts } from "./wording";

/** The columns that a caller may fill. */
const DETAILS = [
  "userId",
  "listOwnerId",
  "itemId",
  "wishesFrom",
  "wishesUntil",
  "itemTitle",
  "recipientName",
  "changes",
  "senderId",
] as const;

type NoticeDetails = Pick<typeof notices.$inferInsert, (typeof DETAILS)[number]>;

export type NoticeDraft<Kind extends NoticeKind> = NoticeDetails & NoticeFacts[Kind];

const insertNotices = bulkInsert(notices, ["kind", "message", "read", "awaitedMail", ...DETAILS]);

const isActivity = (kind: NoticeKind): boolean => ACTIVITY_KINDS.some((activity) => activity === kind);

function mailFor(kind: NoticeKind): NoticeMailKind | null {
  if (isAboutClaim({ kind })) return "claims";
  if (isActivity(kind)) return "digest";
  return kind === "nudged" ? "nudges" : null;
}

const selectOptedOut = statement({ userIds: "uuid[]" }, ({ userIds }) =>
  qb
    .select({ id: accounts.id })
    .from(accounts)
    .where(allOf(isAmong(accounts.id, userIds), not(accounts.notifyActivity))),
);

async function optedOutOf(db: Db, kind: NoticeKind, userIds: string[]): Promise<string[]> {
  if (!isActivity(kind)) return [];
  return (await selectOptedOut(db, { userIds })).map(({ id }) => id);
}

/** No claim goes without a notice, even by its claimer's own doing. */
const SENT_TO_ACTOR: NoticeKind[] = ["claim_released", "claimed_item_removed", "claim_giver_left"];

/**
 * Stores the notices in the order given, and gives the users who got one. The actor is spared most kinds.
 * The insert runs even with no drafts, so that an owner's edit takes as long with a claim as without.
 */
export async function sendNotices<Kind extends NoticeKind>(
  { db, actorId }: Change,
  kind: Kind,
  drafts: NoticeDraft<Kind>[],
): Promise<string[]> {
  const spared = new Set([
    ...(SENT_TO_ACTOR.includes(kind) ? [] : [actorId]),
    ...(await optedOutOf(
      db,
      kind,
      drafts.map(({ userId }) => userId),
    )),
  ]);
  const sent = drafts.filter(({ userId }) => !spared.has(userId));
  const toRow = (details: NoticeDetails, message: string) => ({
    ...details,
    kind,
    message,
    awaitedMail: mailFor(kind),
    // Someone who has just deleted a gift needs no bell for it.
    read: kind === "claimed_item_removed" && details.userId === actorId,
  });
  await insertNotices(
    db,
    sent.map((draft) => toRow(draft, NOTICE_WORDING[kind](draft))),
  );
  return sent.map(({ userId }) => userId);
}
