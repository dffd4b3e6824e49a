/** Anyone who has a wish list: an account, or a child's profile. */
export interface Person {
  id: string;
  type: "user" | "child";
  name: string;
  /** A path on the server; it needs the session. */
  avatarUrl: string | null;
}

/** A person as the viewer sees them. The last two counts are never on the viewer's own row. */
export interface Summary extends Person {
  itemCount: number;
  availableCount?: number;
  /** The viewer's gifts for this person that are not given yet, ideas included. */
  myClaimCount?: number;
}

export interface Recipient extends Summary {
  /** The groups that the viewer shares with this person. */
  groupIds: string[];
}

export interface PeopleReply {
  people: Recipient[];
}

export interface Birthday {
  /** In `NO_YEAR` if it was entered without a year. */
  birthday: string | null;
  /** Whether its day and month are an event in all of that person's groups. */
  shareBirthday: boolean;
}

export interface Child extends Birthday {
  id: string;
  name: string;
  /** Longest-standing first. Only the first may remove another. */
  parentIds: string[];
  /** The same parents in the same order, with names. */
  parents: Person[];
  /** Only those of the child's groups that the viewer is in. */
  groupIds: string[];
  /** Accounts that say they are this child, and wait for the list. */
  askedForBy: Person[];
  /** Some link for this child is neither used nor expired. */
  hasOpenLinks: boolean;
}

export interface ChildrenReply {
  children: Child[];
}

export interface ChildInput extends Partial<Birthday> {
  name: string;
  /** Left out on creation: the groups that see all of the parent's wishes. */
  groupIds?: string[];
}
