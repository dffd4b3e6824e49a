import type { Summary } from "@shared/api";
import { useHiddenChildren } from "@/components/children/useHiddenChildren";
import { wishesInWords } from "@/components/lists/listWords";
import { inOneLine } from "@/lib/wording/words";

interface GiftSummary {
  /** "5 wishes · 3 available". */
  wishes: string;
  /** "You have a gift", when the viewer has. */
  gifts: string | null;
  /** The name and both of those, for a screen reader. */
  spoken: string;
}

/** A giver's summary of someone's list. It leaves out claims for a child whose surprises are hidden. */
export function useGiftSummary(person: Summary, name: string = person.name): GiftSummary {
  const hidesSurprises = useHiddenChildren().includes(person.id);
  const wishes = wishesInWords(person.itemCount, hidesSurprises ? undefined : person.availableCount);
  const mine = hidesSurprises ? 0 : (person.myClaimCount ?? 0);
  const gifts = mine === 0 ? null : `You have ${mine === 1 ? "a gift" : `${mine} gifts`}`;
  return { wishes: inOneLine(wishes), gifts, spoken: [name, ...wishes, gifts].filter(Boolean).join(", ") };
}
