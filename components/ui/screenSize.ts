import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { WIDTH } from "@/constants/metrics";
import { ROOMY_FROM, TALL_FROM } from "@/constants/windowSizes";

const LARGE_TEXT_FROM = 1.3;

/** With a phone's text set this large, decoration is left out to make room for words. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FROM;
}

/** The width of the side pane, whose content has far less room than the window. */
export const PaneWidth = createContext<number | null>(null);

/** True where lines are short: on the smallest phones, in a slim pane, and in large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (use(PaneWidth) ?? width) < ROOMY_FROM || fontScale >= LARGE_TEXT_FROM;
}

/** A phone on its side, where whatever does not scroll must be slim. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  // An upright phone's browser is as short while its keyboard is open.
  return height < TALL_FROM && width >= TALL_FROM;
}

/** Whether there is room for the rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDTH.wide;
}
