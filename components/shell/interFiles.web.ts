// Made by scripts/subset-fonts.ts. The browser draws other scripts in a font of its own.
export const Inter_400Regular = require("../../assets/fonts/Inter_400Regular.woff2") as number;
export const Inter_600SemiBold = require("../../assets/fonts/Inter_600SemiBold.woff2") as number;
export const Inter_700Bold = require("../../assets/fonts/Inter_700Bold.woff2") as number;
