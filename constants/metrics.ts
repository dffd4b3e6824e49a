export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const RADIUS = { badge: 8, control: 12, card: 16, chip: 20, sheet: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const WIDTH = {
  /** From here the tabs are a rail, and a group and a list stand side by side. */
  wide: 768,
  content: 720,
  form: 520,
  dialog: 440,
  rail: 96,
} as const;
