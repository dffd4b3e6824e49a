import type { Href } from "expo-router";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { MOST_SCALE } from "@/constants/typography";
import { leaveScreen } from "@/lib/ui/navigation";
import { AppText } from "./AppText";
import { column } from "./column";
import { IconButton } from "./IconButton";
import { useIsShort } from "./screenSize";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as a `PersonAvatar`. */
  leading?: ReactNode;
  /** Buttons after the title. */
  actions?: ReactNode;
  /** Adds a back button, which leads here when the screen was opened by link. */
  backTo?: Href;
  large?: boolean;
}

/** Gives the headers below it a back button, for a pane whose way back is not the previous screen. */
export const BackAction = createContext<(() => void) | null>(null);

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  backTo,
  large: wantsLarge,
}: ScreenHeaderProps): ReactNode {
  const short = useIsShort();
  const large = wantsLarge && !short;
  const fit = { numberOfLines: short ? 1 : 2, maxFontSizeMultiplier: MOST_SCALE.frame };
  // A second line would break a lone word in the middle.
  const titleLines = large || !title.includes(" ") ? 1 : fit.numberOfLines;
  const goBack = use(BackAction) ?? (backTo === undefined ? null : () => leaveScreen(backTo));
  return (
    <View style={[column.content, styles.header, large && styles.large, short && styles.slim]}>
      {goBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        </View>
      )}
      {leading}
      <View style={column.fill}>
        <AppText kind={large ? "title" : "heading"} level={1} {...fit} numberOfLines={titleLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText kind={large ? "body" : "detail"} ink="muted" {...fit}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 68,
    paddingVertical: SPACE.md,
  },
  large: { minHeight: 80, paddingTop: SPACE.section },
  slim: { minHeight: 0, paddingVertical: SPACE.sm },
  // Lines the chevron, not its target, up with the gutter.
  back: { marginLeft: -14, marginRight: -SPACE.xs },
});
