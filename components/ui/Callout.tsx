import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Glyph, type GlyphName } from "./Glyph";
import { Txt } from "./Txt";

interface CalloutProps {
  text: string;
  /** In "danger" it is announced as an error. */
  ink?: Ink;
  icon?: GlyphName;
  action?: ReactNode;
}

export function Callout({ text, ink = "muted", icon, action }: CalloutProps): ReactNode {
  const palette = usePalette();
  const isError = ink === "danger";
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.callout, { backgroundColor: palette.tint[ink] }]}
    >
      <Glyph
        name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
        size={20}
        ink={ink}
      />
      <Txt kind="detail" style={styles.text}>
        {text}
      </Txt>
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
  text: { flex: 1, paddingVertical: SPACE.md },
});
