import type { GroupOverview } from "@shared/api";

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
