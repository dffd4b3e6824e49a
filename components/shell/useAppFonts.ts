import { useFonts } from "expo-font";
import { FONT } from "@/constants/typography";
import { Inter_400Regular, Inter_600SemiBold, Inter_700Bold } from "./interFiles";

const FONT_FILES = {
  [FONT.regular]: Inter_400Regular,
  [FONT.semibold]: Inter_600SemiBold,
  [FONT.bold]: Inter_700Bold,
  [FONT.icons]: require("../../assets/fonts/GiftListIcons.ttf") as number,
};

/** True once the fonts have loaded or failed to: the app is usable in the system's font too. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
