import type { Summary } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { column } from "@/components/ui/column";
import { Panel } from "@/components/ui/Panel";
import { Portrait } from "@/components/ui/Portrait";
import { useIsLargeText } from "@/components/ui/room";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";
import { useStanding } from "./useStanding";

interface PersonCardProps {
  person: Summary;
  isAdmin?: boolean;
  /** Its place then says that it is a child's. */
  underParent?: boolean;
  /** A last line, for what the name and the place leave unsaid. */
  remark?: string;
  selected: boolean;
  onOpen: (personId: string) => void;
}

export function PersonCard(props: PersonCardProps): ReactNode {
  const { person, isAdmin, underParent, remark, selected, onOpen } = props;
  const isChild = person.type === "child";
  // Initials only repeat the name.
  const showsPortrait = !useIsLargeText() || person.avatarUrl !== null;
  const name = person.id === useMe().id ? `${person.name} (you)` : person.name;
  const { wishes, gifts, spoken } = useStanding(person, name);
  return (
    <Panel
      flush
      label={[spoken, isAdmin && "admin", isChild && "child", remark].filter(Boolean).join(", ")}
      selected={selected}
      onPress={() => onOpen(person.id)}
      style={styles.card}
    >
      {showsPortrait && <Portrait person={person} size={isChild ? 40 : 48} />}
      <View style={[column.fill, styles.words]}>
        <View style={styles.title}>
          <Txt kind={isChild ? "strong" : "name"} numberOfLines={2} style={styles.name}>
            {name}
          </Txt>
          {isAdmin && <Tag text="Admin" ink="accent" />}
          {isChild && !underParent && <Tag text="Child" ink="child" />}
          {gifts !== null && <Tag text={gifts} ink="success" icon="checkmark" />}
        </View>
        <Txt kind="detail" ink="muted">
          {wishes}
        </Txt>
        {remark ? (
          <Txt kind="detail" ink="muted">
            {remark}
          </Txt>
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  words: { gap: 2 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm, rowGap: 2 },
  name: { maxWidth: "100%" },
});
