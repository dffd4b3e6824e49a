/** An occasion is one date of an event. Several groups' events can be the same occasion. */
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import type { GroupEvent, UpcomingEvent } from "./api";
import { groupedBy } from "./grouping";
import { calendarDate, upcomingEvents } from "./occurrences";

type EventFacts = Pick<GroupEvent, "groupId" | "title" | "date" | "type" | "yearly" | "personId">;
type Upcoming<Event> = Event & { nextDate: string };

/** Someone whom a gift is for. `groupIds` are the groups that they share with the giver. */
export interface PersonInGroups {
  id: string;
  groupIds: string[];
}

/** A birthday that names nobody is still somebody's, so it is no occasion for the whole group. */
export function eventConcerns(event: EventFacts, { id, groupIds }: PersonInGroups): boolean {
  if (event.personId) return event.personId === id;
  return event.type !== "birthday" && groupIds.includes(event.groupId);
}

const lowerCaseTitle = ({ title }: { title: string }): string => title.toLowerCase();

/** The same for events of one date and person, or of one date and title where they name nobody. */
export const occasionKey = (event: Pick<UpcomingEvent, "nextDate" | "personId" | "title">): string =>
  `${event.nextDate} ${event.personId ?? lowerCaseTitle(event)}`;

/** The events that make one occasion. The first stands for them all. */
export type SameOccasion<Event = UpcomingEvent> = [Event, ...Event[]];

/** Keeps the order of dates. Where one group has several titles for a person's day, each title stays apart. */
export function mergeOccasions<Event extends Upcoming<EventFacts>>(events: Event[]): SameOccasion<Event>[] {
  return groupedBy(events, occasionKey).flatMap((alike) => {
    const apart = groupedBy(alike, ({ groupId }) => groupId)
      .filter((ofGroup) => new Set(ofGroup.map(lowerCaseTitle)).size > 1)
      .flat();
    const titles = apart.map(lowerCaseTitle);
    // Another group's own title for the day joins the first of them.
    return groupedBy([...new Set([...apart, ...alike])], (event) =>
      titles.includes(lowerCaseTitle(event)) ? lowerCaseTitle(event) : (titles[0] ?? ""),
    );
  });
}

/** The occasions from `today` on that concern a person, soonest first. The first is the likely one for a gift. */
export function occasionsFor<Event extends EventFacts>(
  person: PersonInGroups,
  events: Event[],
  today: string,
): Upcoming<Event>[] {
  // On one day, a person's own event comes before a group's.
  const concerning = events
    .filter((event) => eventConcerns(event, person))
    .sort((a, b) => Number(a.personId === null) - Number(b.personId === null));
  return groupedBy(upcomingEvents(concerning, today), occasionKey).map(([first]) => first);
}

/** How long after an occasion its person is asked what they got. */
const RECENT_DAYS = 45;

/** The latest occasion that concerned a person, if it was not long before `today`. */
export function recentOccasionFor<Event extends EventFacts>(
  person: PersonInGroups,
  events: Event[],
  today: string,
): Upcoming<Event> | undefined {
  const from = calendarDate(addDays(parseISO(today), -RECENT_DAYS));
  return occasionsFor(person, events, from)
    .filter(({ nextDate }) => nextDate < today)
    .pop();
}
