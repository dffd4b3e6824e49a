import type { GroupMember, GroupOverview } from "@shared/api";
import { asSearchable } from "@shared/input/text";
import { calendarDate } from "@shared/occurrences";
import { dateInWords } from "@/components/events/occasionWords";

export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

/** "7 wishes · 4 available". Where it must wrap, it does so between the facts. */
export const inOneLine = (facts: (string | false)[]): string =>
  facts.flatMap((fact) => (fact ? fact.replaceAll(" ", "\u00a0") : [])).join(" · ");

export const coverageInWords = ({ covered, total }: GroupOverview["coverage"]): string =>
  `You have gifts for ${covered.toLocaleString("en")} of ${total.toLocaleString("en")}`;

/** "Ann, Bo and Cy", or past `most` of them "Ann, Bo, Cy and 4 more". */
export function inSeries(names: string[], most: number = 3): string {
  const parts = names.length > most + 1 ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return parts.length < 2
    ? parts.join("")
    : `${parts.slice(0, -1).join(", ")} and ${parts[parts.length - 1]}`;
}

const clock = new Intl.DateTimeFormat("en-GB", { hour: "2-digit", minute: "2-digit" });

/** The device's time of day at a moment that the server recorded. */
export const timeOfDay = (moment: string): string => clock.format(new Date(moment));

const PLACES = ["First", "Second", "Third", "Fourth"];

/** "Second Sam to join", or nothing for a name that only one member has. Members come as they joined. */
export function namesakeInWords(member: GroupMember, members: GroupMember[]): string | undefined {
  const sought = asSearchable(member.name);
  const namesakes = members.filter(({ name }) => asSearchable(name) === sought);
  if (namesakes.length < 2) return undefined;
  const place = namesakes.findIndex(({ id }) => id === member.id);
  return place < PLACES.length
    ? `${PLACES[place]} ${member.name} to join`
    : `${member.name} number ${place + 1} to join`;
}

export const parenthoodInWords = ({ children }: GroupMember): string | undefined =>
  children.length > 0 ? `Parent of ${inSeries(children.map(({ name }) => name))}` : undefined;

/** A few lines, enough to tell two members of one name apart. */
export function memberInWords(member: GroupMember, members: GroupMember[], today: string): string {
  const { joinedAt } = member;
  const joined = `Joined ${dateInWords(calendarDate(new Date(joinedAt)), today)} at ${timeOfDay(joinedAt)}`;
  return [joined, namesakeInWords(member, members), parenthoodInWords(member)].filter(Boolean).join("\n");
}
