import type { GiftRecord } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE, TARGET } from "@/constants/metrics";
import { CardSlice } from "./CardSlice";

interface RecordRowProps {
  record: GiftRecord;
  isLast: boolean;
  onOpen: (recordId: string) => void;
}

/** A purchase whose claim is gone. */
export function RecordRow({ record, isLast, onOpen }: RecordRowProps): ReactNode {
  const { id, title, given } = record;
  const state = given ? "Given" : "Purchased, no longer claimed";
  return (
    <CardSlice isLast={isLast}>
      <Tappable label={`Details of ${title}, ${state}`} onPress={() => onOpen(id)} style={styles.row}>
        <View style={styles.mark}>
          <Icon name={given ? "gift" : "bag-check"} ink="success" />
        </View>
        <View style={styles.words}>
          <AppText kind="strong" ink="muted" numberOfLines={2}>
            {title}
          </AppText>
          <Tag text={state} ink={given ? "success" : "muted"} icon={given ? "gift-outline" : undefined} />
        </View>
        <View style={styles.mark}>
          <Icon name="ellipsis-horizontal" size={20} ink="muted" />
        </View>
      </Tappable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 10, paddingRight: SPACE.xs },
  mark: { width: TARGET, alignItems: "center" },
  words: { flex: 1, gap: SPACE.xs, padding: 10 },
});
