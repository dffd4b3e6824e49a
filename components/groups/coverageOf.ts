import type { GroupOverview, Summary } from "@shared/api";

/** For how many of these people the viewer has a gift. */
export function coverageOf(people: Summary[], viewerId: string): GroupOverview["coverage"] {
  const counted = people.filter(({ id }) => id !== viewerId);
  return { covered: counted.filter(({ myClaimCount }) => myClaimCount).length, total: counted.length };
}
