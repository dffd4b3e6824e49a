import { FONT } from "./fontFamilies";

export { FONT };

export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  heading: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  name: { fontFamily: FONT.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 14 },
} as const;
export type TypeStyle = keyof typeof TYPE;

/** How far text follows the phone's text size. What is large already grows less, so that its words stay whole. */
export const MOST_SCALE = {
  text: 2,
  heading: 1.6,
  /** Titles, and whatever does not scroll away or cannot wrap. */
  frame: 1.3,
} as const;
