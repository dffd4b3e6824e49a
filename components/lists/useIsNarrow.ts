import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 360;

/** On the smallest phones, pictures that only decorate give their room to words. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < ROOMY_FROM;
}
