import type { MembershipChoices } from "./api";
import type { PersonInGroups } from "./occasions";

type Choice = Pick<MembershipChoices, "giveToIds">;

export const givesToIn = ({ giveToIds }: Choice, personId: string): boolean =>
  giveToIds?.includes(personId) ?? true;

/** Whether the viewer gives to someone in any group that they share. Their own child may be in none. */
export function givesTo(groups: (Choice & { id: string })[], { id, groupIds }: PersonInGroups): boolean {
  const shared = groups.filter((group) => groupIds.includes(group.id));
  return shared.length === 0 || shared.some((group) => givesToIn(group, id));
}
