import type { GroupOverview, Recipient, UpcomingEvent } from "@shared/api";
import { nameMatcher } from "@/components/ui/nameSearch";

export type HomeRow = { key: string } & (
  | { kind: "heading"; title: string }
  | { kind: "group"; group: GroupOverview }
  | { kind: "person"; person: Recipient }
);

const section = (title: string, rows: HomeRow[]): HomeRow[] =>
  rows.length === 0 ? [] : [{ key: title, kind: "heading", title }, ...rows];

/** Every group, or the groups and people that a search finds. */
export function homeRows(groups: GroupOverview[], people: Recipient[], search: string): HomeRow[] {
  const matches = nameMatcher(search);
  const groupRows = groups.filter(matches).map((group): HomeRow => ({ key: group.id, kind: "group", group }));
  if (!search) return groupRows;
  const personRows = people
    .filter(matches)
    .map((person): HomeRow => ({ key: person.id, kind: "person", person }));
  return [...section("Your groups", groupRows), ...section("People", personRows)];
}

/**
 * Those with an event coming first, then those who have wishes, each by name as the server sent them.
 * Claims do not affect the order, so nobody moves after a claim.
 */
export function inGivingOrder(people: Recipient[], upcoming: UpcomingEvent[]): Recipient[] {
  const soonest = new Map(upcoming.map(({ personId }, place) => [personId, place] as const).reverse());
  const rankOf = ({ id, itemCount }: Recipient): number =>
    soonest.get(id) ?? upcoming.length + Number(itemCount === 0);
  return [...people].sort((a, b) => rankOf(a) - rankOf(b));
}
