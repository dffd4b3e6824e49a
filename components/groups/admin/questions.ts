import type { Group, GroupMember, MyClaim, Recipient } from "@shared/api";
import { quoted } from "@/components/wishes/quoted";
import type { Question } from "@/lib/ui/confirmation";
import { inSeries } from "@/lib/wording/words";
import { memberInWords } from "../groupWords";

export const isLastAdmin = ({ members }: Group, userId: string): boolean =>
  members.every(({ id, role }) => (role === "admin") === (id === userId));

/** The viewer's open claims for people whom they know through this group alone. */
export function claimsAtStake(
  groupId: string,
  claims: MyClaim[],
  people: Recipient[],
  ownChildIds: string[],
): MyClaim[] {
  const onlyHere = new Set(
    people.filter(({ groupIds }) => groupIds.length === 1 && groupIds[0] === groupId).map(({ id }) => id),
  );
  return claims.filter(
    ({ recipient: { id }, given }) => !given && onlyHere.has(id) && !ownChildIds.includes(id),
  );
}

export function leavingQuestion({ name }: Group, atStake: MyClaim[]): Question {
  const gifts = inSeries(atStake.map(({ item, recipient }) => `${quoted(item.title)} for ${recipient.name}`));
  const warning = atStake.some(({ status }) => status === "purchased")
    ? " Someone else could buy the same, so tell another giver what you have bought."
    : "";
  return {
    title: `Leave ${name}?`,
    message:
      "You and its members stop seeing each other's lists, unless you share another group.\n\n" +
      `Your claims on wishes that you can no longer see are released, even purchased ones${gifts && `: ${gifts}`}.${warning}\n\n` +
      "To come back you'll need an invitation.",
    confirmLabel: "Leave",
    destructive: true,
  };
}

export const deletionQuestion = ({ name }: Group): Question => ({
  title: `Delete ${name}?`,
  message:
    "The group, its events and its activity are deleted for everyone, for good. Everyone keeps their own list.\n\n" +
    "Claims between people who share no other group are released, unless already purchased.",
  confirmLabel: "Delete",
  destructive: true,
});

export const SUCCESSOR_QUESTION: Question = {
  title: "You're the only admin",
  message: "A group needs an admin. Make someone else an admin first, and then you can leave.",
  confirmLabel: "Choose an admin",
};

export const REGENERATION_QUESTION: Question = {
  title: "Regenerate the invite code?",
  message: "The old code, link and QR code stop working at once. Everyone who has joined stays.",
  confirmLabel: "Regenerate",
};

export const regenerationOffer = ({ name }: GroupMember): Question => ({
  ...REGENERATION_QUESTION,
  message: `${name} was removed, but could join again with the current code. Regenerating it stops the old code and link. Everyone else stays.`,
  cancelLabel: "Keep the code",
});

export const removalQuestion = (member: GroupMember, { members }: Group, today: string): Question => ({
  title: `Remove ${member.name}?`,
  message:
    `${memberInWords(member, members, today)}\n\n` +
    "They lose this group at once, and their claims on wishes that they can no longer see are released." +
    (member.children.length > 0 ? " Their children leave too, unless another parent stays." : ""),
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
