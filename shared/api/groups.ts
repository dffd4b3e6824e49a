import type { UpcomingEvent } from "./events";
import type { Summary } from "./people";

export const ROLES = ["admin", "member"] as const;
export type Role = (typeof ROLES)[number];

export interface GroupMember extends Summary {
  role: Role;
  /** Tells two members of one name apart. */
  joinedAt: string;
  children: Summary[];
}

export interface Group {
  id: string;
  name: string;
  role: Role;
  /** Null unless the viewer is an admin. */
  inviteCode: string | null;
  /** The web address that joins with the code; null unless the viewer is an admin. */
  inviteUrl: string | null;
  members: GroupMember[];
}

export interface GroupOverview {
  id: string;
  name: string;
  role: Role;
  memberCount: number;
  nextEvent: UpcomingEvent | null;
  /** Of the group's other people, children included, how many the viewer has a gift for. */
  coverage: { covered: number; total: number };
}

export interface GroupsReply {
  groups: GroupOverview[];
}

export interface NewGroup {
  name: string;
  /** Left out: all of the caller's children. */
  childIds?: string[];
}

export interface JoinRequest {
  code: string;
  /** Left out: all of the caller's children. */
  childIds?: string[];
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
