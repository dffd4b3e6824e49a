import type { Group, GroupMember, Summary } from "@shared/api";
import { nameMatcher } from "@/components/ui/nameSearch";

export interface RosterRow {
  key: string;
  person: Summary;
  /** Left out for a child. */
  member?: GroupMember;
  hasChildElsewhere?: boolean;
  underParent?: boolean;
}

/** Members and children, each once. */
export function everyoneIn({ members }: Group): Summary[] {
  const people = members.flatMap((member) => [member, ...member.children]);
  return [...new Map(people.map((person) => [person.id, person])).values()];
}

/** The others in joining order, then the viewer. A child appears once, under the first of their parents. */
export function rosterRows({ members }: Group, viewerId: string, search: string): RosterRow[] {
  const placed = new Set<string>();
  const matches = nameMatcher(search);
  return [...members]
    .sort((a, b) => Number(a.id === viewerId) - Number(b.id === viewerId))
    .flatMap((member): RosterRow[] => {
      const below = member.children.filter(({ id }) => !placed.has(id));
      for (const { id } of below) placed.add(id);
      return [
        { key: member.id, person: member, member, hasChildElsewhere: below.length < member.children.length },
        ...below.map((person) => ({ key: person.id, person, underParent: !search })),
      ];
    })
    .filter(({ person }) => matches(person));
}
