import type { GroupEvent, GroupOverview, Recipient } from "@shared/api";
import { groupedBy } from "@shared/grouping";
import { asSearchable } from "@shared/input/text";
import { eventConcerns, occasionsFor } from "@shared/occasions";
import { upcomingEvents } from "@shared/occurrences";
import { givesTo } from "@shared/recipients";

export interface PeopleInOrder {
  people: Recipient[];
  /** False when nobody has an occasion coming. */
  byOccasion: boolean;
}

/** The soonest event of each person and of each whole group, so that nobody is checked against every event. */
function soonestEvents(events: GroupEvent[], today: string): Map<string, GroupEvent> {
  const soonest = new Map<string, GroupEvent>();
  for (const event of upcomingEvents(events, today).reverse()) {
    const id = event.personId ?? event.groupId;
    if (eventConcerns(event, { id, groupIds: [id] })) soonest.set(id, event);
  }
  return soonest;
}

/**
 * By the date of each person's next occasion, with those whom the viewer does not give to at the end. On one date,
 * the person whose day it is comes first, then those who have wishes, each by name as the server sent them.
 * Claims do not affect the order, so nobody moves after a claim.
 */
export function byNextOccasion(
  people: Recipient[],
  groups: GroupOverview[],
  events: GroupEvent[],
  today: string,
): PeopleInOrder {
  const soonest = soonestEvents(events, today);
  const ranked = people.map((person) => {
    const candidates = [person.id, ...person.groupIds].flatMap((id) => soonest.get(id) ?? []);
    const [next] = occasionsFor(person, candidates, today);
    const parts = [!givesTo(groups, person), !next, next?.nextDate, !next?.personId, person.itemCount === 0];
    return { person, next, rank: parts.join() };
  });
  ranked.sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank));
  return { people: ranked.map(({ person }) => person), byOccasion: ranked.some(({ next }) => next) };
}

/** For each person who shares a name with another: the group of theirs that the fewest of that name are in. */
export function namesakeGroups(people: Recipient[], groups: GroupOverview[]): Map<string, string> {
  const byName = groupedBy(people, ({ name }) => asSearchable(name));
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  const found = new Map<string, string>();
  for (const namesakes of byName.filter(({ length }) => length > 1)) {
    const counts = new Map<string, number>();
    for (const id of namesakes.flatMap(({ groupIds }) => groupIds)) counts.set(id, (counts.get(id) ?? 0) + 1);
    for (const { id, groupIds } of namesakes) {
      const [rarest] = [...groupIds].sort((a, b) => (counts.get(a) ?? 0) - (counts.get(b) ?? 0));
      found.set(id, rarest === undefined ? "Your child" : (groupNames.get(rarest) ?? ""));
    }
  }
  return found;
}
