import { groupOf, type Label, type State } from "./state";

/** The date of every event that a history makes. Coverage is read on it. */
export const EVENT_DAY = "2030-12-24";

/** For how many people the viewer needs a gift on a group's next occasion. */
export function countToCover(state: State, viewer: Label, groupId: Label, giveTo?: Label[] | null) {
  const { members, children } = groupOf(state, groupId)!;
  const people = giveTo ?? [...members, ...children].filter((person) => person !== viewer);
  const events = state.events.filter(({ group }) => group === groupId);
  if (events.some(({ isForAll }) => isForAll)) return people.length;

  const dates = people.flatMap((person) => {
    if (events.some(({ birthdayOf }) => birthdayOf === person)) return EVENT_DAY;
    const birthday = state.news?.birthdays[person];
    if (!birthday?.shared) return [];
    return ["2030", "2031"].map((year) => year + birthday.date.slice(4)).find((date) => date >= EVENT_DAY)!;
  });
  const [next] = dates.sort();
  return next ? dates.filter((date) => date === next).length : people.length;
}
