/** What each kind of notice says. A kind that is missing here fails to compile. */
import type { ClaimNoticeKind, GroupNoticeKind, NoticeKind } from "@shared/api";

/** What each kind's sentence is made from. */
export interface NoticeFacts
  extends Record<ClaimNoticeKind, object>, Record<GroupNoticeKind, { groupName: string }> {
  group_renamed: { groupName: string; newName: string };
  made_parent: { recipientName: string };
  member_joined: { personName: string; groupName: string };
  child_added: { personName: string; groupName: string };
  child_has_account: { recipientName: string };
  item_added: { recipientName: string };
  /** The sender's name is null for a reader who may not learn it. */
  nudged: { senderName: string | null; recipientName: string; isOwnList: boolean };
}

/** A new account has no name until the app asks for it. */
const orSomeone = (name: string | null): string => name || "Someone";

/** A child's wishes are mostly added by a parent. */
export function newWishesInWords(name: string, count: number, isChild: boolean): string {
  if (count === 1) return `${orSomeone(name)} has a new wish.`;
  return isChild ? `${name} has ${count} new wishes.` : `${orSomeone(name)} added ${count} wishes.`;
}

export const NOTICE_WORDING: { [Kind in NoticeKind]: (facts: NoticeFacts[Kind]) => string } = {
  // These name neither the gift nor the person, so they are safe on a lock screen.
  claimed_item_removed: () => "An item you claimed was removed.",
  claimed_item_changed: () => "An item you claimed was changed.",
  claimed_item_received: () => "An item you claimed was marked as received.",
  claimed_item_restored: () => "An item you claimed is back on its list.",
  claimed_item_wished_again: () => "An item you claimed was received, and is now wished for again.",
  claimed_item_doubled: () => "Someone else may be giving the same thing as an item you claimed.",
  claim_released: () => "One of your claims was released, because you can no longer see the item.",
  claim_asked: () => "Another giver asks whether you are still getting an item you claimed.",
  claim_added_you: () => "You were added to a joint gift. You can step out if you prefer.",
  claim_removed_you: () => "You were taken off a joint gift that you had been added to.",
  claim_giver_joined: () => "Someone joined a gift that you are giving.",
  claim_giver_left: () => "Someone left a gift that you are giving.",
  claim_purchased: () => "A gift that you are giving together was purchased.",
  claim_unpurchased: () => "A gift that you are giving together is no longer marked as purchased.",

  member_joined: ({ personName, groupName }) => `${orSomeone(personName)} joined ${groupName}.`,
  child_added: ({ personName, groupName }) => `${personName} was added to ${groupName}.`,
  child_has_account: ({ recipientName }) =>
    `${recipientName} has an account now, and asks you to move the list to it.`,
  // The reader gets `newWishesInWords`, with the number that they can see by then.
  item_added: ({ recipientName }) => `${orSomeone(recipientName)} has something new on their list.`,

  member_removed: ({ groupName }) => `You were removed from ${groupName}.`,
  member_promoted: ({ groupName }) => `You are now an admin of ${groupName}.`,
  member_demoted: ({ groupName }) => `You are no longer an admin of ${groupName}.`,
  group_renamed: ({ groupName, newName }) => `${groupName} is now called ${newName}.`,
  group_deleted: ({ groupName }) => `${groupName} was deleted.`,
  made_parent: ({ recipientName }) =>
    `You were made a parent of ${recipientName}, and can now manage their list.`,

  nudged: ({ senderName, recipientName, isOwnList }) =>
    `${orSomeone(senderName)} would love more ideas on ${isOwnList ? "your" : `${recipientName}'s`} wish list.`,
};
