import type { Group, GroupsReply, Invitation, UpcomingEvent } from "@shared/api";
import { groupCoverage } from "@shared/coverage";
import { invitePath } from "@shared/input/invite";
import { upcomingEvents } from "@shared/occurrences";
import type { Caller } from "../backend";
import type { Db } from "../db/statement";
import { readGroupTallies, readRoster } from "../visibility";
import { readEvents } from "./events";

export const invitationOf = (publicUrl: string, inviteCode: string): Invitation => ({
  inviteCode,
  inviteUrl: publicUrl + invitePath(inviteCode),
});

export async function listGroups({ db, userId }: Caller, today: string): Promise<GroupsReply> {
  const [{ tallies, gifts }, events] = await Promise.all([
    readGroupTallies(db, userId, today),
    readEvents(db, userId),
  ]);
  const nextByGroup = new Map<string, UpcomingEvent>(
    upcomingEvents(events, today)
      .reverse()
      .map((event) => [event.groupId, event]),
  );
  return {
    groups: tallies.map(({ id, name, role, shows, giveToIds, memberCount, total }) => ({
      id,
      name,
      role,
      shows,
      giveToIds,
      memberCount,
      nextEvent: nextByGroup.get(id) ?? null,
      coverage: groupCoverage(userId, { id, giveToIds, total }, gifts, events, today),
    })),
  };
}

export async function readGroup({ userId, publicUrl }: Caller, db: Db, id: string): Promise<Group> {
  const { name, description, role, shows, giveToIds, inviteCode, members } = await readRoster(db, userId, id);
  const invitation =
    role === "admin" ? invitationOf(publicUrl, inviteCode) : { inviteCode: null, inviteUrl: null };
  return { id, name, description, role, shows, giveToIds, ...invitation, members };
}
