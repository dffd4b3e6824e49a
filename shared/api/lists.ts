import type { GiftChanges, GiftFacts, Occasion } from "./occasions";
import type { Person } from "./people";

export interface Price {
  amount: number;
  /** An ISO 4217 code, or a sign that several currencies share, such as "kr". Null when none was written. */
  currency: string | null;
}

export interface Wish extends Required<WishText> {
  id: string;
  /** Read from `priceText`, where that is unambiguous. */
  price: Price | null;
  /** How many are wished for. Null: any number. */
  quantity: number | null;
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

export interface ClaimGiver {
  mine: boolean;
  /** How many they take. 0: they give together with the giver before them. */
  count: number;
  giver: { id: string; name: string } | null;
}

export interface Claim {
  /** Of the viewer's own part. For anyone else it is purchased once every part is. */
  status: ClaimStatus;
  /** This and `claimer` describe the viewer if they are a giver, and otherwise the first giver. */
  anonymous: boolean;
  /** The viewer is one of its givers. */
  mine: boolean;
  claimer: ClaimGiver["giver"];
  /** Others may join: its givers opened it, or the wish is for several and some are left. */
  open: boolean;
  note: string | null;
  givers: ClaimGiver[];
  /** The viewer's share is given; for anyone else, every part is and none is left. A reply leaves out false. */
  given?: boolean;
  /** `YYYY-MM`, on a claim that has long gone unpurchased. */
  oldSince?: string;
  /** Only in the reply to a giver's own write, and only if they have one. */
  occasion?: Occasion;
}

/** Which groups see a wish, as its owner or a parent knows it. */
export interface Audience {
  /** The chosen groups that the viewer is in. Null: all that see all wishes. Empty, and with no other groups: private. */
  groupIds: string[] | null;
  /** With null `groupIds`: the groups that see only picked wishes, and that it is picked for. Left out if empty. */
  alsoGroupIds?: string[];
  /** On a child's wish: it also shows in a group that only another parent is in. A reply leaves out false. */
  inOtherGroups?: boolean;
}

export interface AudienceChange extends Audience {
  itemIds: string[];
}

export interface OwnWish extends Wish, Audience {}

/** What an owner gets. It has no place for a claim or an idea. */
export interface OwnerList {
  owner: Person;
  /** Sizes and tastes. */
  about: string | null;
  items: OwnWish[];
  /** Set on the list of a child who has the viewer's first name. It has no items until they answer "Is this you?". */
  namesake?: "unanswered" | "yes";
}

/** Only a parent of the list's owner gets the audience. */
export interface GiverWish extends Wish, Partial<Audience> {
  claim: Claim | null;
}

export interface Idea extends Wish {
  claim: Claim | null;
  canEdit: boolean;
}

export interface GiverList {
  owner: Person;
  about: string | null;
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

export interface WishInput extends WishText, Partial<Audience> {
  quantity?: number | null;
}

export interface IdeaInput extends WishText {
  claim?: { anonymous: boolean; status: ClaimStatus };
}

export interface ShareInput extends GiftChanges {
  anonymous: boolean;
  /** On a wish for several. */
  count?: number;
  /** The device's date, from which a new share's likely occasion is found. */
  today?: string;
}

export interface ClaimInput extends ShareInput {
  open?: boolean;
  note?: string | null;
}

export interface ClaimChanges extends Partial<ClaimInput> {
  status?: ClaimStatus;
  /** Clears `changed` on the row in My claims. */
  changeSeen?: true;
}

/** A row of My claims. */
export interface MyClaim extends GiftFacts {
  item: Wish;
  recipient: Person;
  status: ClaimStatus;
  anonymous: boolean;
  /** Marked so, or purchased and received. */
  given: boolean;
  /** The wish has left its list. */
  received: boolean;
  /** Received from elsewhere before it was purchased. */
  noLongerNeeded: boolean;
  /** Edited by someone else since it was claimed. */
  changed: boolean;
  isIdea: boolean;
  /** False for a purchase whose wish is now hidden: only the title and the name remain, as they were. */
  inSight: boolean;
  /** The title that it had when it was purchased or given. Null before that. */
  purchasedAs: string | null;
  /** As on the list, while there is more to it than one giver and one gift: other givers, a note, or several. */
  claim: Claim | null;
}

/** A purchase whose claim is gone. It stays until its giver removes it. */
export interface GiftRecord extends GiftFacts {
  id: string;
  /** As it was when bought. */
  title: string;
  /** Both are null once that person is deleted. */
  recipientId: string | null;
  recipientName: string | null;
  given: boolean;
}

export interface ClaimsReply {
  claims: MyClaim[];
  /** Oldest first. */
  records: GiftRecord[];
  /** Whether the viewer has given anything, in this reply or not. */
  hasGiven: boolean;
}
