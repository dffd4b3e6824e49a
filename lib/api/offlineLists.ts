import type { GroupEvent, MyClaim, Recipient } from "@shared/api";
import { upcomingEvents } from "@shared/occurrences";

export const MOST_OFFLINE_LISTS = 30;

interface Interests {
  /** The person's own list and their children's. */
  managedIds: string[];
  /** Everyone else whose list they can see. */
  people: Recipient[];
  claims: MyClaim[];
  events: GroupEvent[];
  today: string;
}

/** Whose lists to keep for a shop with no signal, the most wanted first. */
export function offlineListOwners({ managedIds, people, claims, events, today }: Interests): string[] {
  const everyone = new Set([...managedIds, ...people.map(({ id }) => id)]);
  const ranked = new Set([
    ...claims.filter(({ given }) => !given).map(({ recipient }) => recipient.id),
    ...managedIds,
    ...upcomingEvents(events, today).flatMap(({ personId }) => personId ?? []),
    ...people.filter(({ itemCount }) => itemCount > 0).map(({ id }) => id),
    ...everyone,
  ]);
  return [...ranked].filter((id) => everyone.has(id)).slice(0, MOST_OFFLINE_LISTS);
}
