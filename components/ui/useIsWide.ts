import { useWindowDimensions } from "react-native";
import { WIDTH } from "@/constants/metrics";

/** Whether there is room for the rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDTH.wide;
}
