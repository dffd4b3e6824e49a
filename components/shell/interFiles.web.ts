// Made by scripts/subset-fonts.ts. The browser draws other scripts in a font of its own.
export { default as Inter_400Regular } from "../../assets/fonts/Inter_400Regular.woff2";
export { default as Inter_600SemiBold } from "../../assets/fonts/Inter_600SemiBold.woff2";
export { default as Inter_700Bold } from "../../assets/fonts/Inter_700Bold.woff2";
