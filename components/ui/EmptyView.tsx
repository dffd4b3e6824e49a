import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { AppText } from "./AppText";
import { useMissingGutter } from "./gutters";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { useIsShort } from "./screenSize";

const WORDS_WIDTH = 320;

interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  ink?: Ink;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty state. */
export function EmptyView({ icon, title, message, ink = "accent", children }: EmptyViewProps): ReactNode {
  const gutter = useMissingGutter();
  const short = useIsShort();
  return (
    <View style={[styles.view, { maxWidth: WORDS_WIDTH + 2 * gutter, paddingHorizontal: gutter }]}>
      {!short && <IconDisc icon={icon} ink={ink} size={80} style={styles.disc} />}
      <AppText kind="heading" level={2} centered>
        {title}
      </AppText>
      {message ? (
        <AppText ink="muted" centered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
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
