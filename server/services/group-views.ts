import type { Group, GroupMember, GroupsReply, Invitation, Summary, UpcomingOccasion } from "@shared/api";
import { invitePath } from "@shared/input/invite";
import { upcomingOccasions } from "@shared/occurrences";
import type { Caller } from "../backend";
import type { Db } from "../db/statement";
import { found } from "../lib/refusal";
import { readGroupTallies, readRoster, type RosterEntry } from "../sight";
import { readOccasions } from "./occasions";

export const invitationOf = (publicUrl: string, inviteCode: string): Invitation => ({
  inviteCode,
  inviteUrl: publicUrl + invitePath(inviteCode),
});

export async function listGroups({ db, userId }: Caller, today: string): Promise<GroupsReply> {
  const [tallies, occasions] = await Promise.all([readGroupTallies(db, userId), readOccasions(db, userId)]);
  const nextByGroup = new Map<string, UpcomingOccasion>(
    upcomingOccasions(occasions, today)
      .reverse()
      .map((occasion) => [occasion.groupId, occasion]),
  );
  return {
    groups: tallies.map(({ id, name, role, memberCount, covered, total }) => ({
      id,
      name,
      role,
      memberCount,
      nextEvent: nextByGroup.get(id) ?? null,
      coverage: { covered, total },
    })),
  };
}

function summaryOf({
  id,
  type,
  name,
  avatarUrl,
  itemCount,
  availableCount,
  myClaimCount,
}: RosterEntry): Summary {
  return { id, type, name, avatarUrl, itemCount, availableCount, myClaimCount };
}

/** Members in the order of joining, each with those of their children who are in the group. */
function nestChildren(entries: RosterEntry[]): GroupMember[] {
  entries.sort((a, b) => a.seq - b.seq);
  const members = new Map<string, GroupMember>();
  for (const entry of entries) {
    const { role, joinedAt } = entry;
    if (role !== "child")
      members.set(entry.id, Object.assign(summaryOf(entry), { role, joinedAt, children: [] }));
  }
  for (const entry of entries) {
    for (const parentId of entry.parentIds ?? []) members.get(parentId)?.children.push(summaryOf(entry));
  }
  return [...members.values()];
}

export async function readGroup({ userId, publicUrl }: Caller, db: Db, groupId: string): Promise<Group> {
  const { name, inviteCode, own, others } = found(await readRoster(db, userId, groupId));
  return {
    id: groupId,
    name,
    role: own.role,
    ...(own.role === "admin" ? invitationOf(publicUrl, inviteCode) : { inviteCode: null, inviteUrl: null }),
    members: nestChildren([own, ...others]),
  };
}
