import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Glyph, type GlyphName } from "./Glyph";
import { useIsShort } from "./room";
import { Txt } from "./Txt";

interface BlankProps {
  icon: GlyphName;
  title: string;
  /** What to do next. */
  message?: string;
  ink?: Ink;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty state. */
export function Blank({ icon, title, message, ink = "accent", children }: BlankProps): ReactNode {
  const palette = usePalette();
  const short = useIsShort();
  return (
    <View style={styles.blank}>
      {!short && (
        <View style={[styles.disc, { backgroundColor: palette.tint[ink] }]}>
          <Glyph name={icon} size={38} ink={ink} />
        </View>
      )}
      <Txt kind="heading" level={2} centered>
        {title}
      </Txt>
      {message ? (
        <Txt ink="muted" centered>
          {message}
        </Txt>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 40,
  },
  disc: {
    width: 84,
    height: 84,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
  buttons: { alignSelf: "stretch", gap: SPACE.md, marginTop: SPACE.lg },
});
