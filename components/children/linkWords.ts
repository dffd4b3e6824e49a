import type { ChildLinkKind, ChildLinkOffer } from "@shared/api";
import { LIMITS } from "@shared/limits";

export const LINK_LIFETIME = `It works once, within ${LIMITS.childLinkDays} days, for whoever opens it.`;

interface MakerWords {
  title: string;
  explanation: string;
  /** Goes before the link in the message. */
  message: string;
}

/** For the parent who makes a link. */
export const makerWords = (kind: ChildLinkKind, name: string): MakerWords =>
  kind === "own-account"
    ? {
        title: `Move the list to ${name}'s account`,
        explanation:
          `${name} opens the link, signs up, and gets these wishes and groups, private wishes too. ` +
          `Claims and ideas stay hidden from ${name}. This profile goes, and you become an ordinary giver.`,
        message: "Open this to make your wish list your own:",
      }
    : {
        title: "Invite a co-parent",
        explanation:
          `They can edit ${name}'s list, see every claim on it and who made it, and show it in their own groups. ` +
          "You won't see each other's lists or groups.",
        message: `Open this to look after ${name}'s wish list with me:`,
      };

interface OfferWords {
  title: string;
  message: string;
  accept: string;
  done: string;
}

/** For the person who opens it. */
export const offerWords = ({ kind, childName, parentName }: ChildLinkOffer): OfferWords =>
  kind === "own-account"
    ? {
        title: `Are you ${childName}?`,
        message:
          `${parentName} is giving you this list. You get its wishes and join its groups. ` +
          "Those groups see your other wishes too. You won't see what is claimed. This can't be undone.",
        accept: "Make it my list",
        done: "The list is yours now.",
      }
    : {
        title: `Look after ${childName}'s list`,
        message:
          `${parentName} invited you as a co-parent. You can edit the list, see every claim on it, and show it in ` +
          "your own groups. You won't see each other's lists or groups.",
        accept: "Become a co-parent",
        done: `Edit ${childName} to show the list in your groups.`,
      };
