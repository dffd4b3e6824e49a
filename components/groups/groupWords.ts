import type { GroupMember, GroupOverview } from "@shared/api";
import { calendarDate } from "@shared/occurrences";
import { dateInWords } from "@/components/events/occasionWords";

export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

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

/** A line or two, enough to tell two members of one name apart. */
export function memberInWords({ joinedAt, children }: GroupMember, today: string): string {
  const joined = `Joined ${dateInWords(calendarDate(new Date(joinedAt)), today)} at ${timeOfDay(joinedAt)}`;
  return children.length === 0
    ? joined
    : `${joined}\nParent of ${inSeries(children.map(({ name }) => name))}`;
}
