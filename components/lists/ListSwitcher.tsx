import type { Child } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { column } from "@/components/ui/column";
import { SPACE } from "@/constants/metrics";
import { useMe } from "@/context/session";

interface ListSwitcherProps {
  ownerId: string;
  myChildren: Child[];
}

/** Chooses between a parent's own list and their children's. The choice lives in the address. */
export function ListSwitcher({ ownerId, myChildren }: ListSwitcherProps): ReactNode {
  const me = useMe();
  if (myChildren.length === 0) return null;
  return (
    <View style={[column.content, styles.edgeToEdge, ownerId === me.id && styles.aboveQuickAdd]}>
      <ChipStrip
        label="Whose list"
        options={[
          { value: me.id, label: "Me" },
          ...myChildren.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={ownerId}
        onChange={(id) => router.setParams({ child: id === me.id ? undefined : id })}
      >
        <ActionButton
          title="Children"
          label="Manage children"
          look="quiet"
          compact
          onPress={() => router.push("/children")}
        />
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { paddingHorizontal: 0 },
  aboveQuickAdd: { marginBottom: SPACE.xs },
});
