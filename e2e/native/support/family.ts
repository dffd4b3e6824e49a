import type { GroupEventInput } from "@shared/api";
import { calendarDate } from "@shared/occurrences";
import { addDays } from "date-fns/addDays";
import { person } from "./index";

export const inDays = (days: number): string => calendarDate(addDays(new Date(), days));

/** Ann and Bo in one group, and a wish of Ann's. */
export async function family() {
  const [ann, bo] = await Promise.all([person("Ann"), person("Bo")]);
  const group = await ann.createGroup("Family", [bo]);
  const mug = await ann.addWish("Blue mug");
  const addEvent = (title: string, days: number, rest: Partial<GroupEventInput> = {}) =>
    ann.addEvent({ groupId: group.id, title, date: inDays(days), type: "other", yearly: false, ...rest });
  return { ann, bo, group, mug, addEvent };
}
