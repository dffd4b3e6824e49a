import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ListPane } from "@/components/lists/ListPane";
import { column } from "@/components/ui/column";
import { PaneScroll } from "@/components/ui/LongList";
import { BackAction } from "@/components/ui/ScreenHeader";
import { PaneWidth, useIsWide } from "@/components/ui/screenSize";
import { WIDTH } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useCloseList, useDropSpareTwin, usePaneMemories } from "./usePanes";

const SIDE = { least: 320, most: 420, share: 0.35 };

interface TwoPanesProps {
  /** Whose list is open. It comes from `?person=`, so it outlasts a rotation. */
  personId: string | undefined;
  groupId?: string;
  /** Fills the second pane while no list is open. */
  resting: ReactNode;
  /** The first pane. */
  children: ReactNode;
}

/** People on the left and a list on the right. Where only one fits, an open list covers the people. */
export function TwoPanes({ personId, groupId, resting, children }: TwoPanesProps): ReactNode {
  const palette = usePalette();
  const closeList = useCloseList();
  useDropSpareTwin();
  const memories = usePaneMemories();
  const wide = useIsWide();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(SIDE.most, Math.max(SIDE.least, Math.round(windowWidth * SIDE.share)));

  return (
    <View style={styles.panes}>
      {(wide || !personId) && (
        <View style={wide ? [styles.side, { width, borderColor: palette.hairline }] : column.fill}>
          <PaneWidth value={wide ? width : null}>
            <PaneScroll value={memories.people}>{children}</PaneScroll>
          </PaneWidth>
        </View>
      )}
      {(wide || personId !== undefined) && (
        <View style={column.fill}>
          <PaneWidth value={wide ? windowWidth - WIDTH.rail - width : null}>
            <BackAction value={wide ? null : closeList}>
              {personId ? (
                <ListPane key={personId} ownerId={personId} groupId={groupId} />
              ) : (
                <PaneScroll value={memories.resting}>{resting}</PaneScroll>
              )}
            </BackAction>
          </PaneWidth>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  side: { borderRightWidth: 1 },
});
