import type { GroupEvent, GroupEventType } from "@shared/api";

/** The parts of an event that are picked and not typed. */
export type EventChoices = Pick<GroupEvent, "type" | "yearly" | "groupId" | "personId">;

export const repeatsByDefault = (type: GroupEventType): boolean => type !== "other";

const HOLIDAY =
  /\b(christmas|xmas|santa|easter|c?hanukk?ah|eid|diwali|kwanzaa|new year|valentine['’]?s day)\b/i;

/** For a new event whose type was not chosen. Left as a birthday, Christmas would be nobody's occasion. */
export const likelyType = (title: string): GroupEventType =>
  HOLIDAY.test(title) && !/birthday/i.test(title) ? "holiday" : "birthday";

export function storedChoices(event: GroupEvent | undefined, fallbackGroupId: string): EventChoices {
  const {
    type = "birthday",
    yearly = repeatsByDefault(type),
    groupId = fallbackGroupId,
    personId = null,
  } = event ?? {};
  return { type, yearly, groupId, personId };
}
