import type { Group, GroupOverview, Summary } from "@shared/api";
import { nameMatcher } from "../nameSearch";

export interface RosterRow {
  /** A child of two members has two rows. */
  key: string;
  person: Summary;
  isAdmin: boolean;
  underParent: boolean;
}

/** Members and children, each once. */
export function everyoneIn({ members }: Group): Summary[] {
  const people = members.flatMap((member) => [member, ...member.children]);
  return [...new Map(people.map((person) => [person.id, person])).values()];
}

export function coverageOf(everyone: Summary[], viewerId: string): GroupOverview["coverage"] {
  const others = everyone.filter(({ id }) => id !== viewerId);
  return { covered: others.filter(({ myClaimCount }) => myClaimCount).length, total: others.length };
}

/** The viewer, then the others as they joined, each above their children. A search lists each match once. */
export function rosterRows({ members }: Group, viewerId: string, search: string): RosterRow[] {
  const rows = [...members]
    .sort((a, b) => Number(b.id === viewerId) - Number(a.id === viewerId))
    .flatMap((member): RosterRow[] => [
      { key: member.id, person: member, isAdmin: member.role === "admin", underParent: false },
      ...member.children.map((person) => ({
        key: `${member.id}/${person.id}`,
        person,
        isAdmin: false,
        underParent: !search,
      })),
    ]);
  if (!search) return rows;
  const matches = nameMatcher(search);
  return [
    ...new Map(rows.filter(({ person }) => matches(person)).map((row) => [row.person.id, row])).values(),
  ];
}
