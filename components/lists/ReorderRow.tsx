import type { Wish } from "@shared/api";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { useIsLargeText } from "@/components/ui/screenSize";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE, TARGET } from "@/constants/metrics";

interface ReorderRowProps {
  wish: Wish;
  index: number;
  count: number;
  Handle: ComponentType<PropsWithChildren>;
  onMove: (index: number) => void;
  /** Asks which position it should have. */
  onPlace: () => void;
}

export function ReorderRow({
  wish: { title },
  index,
  count,
  Handle,
  onMove,
  onPlace,
}: ReorderRowProps): ReactNode {
  const sideBySide = !useIsLargeText();
  return (
    <Panel flush style={styles.row}>
      <Handle>
        <View style={styles.handle}>
          <Icon name="reorder-two" size={24} ink="muted" />
        </View>
      </Handle>
      <Tappable
        label={`${title}, position ${index + 1} of ${count}. Choose a position`}
        onPress={onPlace}
        style={[styles.words, sideBySide && styles.line]}
      >
        <AppText kind="label" ink="muted">
          {index + 1}
        </AppText>
        <AppText kind="strong" numberOfLines={2} style={sideBySide && column.fill}>
          {title}
        </AppText>
      </Tappable>
      <View style={sideBySide && styles.arrows}>
        <IconButton
          icon="arrow-up"
          ink="accent"
          label={`Move ${title} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          ink="accent"
          label={`Move ${title} down`}
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACE.xs },
  handle: { width: TARGET, height: 56, alignItems: "center", justifyContent: "center" },
  words: { flex: 1, justifyContent: "center", paddingVertical: SPACE.xs },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  arrows: { flexDirection: "row" },
});
