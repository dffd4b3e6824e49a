import type { Occasion, OccasionType } from "@shared/api";

/** The parts of an event that are picked and not typed. */
export type OccasionChoices = Pick<Occasion, "type" | "yearly" | "groupId" | "personId">;

export const repeatsByDefault = (type: OccasionType): boolean => type !== "other";

export function openingChoices(occasion: Occasion | undefined, fallbackGroupId: string): OccasionChoices {
  const {
    type = "birthday",
    yearly = repeatsByDefault(type),
    groupId = fallbackGroupId,
    personId = null,
  } = occasion ?? {};
  return { type, yearly, groupId, personId };
}

export const choicesDiffer = (a: OccasionChoices, b: OccasionChoices): boolean =>
  (Object.keys(a) as (keyof OccasionChoices)[]).some((name) => a[name] !== b[name]);
