import { thumbnailOf, type Wish } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { column } from "@/components/ui/column";
import { Glyph } from "@/components/ui/Glyph";
import { Panel } from "@/components/ui/Panel";
import { useIsLargeText } from "@/components/ui/room";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { Tappable, type TappableProps } from "@/components/ui/Tappable";
import { Txt } from "@/components/ui/Txt";
import { RADIUS, SPACE } from "@/constants/metrics";
import { TYPE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { useIsNarrow } from "./useIsNarrow";

interface WishCardProps {
  wish: Wish;
  isIdea?: boolean;
  /** Badges for the last line, and the same in words for screen readers. */
  badges?: ReactNode;
  state?: string;
  /** Makes the card's body a control. */
  press?: Pick<TappableProps, "onPress" | "role" | "checked">;
  /** A control of its own at the right edge. Null keeps its place, so that the title wraps the same without it. */
  action?: ReactNode;
  /** In place of an action, a drawing that is part of the body. */
  mark?: ReactNode;
}

const THUMB = 52;
const ACTION_WIDTH = 72;
const PADDING = 9;
const BADGE_PADDING = 8;
const STACKED_ACTION_HEIGHT = 52;

function Thumbnail({ wish, isIdea }: Pick<WishCardProps, "wish" | "isIdea">): ReactNode {
  const palette = usePalette();
  const ink = isIdea ? "warning" : "accent";
  return (
    <View aria-hidden style={[styles.thumb, { backgroundColor: palette.tint[ink] }]}>
      <Glyph name={isIdea ? "bulb-outline" : "gift-outline"} ink={ink} />
      {wish.photoUrl && (
        <ServerPhoto path={thumbnailOf(wish.photoUrl)} label="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** One compact row. It knows nothing of claims, and is as tall with badges and an action as without. */
export function WishCard({ wish, isIdea, badges, state, press, action, mark }: WishCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  // In large text the title takes the whole width, and the action shares the last line.
  const stacked = useIsLargeText();
  const scale = Math.min(Math.max(fontScale, 1), 2);
  const slot = action === undefined ? 0 : ACTION_WIDTH * Math.min(scale, 1.5);
  const lastLineHeight = TYPE.badge.lineHeight * scale + BADGE_PADDING;
  const actionBelow = stacked && action !== undefined;
  const hasLastLine = Boolean(badges) || wish.note !== null || actionBelow;
  const thumbnail = (wish.photoUrl !== null || !isNarrow) && <Thumbnail wish={wish} isIdea={isIdea} />;
  const host = wish.url && hostOf(wish.url);
  const note = wish.note?.replace(/\s+/g, " ");

  const content = (
    <>
      {!stacked && thumbnail}
      <View style={[styles.words, !hasLastLine && { paddingVertical: lastLineHeight / 2 }]}>
        <View style={[styles.head, !stacked && { marginRight: slot }]}>
          {stacked && thumbnail}
          <View style={column.fill}>
            <Txt kind="strong" numberOfLines={stacked ? 3 : 2}>
              {wish.title}
            </Txt>
            {(wish.priceText || host) && (
              <Txt kind="detail" ink="muted" numberOfLines={1}>
                {wish.priceText && <Txt kind="label">{wish.priceText}</Txt>}
                {wish.priceText && host && " · "}
                {host}
              </Txt>
            )}
          </View>
        </View>
        {hasLastLine && (
          <View
            style={[
              styles.lastLine,
              { height: lastLineHeight },
              action !== null && { marginRight: slot },
              actionBelow && { marginVertical: (STACKED_ACTION_HEIGHT - lastLineHeight) / 2 },
            ]}
          >
            {badges ? <View style={[styles.badges, { height: lastLineHeight }]}>{badges}</View> : null}
            {note && (
              <Txt
                kind="detail"
                ink="muted"
                numberOfLines={1}
                style={[styles.note, { lineHeight: lastLineHeight / scale }]}
              >
                {note}
              </Txt>
            )}
          </View>
        )}
      </View>
      {mark}
    </>
  );
  const label = [wish.title, isIdea && "idea", wish.priceText, host, note, state].filter(Boolean).join(", ");
  return (
    <Panel flush style={styles.card}>
      {press ? (
        <Tappable label={label} style={styles.body} {...press}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {action && (
        <View style={[styles.action, stacked ? styles.below : styles.beside, { width: slot }]}>{action}</View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: PADDING,
    paddingLeft: SPACE.md,
    paddingRight: PADDING + SPACE.xs,
    borderRadius: RADIUS.card,
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.control,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  words: { flex: 1 },
  head: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  // A note with no room for a few words beside the badges wraps out of sight.
  lastLine: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, overflow: "hidden" },
  badges: { flexDirection: "row", gap: SPACE.xs, maxWidth: "100%", paddingTop: 2 },
  note: { flexGrow: 1, flexBasis: 170 },
  action: {
    position: "absolute",
    right: PADDING,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  beside: { top: 0, bottom: 0 },
  below: { bottom: PADDING, height: STACKED_ACTION_HEIGHT },
});
