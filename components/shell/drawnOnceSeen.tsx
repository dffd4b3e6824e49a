import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";

function OnceSeen({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  // On a phone, a swipe back uncovers a screen before it has the focus.
  const [wasSeen, setSeen] = useState(isFocused || Platform.OS !== "web");
  if (isFocused && !wasSeen) setSeen(true);
  return wasSeen && children;
}

/** A stack's `screenLayout`. A list that is opened by link does not wait for the screen beneath it to be drawn. */
export const drawnOnceSeen = ({ children }: PropsWithChildren): ReactElement => (
  <OnceSeen>{children}</OnceSeen>
);
