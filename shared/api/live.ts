/**
 * What to fetch again. `groups` is the overview and every group; `lists` is every list, and
 * `list:<ownerId>` one list with its received wishes.
 */
export type ChangeKey =
  | "me"
  | "groups"
  | "people"
  | "children"
  | "claims"
  | "events"
  | "activity"
  | "notices"
  | "lists"
  | `list:${string}`;

export const listKey = (ownerId: string): ChangeKey => `list:${ownerId}`;

const claim = (ownerId: string): ChangeKey[] => [listKey(ownerId), "groups", "people"];
const wish = (ownerId: string): ChangeKey[] => [...claim(ownerId), "activity", "notices"];

/**
 * What each kind of write makes stale. The app fetches these after its own writes, and the server signals
 * them to everyone who can see the change. An `own…` entry is for the person who made it.
 * No entry may depend on whether something is claimed: a list's owner gets these keys too.
 */
export const CHANGES = {
  /** Settings, the password or the address. */
  me: ["me"],
  /** A name or an avatar. */
  person: (personId) => [listKey(personId), "activity", "claims", "events", "groups", "people"],
  /** One's name also shows on one's claims, on any list, and beside one's children. */
  ownPerson: ["activity", "children", "claims", "events", "groups", "lists", "people"],
  /** A child's birthday or parents. */
  children: ["children"],
  /** Who is in a group, or who is whose parent. That decides nearly all that a person sees. */
  membership: ["activity", "children", "claims", "events", "groups", "lists", "notices", "people"],
  /** A group's name, or a role in it. Events show the name, and admins may edit them. */
  group: ["events", "groups"],
  inviteCode: ["groups"],
  /** Whom one gives to, which only oneself is shown. */
  recipients: ["groups"],
  /** A group's card shows its next event, and a gift's occasion follows its event. */
  event: ["claims", "events", "groups"],
  /** What shows on one list and in no count, such as its order. */
  list: (ownerId) => [listKey(ownerId)],
  wish,
  ownWish: (ownerId) => [...wish(ownerId), "claims"],
  /** A claim or an idea. Never signalled to the list's owner. */
  claim,
  ownClaim: (ownerId) => [...claim(ownerId), "claims"],
  /** What shows in My claims alone. */
  myClaims: ["claims"],
  /** A giver's own occasion or amount, which coverage follows. */
  myGift: ["claims", "groups"],
  /** For a claimer who is told that the wish changed or went. */
  claimedWish: ["claims", "groups", "notices", "people"],
  notices: ["notices"],
} satisfies Record<string, ChangeKey[] | ((id: string) => ChangeKey[])>;

/** What a client can ask over its socket. */
export interface LiveQuestions {
  /** The milliseconds for which the user is known to have been sent no signal. */
  quietFor: (answer: (milliseconds: number) => void) => void;
}

/** The Socket.IO messages that the server sends. They carry no data. */
export interface LiveMessages {
  changed: (signal: { keys: ChangeKey[] }) => void;
}
