import type { UpcomingEvent } from "./events";
import type { GroupCoverage } from "./occasions";
import type { Summary } from "./people";

export const ROLES = ["admin", "member"] as const;
export type Role = (typeof ROLES)[number];

export interface GroupMember extends Summary {
  role: Role;
  /** Tells two members of one name apart. */
  joinedAt: string;
  children: Summary[];
}

export const SHOWN_WISHES = ["all", "picked"] as const;
export type ShownWishes = (typeof SHOWN_WISHES)[number];

/** What the viewer has chosen for one of their groups. Nobody else is shown it. */
export interface MembershipChoices {
  /** Whether the group sees all of their wishes that are not limited, or only those picked for it. */
  shows: ShownWishes;
  /** The people in it whom they give to. Null: everyone. */
  giveToIds: string[] | null;
}

export interface MembershipChanges extends Partial<MembershipChoices> {
  /** Their wishes to pick for this group, and to take back from it. */
  pickIds?: string[];
  unpickIds?: string[];
}

export interface Group extends MembershipChoices {
  id: string;
  name: string;
  description: string | null;
  role: Role;
  /** Null unless the viewer is an admin. */
  inviteCode: string | null;
  /** The web address that joins with the code; null unless the viewer is an admin. */
  inviteUrl: string | null;
  members: GroupMember[];
}

export interface GroupOverview extends MembershipChoices {
  id: string;
  name: string;
  role: Role;
  memberCount: number;
  nextEvent: UpcomingEvent | null;
  /** Of the people in it whom the viewer gives to, children included, how many have a gift for the next occasion. */
  coverage: GroupCoverage;
}

export interface GroupsReply {
  groups: GroupOverview[];
}

/** What someone brings into a group that they create or join. */
export interface GroupEntry {
  /** Left out: all. */
  shows?: ShownWishes;
  /** Left out: all of the caller's children, or none if the group sees only picked wishes. */
  childIds?: string[];
}

export interface GroupChanges {
  name?: string;
  description?: string | null;
}

export interface NewGroup extends GroupEntry, GroupChanges {
  name: string;
}

export interface JoinRequest extends GroupEntry {
  code: string;
}

export interface Invitation {
  inviteCode: string;
  inviteUrl: string;
}

/** All that a code tells someone who has not joined. */
export interface InvitationPreview {
  groupName: string;
}

export interface GiftAtStake {
  /** The item's. */
  id: string;
  title: string;
  recipientName: string;
}

/** What a leave or a removal would cost the person who asks. It never holds anyone else's claims. */
export interface Losses {
  /** These are released. */
  claims: GiftAtStake[];
  /** These go out of view but stay claimed, unless a leaver chooses to release them. */
  purchases: GiftAtStake[];
  /** Their own wishes that nobody would see any more. */
  wishes: { id: string; title: string; becomesPrivate: boolean }[];
}
