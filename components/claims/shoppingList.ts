import type { GroupEvent, GroupOverview, Occasion, Recipient } from "@shared/api";
import { giftCovers } from "@shared/coverage";
import { groupedBy } from "@shared/grouping";
import { eventConcerns, occasionKey } from "@shared/occasions";
import { nextOccurrence, upcomingEvents } from "@shared/occurrences";
import { givesTo } from "@shared/recipients";
import { dateInWords, daysAway, whenInBrief } from "@/lib/wording/dateWords";
import { showsItsCost } from "./claimWords";
import { plannedFor, type GiftEntry } from "./giftEntries";
import { asCard, byRecipient, giftLinesOf, progressOf, subtotalOf, totalOf } from "./giftLines";
import type { CardLine, ClaimsLine, SectionLine } from "./giftLines";

export type ClaimFilter = "all" | "claimed" | "purchased";

export interface ShoppingSources {
  entries: GiftEntry[];
  filter: ClaimFilter;
  /** For each gift ticked on this visit, whether it was purchased before. It keeps its place under the thumb. */
  ticked: Record<string, boolean>;
  people: Recipient[];
  groups: Pick<GroupOverview, "id" | "giveToIds">[];
  events: GroupEvent[];
  today: string;
}

/** An occasion this near has its place even before anything is claimed for it. */
const NEAR_DAYS = 30;
/** Fewer ticks than this need no counting. */
const COUNTED_FROM = 4;
const NO_OCCASION = "none";

interface Section {
  key: string;
  occasion: Occasion | null;
  entries: GiftEntry[];
}

const fallsOn = (event: GroupEvent, date: string): boolean => nextOccurrence(event, date) === date;

/** A gift whose event is gone stays with another group's event of that title and date. */
const eventOf = ({ eventId, title, date }: Occasion, events: GroupEvent[]): GroupEvent | undefined =>
  events.find(({ id }) => id === eventId) ??
  events.find((other) => other.title === title && fallsOn(other, date));

const keyOf = (occasion: Occasion, events: GroupEvent[]): string =>
  occasionKey({
    nextDate: occasion.date,
    title: occasion.title,
    personId: eventOf(occasion, events)?.personId ?? null,
  });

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
      occasion: { eventId: event.id, title: event.title, date: event.nextDate },
      entries: [],
    }));
  const dateOf = ({ occasion }: Section): string => occasion?.date ?? "9999";
  return groupedBy<Section>([...withGifts, ...near], ({ key }) => key)
    .map(([first]) => first)
    .sort((a, b) => dateOf(a).localeCompare(dateOf(b)));
}

function stillWithout({ key, occasion }: Section, sources: ShoppingSources): Recipient[] {
  const { entries, people, groups, events, today } = sources;
  if (!occasion || occasion.date < today) return [];
  const { date } = occasion;
  const its = events.filter(
    (event) => occasionKey({ ...event, nextDate: date }) === key && fallsOn(event, date),
  );
  // A whole group's event goes by whom the viewer gives to in that group.
  const isOwed = (person: Recipient, { personId, groupId }: GroupEvent): boolean =>
    givesTo(groups, personId ? person : { ...person, groupIds: [groupId] });
  return people.filter(
    (person) =>
      its.some((event) => eventConcerns(event, person) && isOwed(person, event)) &&
      !plannedFor(person, entries).some((gift) => giftCovers(gift, date, events, today)),
  );
}

/** Says only what the rows beneath do not show at a glance. */
function summaryOf(entries: GiftEntry[]): string {
  const { purchased, total } = progressOf(entries);
  const repeatsItsRow = entries.length === 1 && entries.every(showsItsCost);
  return [total >= COUNTED_FROM && `${purchased} of ${total} purchased`, !repeatsItsRow && totalOf(entries)]
    .filter(Boolean)
    .join(" · ");
}

function headingOf(section: Section, isAlone: boolean, { events, today }: ShoppingSources): SectionLine {
  const { key, occasion, entries } = section;
  const line = { kind: "section", key, when: "", summary: summaryOf(entries) } as const;
  if (!occasion) return { ...line, title: isAlone ? "Shopping list" : "No occasion" };
  const { title, date } = occasion;
  const type = eventOf(occasion, events)?.type;
  return date < today
    ? { ...line, title, type, when: `was on ${dateInWords(date, today)}`, summary: "What did you give?" }
    : { ...line, title, type, when: whenInBrief(date, today) };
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

  const bundles = byRecipient(section.entries, people).flatMap((bundle) => {
    const shown = bundle.entries.filter(isShown).sort((a, b) => rankOf(a) - rankOf(b));
    return shown[0] ? { bundle, shown, rank: rankOf(shown[0]) } : [];
  });
  const lines: CardLine[] = bundles
    .sort((a, b) => a.rank - b.rank)
    .flatMap(({ bundle, shown }) => [
      ...giftLinesOf({ ...bundle, entries: shown }, isPast),
      ...(filter === "all" ? subtotalOf(bundle, section.entries) : []),
    ]);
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
  return cards.flatMap(({ section, lines }) =>
    asCard(headingOf(section, cards.length === 1, sources), lines),
  );
}
