export type Scheme = "light" | "dark";

/** The colours that text and icons come in. Each reaches 4.5:1 on the page and on a card. */
export const INKS = ["text", "muted", "accent", "child", "success", "warning", "danger"] as const;
export type Ink = (typeof INKS)[number];

/** Top and bottom of the page; the same twice for a solid colour. */
export type Wash = readonly [string, string];

export interface Palette extends Record<Ink, string> {
  scheme: Scheme;
  page: Wash;
  card: string;
  hairline: string;
  /** The edge of a field or an empty check: 3:1 on a card. */
  outline: string;
  /** Behind a filled button, with `onFill` on it. `success` and `danger` take `onFill` too. */
  fill: string;
  onFill: string;
  /** The ground of a badge in each ink. */
  tint: Record<Ink, string>;
  /** Too bright for text: stripes, bars and drawings only. */
  decoration: { coral: string; turquoise: string; gold: string };
  toast: { ground: string; text: string; action: string };
  scrim: string;
}

const DECORATION = { coral: "#FF6B6B", turquoise: "#4ECDC4", gold: "#F5B942" };

export const LIGHT: Palette = {
  scheme: "light",
  page: ["#FAFAFA", "#FAFAFA"],
  card: "#FFFFFF",
  hairline: "#E0E0E0",
  outline: "#879094",
  text: "#2D3436",
  muted: "#5F6A6E",
  accent: "#C5353C",
  child: "#057B75",
  success: "#017A62",
  warning: "#8A5A00",
  danger: "#C72B1F",
  fill: "#D34247",
  onFill: "#FFFFFF",
  tint: {
    text: "#EEEFEF",
    muted: "#EEEFF0",
    accent: "#FFEDED",
    child: "#EAF9F8",
    success: "#E3F6F1",
    warning: "#FEF3DC",
    danger: "#FCECEA",
  },
  decoration: DECORATION,
  toast: { ground: "#2D3436", text: "#FFFFFF", action: "#FFA8A8" },
  scrim: "rgba(0, 0, 0, 0.45)",
};

const DARK: Palette = {
  scheme: "dark",
  page: ["#121212", "#121212"],
  card: "#1E1E1E",
  hairline: "#333333",
  outline: "#737C80",
  text: "#FFFFFF",
  muted: "#B2BEC3",
  accent: "#FF6B6B",
  child: "#4ECDC4",
  success: "#00B894",
  warning: "#F5B942",
  danger: "#F65A49",
  fill: "#FF6B6B",
  onFill: "#1A1A1A",
  tint: {
    text: "#333333",
    muted: "#303132",
    accent: "#392727",
    child: "#243332",
    success: "#1A302C",
    warning: "#383122",
    danger: "#33201E",
  },
  decoration: DECORATION,
  toast: { ground: "#ECEFF1", text: "#1A1A1A", action: "#AD262E" },
  scrim: "rgba(0, 0, 0, 0.65)",
};

/** A coloured page is darker than the off-white one, so the inks go darker with it. */
const LIGHT_ON_COLOUR: Palette = {
  ...LIGHT,
  muted: "#515B5F",
  accent: "#AD262E",
  child: "#046660",
  success: "#016652",
  warning: "#7A4F00",
  danger: "#AE2318",
};

export const SWATCHES = {
  default: { label: "Plain", light: LIGHT.page, dark: DARK.page },
  blush: { label: "Blush", light: ["#FFE6E6", "#FFE6E6"], dark: ["#281517", "#281517"] },
  mint: { label: "Mint", light: ["#DDF5EA", "#DDF5EA"], dark: ["#0D211A", "#0D211A"] },
  sky: { label: "Sky", light: ["#DFEEFC", "#DFEEFC"], dark: ["#0E1B2B", "#0E1B2B"] },
  sand: { label: "Sand", light: ["#F7ECD7", "#F7ECD7"], dark: ["#221C10", "#221C10"] },
  sunset: { label: "Sunset", light: ["#FFEBC7", "#FFD9E2"], dark: ["#2E1B0B", "#2D1024"] },
  lagoon: { label: "Lagoon", light: ["#CFF7EC", "#D3E5FD"], dark: ["#072421", "#0D1836"] },
  lavender: { label: "Lavender", light: ["#E6DFFD", "#FDE4F2"], dark: ["#1C163A", "#2C1229"] },
} as const satisfies Record<string, { label: string } & Record<Scheme, Wash>>;
export type SwatchName = keyof typeof SWATCHES;

const CHRISTMAS: Record<Scheme, Palette> = {
  light: {
    ...LIGHT_ON_COLOUR,
    page: ["#DCEFE1", "#FDF3E4"],
    hairline: "#D3DFD3",
    accent: "#A8141F",
    fill: "#B71C26",
    tint: { ...LIGHT.tint, muted: "#D6E4D8" },
    decoration: { coral: "#D62F39", turquoise: "#2F9461", gold: "#E0A92E" },
  },
  dark: {
    ...DARK,
    page: ["#082116", "#1F0D10"],
    card: "#14231C",
    hairline: "#2A3F34",
    accent: "#F2C45A",
    fill: "#F2C45A",
    tint: { ...DARK.tint, muted: "#22342B", accent: "#2F3623" },
    decoration: { coral: "#F0545C", turquoise: "#49B980", gold: "#F2C45A" },
  },
};

/** Faint enough to lie behind text. */
export const SNOW: Record<Scheme, { flake: string; drift: string }> = {
  light: { flake: "rgba(47, 148, 97, 0.2)", drift: "rgba(255, 255, 255, 0.7)" },
  dark: { flake: "rgba(255, 255, 255, 0.16)", drift: "rgba(255, 255, 255, 0.04)" },
};

/** Christmas mode overrides the chosen background. */
export function paletteFor(scheme: Scheme, swatch: SwatchName, christmas: boolean): Palette {
  if (christmas) return CHRISTMAS[scheme];
  const light = swatch === "default" ? LIGHT : LIGHT_ON_COLOUR;
  return { ...(scheme === "dark" ? DARK : light), page: SWATCHES[swatch][scheme] };
}

/** The ground of the screens before sign-in. White text sits only on the first two stops. */
export const SIGN_IN_COLOURS = {
  light: ["#00776D", "#008176", "#5EEAD4"],
  dark: ["#03302C", "#04403A", "#0A6158"],
  text: "#FFFFFF",
} as const;

export const AVATAR_TINTS = {
  grounds: ["#5558D9", "#057B75", "#C2410C", "#8E44AD", "#1D6FB8", "#B8336A", "#3F7A2A", "#8A5A00"],
  text: "#FFFFFF",
} as const;

/** A scanner needs dark on light in either scheme. */
export const QR_PLATE = { ground: "#FFFFFF", ink: "#1A1A1A" } as const;

export const SWITCH_THUMB = "#FFFFFF";
export const CARD_SHADOW = "0 2px 8px rgba(0, 0, 0, 0.05)";
export const RAISED_SHADOW = "0 8px 24px rgba(0, 0, 0, 0.18)";
