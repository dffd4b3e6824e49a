import type { Summary } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText, useIsNarrow } from "@/components/ui/screenSize";
import { Tag } from "@/components/ui/Tag";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useGiftSummary } from "./useGiftSummary";
import { WishPhotos } from "./WishPhotos";

interface PersonCardProps {
  person: Summary;
  isAdmin?: boolean;
  /** Indented under a parent, which already shows that this is a child. */
  underParent?: boolean;
  /** An extra line, such as "Parent of Kit". */
  remark?: string;
  selected: boolean;
  onOpen: (personId: string) => void;
}

export function PersonCard(props: PersonCardProps): ReactNode {
  const { person, isAdmin, underParent, remark, selected, onOpen } = props;
  const isChild = person.type === "child";
  // Initials only repeat the name.
  const showsAvatar = !useIsLargeText() || person.avatarUrl !== null;
  const isNarrow = useIsNarrow();
  const name = person.id === useMe().id ? `${person.name} (you)` : person.name;
  const { wishes, gifts, spoken } = useGiftSummary(person, name);
  return (
    <Panel
      flush
      label={[spoken, isAdmin && "admin", isChild && "child", remark].filter(Boolean).join(", ")}
      selected={selected}
      onPress={() => onOpen(person.id)}
      style={styles.card}
    >
      {showsAvatar && <PersonAvatar person={person} size={isChild ? 40 : 48} />}
      <View style={[column.fill, styles.words]}>
        <View style={styles.title}>
          <AppText kind={isChild ? "strong" : "name"} numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {isAdmin && <Tag text="Admin" />}
          {isChild && !underParent && <Tag text="Child" ink="child" />}
        </View>
        <AppText kind="detail" ink="muted">
          {wishes}
        </AppText>
        {remark ? (
          <AppText kind="detail" ink="muted">
            {remark}
          </AppText>
        ) : null}
        {gifts !== null && <Tag text={gifts} ink="success" icon="checkmark" />}
      </View>
      {!isNarrow && <WishPhotos ownerId={person.id} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  words: { gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm, rowGap: 2 },
  name: { maxWidth: "100%" },
});
