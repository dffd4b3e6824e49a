import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { useIsLargeText } from "./screenSize";

interface TagProps {
  text: string;
  ink?: Ink;
  icon?: IconName;
  /** For screen readers, when the icon adds to the words. */
  label?: string;
}

/** A badge: a few words in a colour, on a tint of it. */
export function Tag({ text, ink = "muted", icon, label }: TagProps): ReactNode {
  const palette = usePalette();
  const largeText = useIsLargeText();
  return (
    <View
      {...(label && { role: "img", "aria-label": label, accessible: true })}
      style={[styles.tag, { backgroundColor: palette.tint[ink] }]}
    >
      {icon && <Icon name={icon} size={13} ink={ink} />}
      <AppText kind="badge" ink={ink} numberOfLines={largeText ? undefined : 1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    flexShrink: 1,
    maxWidth: "100%",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  text: { flexShrink: 1 },
});
