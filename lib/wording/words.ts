export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${count.toLocaleString("en")} ${count === 1 ? one : many}`;

/** "7 wishes · 4 available". Where it must wrap, it does so between the facts. */
export const inOneLine = (facts: (string | false)[]): string =>
  facts.flatMap((fact) => (fact ? fact.replaceAll(" ", "\u00a0") : [])).join(" · ");

/** "Ann, Bo and Cy", or past `most` of them "Ann, Bo, Cy and 4 more". */
export function inSeries(names: string[], most: number = 3): string {
  const parts = names.length > most + 1 ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return parts.length < 2
    ? parts.join("")
    : `${parts.slice(0, -1).join(", ")} and ${parts[parts.length - 1]}`;
}
