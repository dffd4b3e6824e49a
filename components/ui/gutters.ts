import { createContext, use } from "react";
import { SPACE } from "@/constants/metrics";

/** True inside whatever already keeps its content clear of the screen's sides. */
export const HasGutters = createContext(false);

/** The side margin for a part that is used both inside gutters and in place of a list that brings its own. */
export function useMissingGutter(): number {
  return use(HasGutters) ? 0 : SPACE.gutter;
}
