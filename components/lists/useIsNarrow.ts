import { useWindowDimensions } from "react-native";
import { useIsLargeText } from "@/components/ui/room";

const ROOMY_FROM = 360;

/** On the smallest phones and in large text, pictures that only decorate give their room to words. */
export function useIsNarrow(): boolean {
  const largeText = useIsLargeText();
  return useWindowDimensions().width < ROOMY_FROM || largeText;
}
