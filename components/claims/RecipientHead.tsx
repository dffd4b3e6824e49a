import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openListFromClaims } from "@/components/lists/addresses";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText } from "@/components/ui/screenSize";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE, TARGET } from "@/constants/metrics";
import type { RecipientLine } from "./giftLines";

export function RecipientHead({ line }: { line: RecipientLine }): ReactNode {
  const { recipient, hasList, total } = line;
  const largeText = useIsLargeText();
  return (
    <View style={styles.person}>
      {!largeText && <PersonAvatar person={recipient} size={28} />}
      <View style={styles.words}>
        <AppText kind="strong" level={2} numberOfLines={2} style={styles.shrinking}>
          {recipient.name}
        </AppText>
        <AppText kind="detail" ink="muted" style={styles.shrinking}>
          {total}
        </AppText>
      </View>
      {hasList && (
        <Tappable
          label={`Open ${recipient.name}'s list`}
          onPress={() => openListFromClaims(recipient.id)}
          style={styles.open}
        >
          <Icon name="chevron-forward" size={18} ink="muted" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  shrinking: { flexShrink: 1, maxWidth: "100%" },
  open: { alignItems: "center", justifyContent: "center" },
});
