/** The page declares these families: see scripts/build/fonts.ts. */
const withStandIns = (family: string): string =>
  `"${family}", "${family}_Arial", "${family}_Roboto", sans-serif`;

export const FONT = {
  regular: withStandIns("Inter_400Regular"),
  semibold: withStandIns("Inter_600SemiBold"),
  bold: withStandIns("Inter_700Bold"),
  icons: "GiftListIcons",
} as const;
