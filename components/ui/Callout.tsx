import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { column } from "./column";
import { Icon, type IconName } from "./Icon";
import { useIsLargeText, useIsNarrow } from "./screenSize";

interface CalloutProps {
  text: string;
  /** In "danger" it is announced as an error. */
  ink?: Ink;
  icon?: IconName;
  action?: ReactNode;
}

export function Callout({ text, ink = "muted", icon, action }: CalloutProps): ReactNode {
  const palette = usePalette();
  const largeText = useIsLargeText();
  const wraps = useIsNarrow() && Boolean(action);
  const isError = ink === "danger";

  // Only a browser reads an alert out by itself.
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);

  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.callout, wraps && styles.wrapping, { backgroundColor: palette.tint[ink] }]}
    >
      {!largeText && !wraps && (
        <Icon
          name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
          size={20}
          ink={ink}
        />
      )}
      <AppText kind="detail" style={[styles.text, wraps ? column.yielding : column.fill]}>
        {text}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  text: { paddingVertical: SPACE.md },
});
