/** `own-account` moves a child's list to the account that accepts it. `co-parent` makes that account a parent. */
export const CHILD_LINK_KINDS = ["own-account", "co-parent"] as const;
export type ChildLinkKind = (typeof CHILD_LINK_KINDS)[number];

export interface ChildLink {
  token: string;
  url: string;
}

/** What a link would do, for whoever holds it. */
export interface ChildLinkOffer {
  kind: ChildLinkKind;
  childName: string;
  /** Who made the link. */
  parentName: string;
}

export interface AcceptedChildLink {
  kind: ChildLinkKind;
  /** Whose list it is now: the caller's or the child's. */
  listOwnerId: string;
}

export const CHILD_LINK_PATH = "/child-link";

/** Where someone with a child's first name stands on the question "Is this you?". */
export const NAMESAKE_ANSWERS = ["unanswered", "yes", "no"] as const;
export type NamesakeAnswer = (typeof NAMESAKE_ANSWERS)[number];
