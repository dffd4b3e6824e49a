import type { Group, GiftAtStake, GroupMember, Losses } from "@shared/api";
import { quoted } from "@/components/wishes/quoted";
import type { Question } from "@/lib/ui/confirmation";
import { inSeries } from "@/lib/wording/words";
import { memberInWords } from "../groupWords";

export const isLastAdmin = ({ members }: Group, userId: string): boolean =>
  members.every(({ id, role }) => (role === "admin") === (id === userId));

/** An owner can have hundreds of wishes, and can look them up. Claims are all named, as they are about to go. */
const MOST_WISHES_NAMED = 5;

const giftsInWords = (gifts: GiftAtStake[]): string =>
  inSeries(
    gifts.map(({ title, recipientName }) => `${quoted(title)} for ${recipientName}`),
    gifts.length,
  );

/** One paragraph for each kind of loss that the viewer has. */
function lossesInWords({ claims, purchases, wishes }: Losses): string[] {
  const isOne = claims.length === 1;
  const titlesOf = (turnPrivate: boolean): string =>
    inSeries(
      wishes.flatMap(({ title, becomesPrivate }) => (becomesPrivate === turnPrivate ? quoted(title) : [])),
      MOST_WISHES_NAMED,
    );
  return [
    claims.length > 0 &&
      `Your ${isOne ? "claim" : "claims"} on ${giftsInWords(claims)} ${isOne ? "is" : "are"} released.`,
    purchases.length > 0 &&
      `What you purchased stays yours, so nobody buys it again: ${giftsInWords(purchases)}.`,
    titlesOf(true) && `On your list, ${titlesOf(true)} will become Private.`,
    titlesOf(false) && `Nobody will see ${titlesOf(false)} on your list any more.`,
  ].flatMap((paragraph) => paragraph || []);
}

const inParagraphs = (...paragraphs: string[]): string => paragraphs.join("\n\n");

export const leavingQuestion = (
  { name }: Group,
  losses: Losses,
  onRelease: (release: boolean) => void,
): Question => ({
  title: `Leave ${name}?`,
  message: inParagraphs(
    "You stop sharing lists through this group. To come back, you'll need an invitation.",
    ...lossesInWords(losses),
  ),
  option:
    losses.purchases.length > 0
      ? { label: "Release my purchases for others to buy", onChange: onRelease }
      : undefined,
  confirmLabel: "Leave",
  destructive: true,
});

export const deletionQuestion = ({ name, members }: Group, losses: Losses): Question => ({
  title: `Delete ${name}?`,
  message: inParagraphs(
    members.length === 1
      ? "You are its only member. The group and its events are deleted for good. You keep your list."
      : "The group and its events are deleted for good. Everyone keeps their list and their purchases, but may lose other claims.",
    ...lossesInWords(losses),
  ),
  confirmLabel: "Delete",
  destructive: true,
});

export const SUCCESSOR_QUESTION: Question = {
  title: "You're the only admin",
  message: "Make someone else an admin before you leave.",
  confirmLabel: "Choose an admin",
};

export const REGENERATION_QUESTION: Question = {
  title: "Regenerate the invite code?",
  message: "The old code, link and QR code stop working at once. Everyone who has joined stays.",
  confirmLabel: "Regenerate",
};

export const regenerationOffer = ({ name }: GroupMember): Question => ({
  ...REGENERATION_QUESTION,
  message: `${name} was removed, but could join again with the current code or link. A new code stops that.`,
  cancelLabel: "Keep the code",
});

export const removalQuestion = (
  member: GroupMember,
  { members }: Group,
  losses: Losses,
  today: string,
): Question => ({
  title: `Remove ${member.name}?`,
  message: inParagraphs(
    memberInWords(member, members, today),
    "They lose this group, and the claims that depend on it." +
      (member.children.length > 0 ? " Their children leave too, unless another parent stays." : ""),
    ...lossesInWords(losses),
  ),
  confirmLabel: "Remove",
  destructive: true,
});

export const promotionQuestion = ({ name }: GroupMember): Question => ({
  title: `Make ${name} an admin?`,
  message:
    "They'll be able to invite and remove people, change who is an admin, and rename or delete the group. " +
    "Admins see no more claims than anyone else.",
  confirmLabel: "Make admin",
});

export const demotionQuestion = ({ name }: GroupMember, isViewer: boolean): Question => ({
  title: isViewer ? "Step down as admin?" : `Make ${name} an ordinary member?`,
  message: `${isViewer ? "You" : "They"} stay in the group, but can no longer invite people or change its settings.`,
  confirmLabel: isViewer ? "Step down" : "Remove admin rights",
});
