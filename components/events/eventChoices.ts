import type { GroupEvent, GroupEventType } from "@shared/api";

/** The parts of an event that are picked and not typed. */
export type EventChoices = Pick<GroupEvent, "type" | "yearly" | "groupId" | "personId">;

export const repeatsByDefault = (type: GroupEventType): boolean => type !== "other";

export function storedChoices(event: GroupEvent | undefined, fallbackGroupId: string): EventChoices {
  const {
    type = "birthday",
    yearly = repeatsByDefault(type),
    groupId = fallbackGroupId,
    personId = null,
  } = event ?? {};
  return { type, yearly, groupId, personId };
}
