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

/** Where a giver stands with someone. It keeps quiet about a child who may be looking at this device. */
export function useGiftSummary(person: Summary, name: string = person.name): GiftSummary {
  const discreet = useHiddenChildren().includes(person.id);
  const wishes = wishesInWords(person.itemCount, discreet ? undefined : person.availableCount);
  const mine = discreet ? 0 : (person.myClaimCount ?? 0);
  const gifts = mine === 0 ? null : `You have ${mine === 1 ? "a gift" : `${mine} gifts`}`;
  return { wishes: inOneLine(wishes), gifts, spoken: [name, ...wishes, gifts].filter(Boolean).join(", ") };
}
