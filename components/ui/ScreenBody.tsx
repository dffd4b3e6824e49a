import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { column } from "./column";
import { KeyboardScroll } from "./KeyboardScroll";

export interface ScreenBodyProps {
  /** False when the content scrolls by itself, as a `LongList` does. It then brings its own gutters. */
  scroll?: boolean;
  children?: ReactNode;
}

/** One column of cards. */
export function ScreenBody({ scroll = true, children }: ScreenBodyProps): ReactNode {
  if (!scroll) return <View style={[column.content, styles.fixed]}>{children}</View>;
  return <KeyboardScroll contentContainerStyle={[column.content, styles.cards]}>{children}</KeyboardScroll>;
}

const styles = StyleSheet.create({
  fixed: { flex: 1, paddingHorizontal: 0 },
  cards: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.section },
});
