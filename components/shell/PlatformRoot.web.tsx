import type { ReactNode } from "react";
import { enableScreens } from "react-native-screens";

// Without this, hidden tabs stay reachable by keyboard.
enableScreens(true);

/** Leaves out the gesture and keyboard libraries, which would double the first download. */
export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}
