import type { GroupMember, GroupOverview } from "@shared/api";
import { asSearchable } from "@shared/input/text";
import { calendarDate } from "@shared/occurrences";
import { dateInWords, timeOfDay } from "@/lib/wording/dateWords";
import { inSeries } from "@/lib/wording/words";

export function coverageInWords({ covered, total, occasion }: GroupOverview["coverage"]): string {
  const counts = `Gifts chosen for ${covered.toLocaleString("en")} of ${total.toLocaleString("en")} people`;
  const words = total > 1 ? counts : covered ? "Gift chosen" : "No gift chosen yet";
  return occasion ? `${occasion.title}: ${words.toLowerCase()}` : words;
}

const ORDINALS = ["First", "Second", "Third", "Fourth"];

// Cached, because normalising a large group's names again for every row would drop frames.
const comparableNames = new WeakMap<GroupMember[], string[]>();

function namesakesOf({ name }: GroupMember, members: GroupMember[]): GroupMember[] {
  const names = comparableNames.get(members) ?? members.map((other) => asSearchable(other.name));
  comparableNames.set(members, names);
  const wanted = asSearchable(name);
  return members.filter((_, index) => names[index] === wanted);
}

/** "Second Sam to join", or nothing for a name that only one member has. Members are in joining order. */
export function namesakeInWords(member: GroupMember, members: GroupMember[]): string | undefined {
  const namesakes = namesakesOf(member, members);
  if (namesakes.length < 2) return undefined;
  const place = namesakes.findIndex(({ id }) => id === member.id);
  return place < ORDINALS.length
    ? `${ORDINALS[place]} ${member.name} to join`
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
