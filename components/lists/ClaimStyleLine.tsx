import type { Person } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Icon } from "@/components/ui/Icon";
import { InlineSwitch } from "@/components/ui/Rows";
import { SPACE, TARGET } from "@/constants/metrics";
import { changePreferences, usePreferences } from "@/lib/session/preferences";

/** One line of one height before and after the first claim, so that the rows beneath stay put. */
export function ClaimStyleLine({ owner, asParent }: { owner: Person; asParent: boolean }): ReactNode {
  const { claimAnonymously } = usePreferences();
  if (claimAnonymously !== undefined)
    return (
      <InlineSwitch
        title="Claim anonymously"
        icon="person-circle-outline"
        checked={claimAnonymously}
        onChange={(checked) => changePreferences({ claimAnonymously: checked })}
      />
    );
  return (
    <View style={styles.promise}>
      <Icon name="shield-checkmark-outline" size={18} ink="muted" />
      <AppText kind="detail" ink="muted" numberOfLines={2} style={column.fill}>
        {asParent ? "As a parent, you see every claim." : `Claims stay hidden from ${owner.name}.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  promise: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, minHeight: TARGET },
});
