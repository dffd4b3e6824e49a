/** The lines that My claims is drawn from. */
import type { Person, Recipient } from "@shared/api";
import { groupedBy } from "@shared/grouping";
import { totalInWords } from "@/lib/wording/money";
import type { GiftEntry } from "./giftEntries";

export interface Progress {
  purchased: number;
  total: number;
}

/** An occasion, or a year of the history. */
export interface SectionLine {
  kind: "section";
  key: string;
  title: string;
  when: string;
  summary: string;
  progress: Progress | null;
}

export interface RecipientLine {
  kind: "recipient";
  key: string;
  recipient: Person;
  /** False when all that is left of them is a record, or a purchase whose wish is hidden. */
  hasList: boolean;
  total: string;
}

export interface GiftLine {
  kind: "gift";
  key: string;
  entry: GiftEntry;
  /** Its occasion has passed, so the row asks what became of it. */
  isOverdue: boolean;
}

/** Those who have nothing from the viewer for an occasion. */
export interface MissingLine {
  kind: "missing";
  key: string;
  people: Person[];
}

export type CardLine = RecipientLine | GiftLine | MissingLine;
export type ClaimsLine = SectionLine | (CardLine & { isFirst: boolean; isLast: boolean });

export const asCard = (lines: CardLine[]): ClaimsLine[] =>
  lines.map((line, index) => ({ ...line, isFirst: index === 0, isLast: index === lines.length - 1 }));

/** What is no longer needed is not shopping any more. */
export function progressOf(entries: GiftEntry[]): Progress {
  const needed = entries.filter((entry) => entry.needed);
  return { purchased: needed.filter(({ purchased }) => purchased).length, total: needed.length };
}

export const totalOf = (entries: GiftEntry[]): string =>
  totalInWords(entries.filter(({ needed }) => needed).map(({ cost }) => cost));

export interface Bundle {
  head: RecipientLine;
  entries: GiftEntry[];
}

/** By name. */
export function byRecipient(section: string, entries: GiftEntry[], people: Recipient[]): Bundle[] {
  return groupedBy(entries, ({ recipient }) => recipient.id)
    .map((own): Bundle => {
      const { id } = own[0].recipient;
      const known = own.find(({ claim }) => claim?.inSight)?.recipient ?? people.find((one) => one.id === id);
      const recipient = known ?? own[0].recipient;
      const key = `${section} ${id}`;
      return {
        entries: own,
        head: { kind: "recipient", key, recipient, hasList: Boolean(known), total: totalOf(own) },
      };
    })
    .sort((a, b) => a.head.recipient.name.localeCompare(b.head.recipient.name));
}

export const giftLine = (entry: GiftEntry, isOverdue = false): GiftLine => ({
  kind: "gift",
  key: entry.key,
  entry,
  isOverdue,
});
