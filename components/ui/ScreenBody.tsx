import { createContext, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { SPACE, WIDTH } from "@/constants/metrics";
import { column } from "./column";
import { HasGutters } from "./gutters";
import { KeyboardScroll } from "./KeyboardScroll";

export interface ScreenBodyProps {
  /** False when the content scrolls by itself, as a `LongList` does. It then brings its own gutters. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The empty room on each side of the column. A list reaches into it, so that it scrolls from there too. */
export const ColumnMargin = createContext(0);

function FixedColumn({ children }: { children: ReactNode }): ReactNode {
  const [margin, setMargin] = useState(0);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser gives a hidden screen no width.
    if (layout.width > 0) setMargin(Math.max(0, Math.floor((layout.width - WIDTH.content) / 2)));
  };
  return (
    <View style={column.fill} onLayout={measure}>
      <View style={[column.content, styles.fixed]}>
        <ColumnMargin value={margin}>{children}</ColumnMargin>
      </View>
    </View>
  );
}

/** One column of cards. */
export function ScreenBody({ scroll = true, children }: ScreenBodyProps): ReactNode {
  if (!scroll) return <FixedColumn>{children}</FixedColumn>;
  return (
    <KeyboardScroll contentContainerStyle={[column.content, styles.cards]}>
      <HasGutters value>{children}</HasGutters>
    </KeyboardScroll>
  );
}

const styles = StyleSheet.create({
  fixed: { flex: 1, paddingHorizontal: 0 },
  cards: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.section },
});
