import type { WishText } from "./lists";

export const ACTIVITY_KINDS = ["member_joined", "item_added", "child_added"] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** A system notification for one of these must name neither the gift nor the person. */
export const CLAIM_NOTICE_KINDS = [
  "claimed_item_removed",
  "claimed_item_changed",
  "claimed_item_received",
  "claimed_item_restored",
  "claimed_item_wished_again",
  "claimed_item_doubled",
  "claim_released",
  "claim_asked",
  "claim_added_you",
  "claim_removed_you",
  "claim_giver_joined",
  "claim_giver_left",
  "claim_purchased",
  "claim_unpurchased",
] as const;
export type ClaimNoticeKind = (typeof CLAIM_NOTICE_KINDS)[number];

/** About the reader's own place in a group. These outlast the group, and cannot be switched off. */
export const GROUP_NOTICE_KINDS = [
  "member_removed",
  "member_promoted",
  "member_demoted",
  "group_renamed",
  "group_deleted",
] as const;
export type GroupNoticeKind = (typeof GROUP_NOTICE_KINDS)[number];

export const NOTICE_KINDS = [
  ...CLAIM_NOTICE_KINDS,
  ...ACTIVITY_KINDS,
  ...GROUP_NOTICE_KINDS,
  "made_parent",
  "nudged",
  "child_has_account",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface ActivityEntry {
  id: string;
  kind: ActivityKind;
  /** Where the actor is not in the group, such as a child's other parent, this and the name are the list owner's. */
  actorId: string;
  actorName: string;
  /** The wish's title, or the name of the member or child. */
  subjectName: string;
  /** Whose list the entry leads to. */
  listOwner: { id: string; name: string };
  createdAt: string;
}

export interface ActivityPage {
  entries: ActivityEntry[];
  nextCursor: string | null;
}

const TEXT_FIELDS: { [Field in keyof Required<WishText>]: Field } = {
  title: "title",
  url: "url",
  note: "note",
  priceText: "priceText",
};
export const CHANGEABLE_FIELDS = [...Object.values(TEXT_FIELDS), "quantity" as const, "photo" as const];

/** One field of a claimed wish, before and after an edit. For the photo, both are null. A null quantity is any number. */
export interface WishChange {
  field: keyof WishText | "quantity" | "photo";
  was: string | null;
  now: string | null;
}

export interface Notice {
  id: string;
  kind: NoticeKind;
  /** A whole sentence. For the claim kinds it names neither the gift nor the person. */
  message: string;
  itemTitle: string | null;
  recipientName: string | null;
  /** The list that the notice leads to, while the viewer can open it. */
  listOwnerId: string | null;
  /** Set on `claimed_item_changed`. */
  changes: WishChange[] | null;
  read: boolean;
  createdAt: string;
}

export const isAboutClaim = ({ kind }: Pick<Notice, "kind">): boolean =>
  CLAIM_NOTICE_KINDS.some((other) => other === kind);

/** Where a notification or a mail leads. For a claim, even that must not tell whose list it is. */
export function pathOfNotice({ kind, listOwnerId }: Notice, readerId: string | undefined): string {
  if (!listOwnerId || isAboutClaim({ kind })) return "/notices";
  return listOwnerId === readerId ? "/my-list" : `/lists/${listOwnerId}`;
}

export interface NoticePage {
  notices: Notice[];
  nextCursor: string | null;
  unreadCount: number;
  /** On the first page: the newest that are unread, however far back they are. They belong above the rest. */
  unreadAboutClaims: Notice[];
  mutedGroupIds: string[];
}

export interface NoticesRead {
  /** Marks this notice and all older ones. */
  upToId: string;
  /** If given, a notice about a claim is marked only when it is among these. */
  seenIds?: string[];
}
