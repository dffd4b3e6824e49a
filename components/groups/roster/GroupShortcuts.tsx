import type { Group } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useIsWide } from "@/components/ui/screenSize";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { groupPageAddress } from "../addresses";
import { useShowBeside } from "../usePanes";

function Shortcut({
  title,
  icon,
  onPress,
}: {
  title: string;
  icon: IconName;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <Tappable
      label={title}
      onPress={onPress}
      style={[styles.shortcut, { backgroundColor: palette.tint.accent }]}
    >
      <Icon name={icon} size={18} ink="accent" />
      <AppText kind="label" ink="accent">
        {title}
      </AppText>
    </Tappable>
  );
}

export function GroupShortcuts({ group: { id, role } }: { group: Group }): ReactNode {
  const wide = useIsWide();
  const showList = useShowBeside();
  // With two panes, the feed is what shows when no list does.
  const openActivity = (): void =>
    wide ? showList(undefined) : router.push(groupPageAddress(id, "activity"));
  return (
    <View style={styles.row}>
      <Shortcut title="Activity" icon="pulse-outline" onPress={openActivity} />
      {role === "admin" && (
        <>
          <Shortcut
            title="Invite"
            icon="person-add-outline"
            onPress={() => router.push(groupPageAddress(id, "invite"))}
          />
          <Shortcut
            title="Settings"
            icon="settings-outline"
            onPress={() => router.push(groupPageAddress(id, "settings"))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6, minWidth: 92 },
  shortcut: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: 6,
  },
});
