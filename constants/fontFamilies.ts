export const FONT = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  icons: "GiftListIcons",
} as const;
