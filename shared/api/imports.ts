import type { Wish, WishText } from "./lists";

/** A wish that was read from a pasted list or a file, and is not saved yet. */
export interface WishDraft extends WishText {
  /** Left out for one. Null: any number. */
  quantity?: number | null;
  /** No group is to see it. Left out for false. */
  private?: boolean;
}

export interface DraftsReply {
  drafts: (WishDraft & Required<WishText>)[];
  /** The indexes of the drafts that had no title, and are called by their link. */
  titledByLink: number[];
}

export interface ImportInput {
  wishes: WishDraft[];
}

export interface ImportReply {
  /** In the order sent. */
  itemIds: Wish["id"][];
}
