import type { Recipient } from "@shared/api";
import { groupedBy } from "@shared/grouping";
import { counted } from "@/lib/wording/words";
import type { GiftEntry } from "./giftEntries";
import { asCard, byRecipient, giftLinesOf, subtotalOf, totalOf, type ClaimsLine } from "./giftLines";

const dateOf = ({ occasion, since }: GiftEntry): string => occasion?.date ?? since.slice(0, 10);

export const yearOf = (entry: GiftEntry): string => dateOf(entry).slice(0, 4);

export const latestFirst = (entries: GiftEntry[]): GiftEntry[] =>
  [...entries].sort((a, b) => dateOf(b).localeCompare(dateOf(a)));

/** By year, then by person, then by occasion. */
export const historyLines = (entries: GiftEntry[], people: Recipient[]): ClaimsLine[] =>
  groupedBy(latestFirst(entries), yearOf).flatMap((ofYear): ClaimsLine[] => {
    const year = yearOf(ofYear[0]);
    const summary = [counted(ofYear.length, "gift"), totalOf(ofYear)].filter(Boolean).join(" · ");
    const lines = byRecipient(ofYear, people).flatMap((bundle) => [
      ...giftLinesOf(bundle),
      ...subtotalOf(bundle, ofYear),
    ]);
    return asCard({ kind: "section", key: year, title: year, when: "", summary }, lines);
  });
