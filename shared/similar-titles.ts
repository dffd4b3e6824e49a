import { asSearchable } from "./input/text";

/** Between spaces, so that only whole words match. */
export const comparableTitle = (title: string): string =>
  ` ${asSearchable(title)
    .split(/[\s.,;:!?()"“”-]+/)
    .filter(Boolean)
    .join(" ")} `;

/** Whether two results of `comparableTitle` may be the same gift: the words of one are part of the other. */
export const soundAlike = (a: string, b: string): boolean => a.includes(b) || b.includes(a);
