/** Who has a gift from the viewer for an occasion. */
import type { GroupCoverage, GroupEvent } from "./api";
import { eventConcerns, occasionsFor, type PersonInGroups } from "./occasions";
import { upcomingEvents } from "./occurrences";
import { givesToIn } from "./recipients";

/** A gift that is still wanted, or was given early. */
export interface PlannedGift {
  recipient: PersonInGroups;
  occasionDate: string | null;
  since: string;
}

/**
 * Whether a gift is for the occasion on `date`; with null, for anything still to come. One without an occasion
 * counts for the first that came after it was claimed, so last March's present does not cover Christmas.
 */
export function giftCovers(
  gift: PlannedGift,
  date: string | null,
  events: GroupEvent[],
  today: string,
): boolean {
  const due = gift.occasionDate ?? occasionsFor(gift.recipient, events, gift.since.slice(0, 10))[0]?.nextDate;
  if (date === null) return due === undefined || due >= today;
  return due === date;
}

interface GivingGroup {
  id: string;
  giveToIds: string[] | null;
  /** How many of its other people the viewer gives to. */
  total: number;
}

export function groupCoverage(
  viewerId: string,
  group: GivingGroup,
  gifts: PlannedGift[],
  events: GroupEvent[],
  today: string,
): GroupCoverage {
  const givesTo = (personId: string): boolean => personId !== viewerId && givesToIn(group, personId);
  const candidates = events.filter(
    ({ groupId, personId, type }) =>
      groupId === group.id && (personId ? givesTo(personId) : type !== "birthday"),
  );
  // Of two on one day, the whole group's says more.
  candidates.sort((a, b) => Number(a.personId !== null) - Number(b.personId !== null));
  const upcoming = upcomingEvents(candidates, today);
  const [next] = upcoming;
  const concerned = upcoming.filter(({ nextDate }) => nextDate === next?.nextDate);

  const covering = gifts.filter(
    (gift) =>
      givesTo(gift.recipient.id) &&
      gift.recipient.groupIds.includes(group.id) &&
      (!next || concerned.some((event) => eventConcerns(event, gift.recipient))) &&
      giftCovers(gift, next?.nextDate ?? null, events, today),
  );
  // Twins have an event each.
  const named = new Map(concerned.map(({ personId, title }) => [personId, title]));
  const title = next?.personId ? [...new Set(named.values())].join(" and ") : next?.title;
  return {
    covered: new Set(covering.map(({ recipient }) => recipient.id)).size,
    total: next?.personId ? named.size : group.total,
    occasion: next && title ? { eventId: next.id, title, date: next.nextDate } : null,
  };
}
