import type { Person } from "./people";

export interface Wish extends Required<WishText> {
  id: string;
  /** A path on the server; it needs the session. See `thumbnailOf`. */
  photoUrl: string | null;
  /** From 0, among what the viewer can see. */
  position: number;
  createdAt: string;
  updatedAt: string;
}

export const thumbnailOf = (photoUrl: string): string => `${photoUrl}&size=thumb`;

export const CLAIM_STATUSES = ["claimed", "purchased"] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export interface Claim {
  status: ClaimStatus;
  anonymous: boolean;
  mine: boolean;
  claimer: { id: string; name: string } | null;
}

export interface OwnWish extends Wish {
  /** Null: shown in all groups. Empty: private. */
  groupIds: string[] | null;
}

/** What an owner gets. It has no place for a claim or an idea. */
export interface OwnerList {
  owner: Person;
  items: OwnWish[];
}

export interface GiverWish extends Wish {
  claim: Claim | null;
  /** Only for a parent of the list's owner. */
  groupIds?: string[] | null;
}

export interface Idea extends Wish {
  claim: Claim | null;
  canEdit: boolean;
}

export interface GiverList {
  owner: Person;
  items: GiverWish[];
  ideas: Idea[];
}

export type WishList = OwnerList | GiverList;

export const isGiverList = (list: WishList): list is GiverList => "ideas" in list;

export interface ReceivedReply {
  items: Wish[];
}

/** What people type about a wish or idea. A field added here fails to compile wherever it must be handled. */
export interface WishText {
  title: string;
  url?: string | null;
  note?: string | null;
  priceText?: string | null;
}

export interface WishInput extends WishText {
  groupIds?: string[] | null;
}

export interface IdeaInput extends WishText {
  claim?: { anonymous: boolean; status: ClaimStatus };
}

export interface ClaimChanges {
  status?: ClaimStatus;
  anonymous?: boolean;
  /** Clears `changed` on the row in My claims. */
  changeSeen?: true;
}

/** A row of My claims. */
export interface MyClaim {
  item: Wish;
  recipient: Person;
  status: ClaimStatus;
  anonymous: boolean;
  /** Purchased and received, or an idea marked as given. */
  given: boolean;
  /** Received from elsewhere before it was purchased. */
  noLongerNeeded: boolean;
  /** Edited by someone else since it was claimed. */
  changed: boolean;
  isIdea: boolean;
  /** False for a purchase whose wish is now hidden: only the title and the name remain, as they were. */
  inSight: boolean;
}

export interface ClaimsReply {
  claims: MyClaim[];
}
