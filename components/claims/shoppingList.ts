import type { GroupEvent, Occasion, Recipient } from "@shared/api";
import { giftCovers } from "@shared/coverage";
import { groupedBy } from "@shared/grouping";
import { eventConcerns, occasionKey } from "@shared/occasions";
import { nextOccurrence, upcomingEvents } from "@shared/occurrences";
import { dateInWords, daysAway, whenInWords } from "@/lib/wording/dateWords";
import { plannedFor, type GiftEntry } from "./giftEntries";
import { asCard, byRecipient, giftLine, progressOf, totalOf } from "./giftLines";
import type { CardLine, ClaimsLine, SectionLine } from "./giftLines";

export type ClaimFilter = "all" | "claimed" | "purchased";

export interface ShoppingSources {
  entries: GiftEntry[];
  filter: ClaimFilter;
  /** For each gift ticked on this visit, whether it was purchased before. It keeps its place under the thumb. */
  ticked: Record<string, boolean>;
  people: Recipient[];
  givesTo: (person: Recipient) => boolean;
  events: GroupEvent[];
  today: string;
}

/** An occasion this near has its place even before anything is claimed for it. */
const NEAR_DAYS = 30;
const NO_OCCASION = "none";

interface Section {
  key: string;
  occasion: Pick<Occasion, "title" | "date"> | null;
  entries: GiftEntry[];
}

const fallsOn = (event: GroupEvent, date: string): boolean => nextOccurrence(event, date) === date;

/** A gift whose event is gone stays with another group's event of that title and date. */
function keyOf({ eventId, title, date }: Occasion, events: GroupEvent[]): string {
  const event =
    events.find(({ id }) => id === eventId) ??
    events.find((other) => other.title === title && fallsOn(other, date));
  return occasionKey({ nextDate: date, title, personId: event?.personId ?? null });
}

/** Soonest first, which puts those that have passed at the top. Gifts without an occasion come last. */
function sectionsOf({ entries, events, today }: ShoppingSources): Section[] {
  const sectionKey = ({ occasion }: GiftEntry): string => (occasion ? keyOf(occasion, events) : NO_OCCASION);
  const withGifts = groupedBy(entries, sectionKey).map((own) => ({
    key: sectionKey(own[0]),
    occasion: own[0].occasion,
    entries: own,
  }));
  const near = upcomingEvents(events, today)
    .filter(({ nextDate }) => daysAway(nextDate, today) <= NEAR_DAYS)
    .map((event) => ({
      key: occasionKey(event),
      occasion: { title: event.title, date: event.nextDate },
      entries: [],
    }));
  const dateOf = ({ occasion }: Section): string => occasion?.date ?? "9999";
  return groupedBy<Section>([...withGifts, ...near], ({ key }) => key)
    .map(([first]) => first)
    .sort((a, b) => dateOf(a).localeCompare(dateOf(b)));
}

function stillWithout({ key, occasion }: Section, sources: ShoppingSources): Recipient[] {
  const { entries, people, givesTo, events, today } = sources;
  if (!occasion || occasion.date < today) return [];
  const { date } = occasion;
  const its = events.filter(
    (event) => occasionKey({ ...event, nextDate: date }) === key && fallsOn(event, date),
  );
  return people.filter(
    (person) =>
      its.some((event) => eventConcerns(event, person)) &&
      givesTo(person) &&
      !plannedFor(person, entries).some((gift) => giftCovers(gift, date, events, today)),
  );
}

function headingOf({ key, occasion, entries }: Section, isAlone: boolean, today: string): SectionLine {
  const line = { kind: "section", key, title: occasion?.title ?? (isAlone ? "" : "No occasion") } as const;
  if (occasion && occasion.date < today)
    return {
      ...line,
      when: `was on ${dateInWords(occasion.date, today)}`,
      summary: "What did you give?",
      progress: null,
    };
  const progress = progressOf(entries);
  const bought = progress.total > 0 && `${progress.purchased} of ${progress.total} purchased`;
  return {
    ...line,
    when: occasion ? whenInWords(occasion.date, today) : "",
    summary: [bought, totalOf(entries)].filter(Boolean).join(" · "),
    progress: bought ? progress : null,
  };
}

function cardOf(section: Section, sources: ShoppingSources): CardLine[] {
  const { filter, ticked, people, today } = sources;
  const isPast = section.occasion !== null && section.occasion.date < today;
  const isShown = ({ key, given, needed, purchased }: GiftEntry): boolean => {
    // One given early keeps its place until the day.
    if (given) return filter === "all" && !isPast && section.occasion !== null;
    return filter === "all" || key in ticked || (needed && purchased === (filter === "purchased"));
  };
  const rankOf = ({ key, purchased, needed }: GiftEntry): number =>
    Number((ticked[key] ?? purchased) || !needed);

  const bundles = byRecipient(section.key, section.entries, people).flatMap(({ head, entries }) => {
    const shown = entries.filter(isShown).sort((a, b) => rankOf(a) - rankOf(b));
    return shown[0] ? { head, shown, rank: rankOf(shown[0]) } : [];
  });
  const lines: CardLine[] = bundles
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ head, shown }) => [head, ...shown.map((entry) => giftLine(entry, isPast))]);
  const without = filter === "all" ? stillWithout(section, sources) : [];
  return without.length > 0
    ? [...lines, { kind: "missing", key: `${section.key} missing`, people: without }]
    : lines;
}

/** By occasion and then by person, with what is unfinished first. */
export function shoppingLines(sources: ShoppingSources): ClaimsLine[] {
  const cards = sectionsOf(sources)
    .map((section) => ({ section, lines: cardOf(section, sources) }))
    .filter(({ lines }) => lines.length > 0);
  return cards.flatMap(({ section, lines }) => [
    headingOf(section, cards.length === 1, sources.today),
    ...asCard(lines),
  ]);
}
