import type { GroupOverview, Recipient } from "@shared/api";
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
