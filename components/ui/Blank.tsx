import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import type { GlyphName } from "./Glyph";
import { useMissingGutter } from "./gutters";
import { IconDisc } from "./IconDisc";
import { useIsShort } from "./room";
import { Txt } from "./Txt";

const WORDS_WIDTH = 320;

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
  const gutter = useMissingGutter();
  const short = useIsShort();
  return (
    <View style={[styles.blank, { maxWidth: WORDS_WIDTH + 2 * gutter, paddingHorizontal: gutter }]}>
      {!short && <IconDisc icon={icon} ink={ink} size={80} style={styles.disc} />}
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
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.section,
  },
  disc: { marginBottom: SPACE.sm },
  buttons: { alignSelf: "stretch", gap: SPACE.md, marginTop: SPACE.lg },
});
