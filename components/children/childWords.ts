import type { Child, GroupOverview, Person } from "@shared/api";
import { hasYear } from "@shared/input/date";
import type { Question } from "@/lib/ui/confirmation";
import { dateInWords } from "@/lib/wording/dateWords";
import { inSeries } from "@/lib/wording/words";

function birthdayInWords(date: string, today: string): string {
  if (!hasYear(date)) return `Birthday ${dateInWords(date, today)}`;
  return `${date > today ? "Due" : "Born"} ${dateInWords(date, today)}`;
}

/** One line for each thing that is known of a child. */
export function factsAbout(
  { birthday, shareBirthday, groupIds, parents }: Child,
  groups: GroupOverview[],
  viewerId: string,
  today: string,
): string[] {
  const coParents = parents.filter(({ id }) => id !== viewerId).map(({ name }) => name);
  const namesOf = (isIn: boolean): string =>
    inSeries(groups.filter(({ id }) => groupIds.includes(id) === isIn).map(({ name }) => name));
  const [shownIn, missingFrom] = [namesOf(true), namesOf(false)];
  return [
    birthday && `${birthdayInWords(birthday, today)}${shareBirthday ? " · In Events" : ""}`,
    shownIn !== "" && `Shown in ${shownIn}`,
    missingFrom !== "" && `Not shown in ${missingFrom}`,
    coParents.length > 0 && `Managed with ${inSeries(coParents)}`,
  ].filter((fact) => typeof fact === "string");
}

export const childDeletionQuestion = ({ name, parents }: Child): Question => ({
  title: `Delete ${name}'s profile?`,
  message:
    `Their list and the claims on it are deleted for good${parents.length > 1 ? ", for the other parents too" : ""}. ` +
    "Anyone who had claimed a gift is told.",
  confirmLabel: "Delete",
  destructive: true,
});

export const coParentQuestion = (child: Child, { name }: Person): Question => ({
  title: `Make ${name} a co-parent?`,
  message:
    `${name} will see every claim on ${child.name}'s list and who made it, even anonymous ones. ` +
    "They can edit the list, show it in their own groups, add co-parents and delete the profile.",
  confirmLabel: "Add co-parent",
});

export const parentRemovalQuestion = (child: Child, { name }: Person): Question => ({
  title: `Remove ${name} as a parent?`,
  message:
    `${name} will no longer manage ${child.name}'s list or see who claimed anonymously. ` +
    `${child.name} stays only in groups that have another parent.`,
  confirmLabel: "Remove",
  destructive: true,
});

export const steppingDownQuestion = ({ name }: Child): Question => ({
  title: "Step down as a parent?",
  message:
    `You'll no longer manage ${name}'s list, and only another parent can add you again. ` +
    `${name} stays only in groups that have another parent.`,
  confirmLabel: "Step down",
  destructive: true,
});
