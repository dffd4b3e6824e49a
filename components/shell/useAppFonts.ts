import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { FONT } from "@/constants/typography";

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
