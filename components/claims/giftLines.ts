/** The lines that My claims is drawn from. */
import type { GroupEventType, Person, Recipient } from "@shared/api";
import { groupedBy } from "@shared/grouping";
import { totalInWords } from "@/lib/wording/money";
import type { GiftEntry } from "./giftEntries";

export interface Progress {
  purchased: number;
  total: number;
}

/** The top of a card: an occasion, or a year of the history. */
export interface SectionLine {
  kind: "section";
  key: string;
  title: string;
  when: string;
  summary: string;
  /** Gives the card its colour. Left out where there is no event. */
  type?: GroupEventType;
}

export interface GiftRecipient {
  person: Person;
  /** False when all that is left of them is a record, or a purchase whose wish is hidden. */
  hasList: boolean;
}

export interface GiftLine {
  kind: "gift";
  key: string;
  entry: GiftEntry;
  /** On the first of a person's gifts. */
  recipient?: GiftRecipient;
  /** Its occasion has passed, so the row asks what became of it. */
  isOverdue: boolean;
}

/** What one person's gifts come to. */
export interface SubtotalLine {
  kind: "subtotal";
  key: string;
  text: string;
}

/** Those who have nothing from the viewer for an occasion. */
export interface MissingLine {
  kind: "missing";
  key: string;
  people: Person[];
}

export type CardLine = SectionLine | GiftLine | SubtotalLine | MissingLine;
export type ClaimsLine = CardLine & { isLast: boolean };

export const asCard = (head: SectionLine, lines: CardLine[]): ClaimsLine[] =>
  [head, ...lines].map((line, index) => ({ ...line, isLast: index === lines.length }));

/** What is no longer needed is not shopping any more. */
export function progressOf(entries: GiftEntry[]): Progress {
  const needed = entries.filter((entry) => entry.needed);
  return { purchased: needed.filter(({ purchased }) => purchased).length, total: needed.length };
}

export const totalOf = (entries: GiftEntry[]): string =>
  totalInWords(entries.filter(({ needed }) => needed).map(({ cost }) => cost));

export interface Bundle {
  recipient: GiftRecipient;
  entries: GiftEntry[];
}

/** By name. */
export function byRecipient(entries: GiftEntry[], people: Recipient[]): Bundle[] {
  return groupedBy(entries, ({ recipient }) => recipient.id)
    .map((own): Bundle => {
      const { id } = own[0].recipient;
      const known = own.find(({ claim }) => claim?.inSight)?.recipient ?? people.find((one) => one.id === id);
      return { entries: own, recipient: { person: known ?? own[0].recipient, hasList: Boolean(known) } };
    })
    .sort((a, b) => a.recipient.person.name.localeCompare(b.recipient.person.name));
}

export const giftLinesOf = ({ recipient, entries }: Bundle, isOverdue = false): GiftLine[] =>
  entries.map((entry, index) => ({
    kind: "gift",
    key: entry.key,
    entry,
    recipient: index === 0 ? recipient : undefined,
    isOverdue,
  }));

/** None where it would repeat the price of a lone gift, or the total of the whole card. */
export function subtotalOf({ recipient: { person }, entries }: Bundle, ofCard: GiftEntry[]): SubtotalLine[] {
  const total = totalOf(entries);
  if (!total || entries.length === 1 || entries.length === ofCard.length) return [];
  return [
    { kind: "subtotal", key: `${entries[0]?.key} subtotal`, text: `Total for ${person.name}: ${total}` },
  ];
}
