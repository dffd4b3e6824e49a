import type { Summary } from "@shared/api";
import { useGiftCount } from "@/components/claims/useGiftCount";
import { wishesInWords } from "@/components/lists/listWords";
import { counted, inOneLine } from "@/lib/wording/words";

interface GiftSummary {
  /** "5 wishes · 3 available". */
  wishes: string;
  /** "1 gift from you", when the viewer has one for their next occasion. */
  gifts: string | null;
  /** The name and both of those, for a screen reader. */
  spoken: string;
}

/** A giver's summary of someone's list. */
export function useGiftSummary(person: Summary, name: string = person.name): GiftSummary {
  const wishes = wishesInWords(person.itemCount, person.availableCount);
  const mine = useGiftCount(person);
  const gifts = mine === 0 ? null : `${counted(mine, "gift")} from you`;
  return { wishes: inOneLine(wishes), gifts, spoken: [name, ...wishes, gifts].filter(Boolean).join(", ") };
}
