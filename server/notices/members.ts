/** What members are told about their own place in a group or a family. No switch or mute holds these back. */
import { CHANGES, type GroupNoticeKind } from "@shared/api";
import { eq } from "drizzle-orm";
import type { Change } from "../db/change";
import { groups, people } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";
import { sendNotices } from "./index";

const nameOf = async (db: Db, table: typeof groups | typeof people, id: string): Promise<string> =>
  onlyRow(await db.select({ name: table.name }).from(table).where(eq(table.id, id))).name;

/** Call it while the group still exists. The notice never says who did it. */
export async function tellMembers(
  change: Change,
  kind: Exclude<GroupNoticeKind, "group_renamed">,
  groupId: string,
  userIds: string[],
): Promise<void> {
  const groupName = await nameOf(change.db, groups, groupId);
  const drafts = userIds.map((userId) => ({ userId, groupName }));
  change.signal(await sendNotices(change, kind, drafts), CHANGES.notices);
}

/** Call it before the new name is saved. */
export async function tellOfRenaming(
  change: Change,
  groupId: string,
  newName: string,
  userIds: string[],
): Promise<void> {
  const groupName = await nameOf(change.db, groups, groupId);
  if (groupName === newName) return;
  const drafts = userIds.map((userId) => ({ userId, groupName, newName }));
  change.signal(await sendNotices(change, "group_renamed", drafts), CHANGES.notices);
}

export async function tellNewParent(change: Change, childId: string, userId: string): Promise<void> {
  const draft = { userId, listOwnerId: childId, recipientName: await nameOf(change.db, people, childId) };
  change.signal(await sendNotices(change, "made_parent", [draft]), CHANGES.notices);
}
