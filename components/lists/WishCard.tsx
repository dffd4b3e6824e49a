import { thumbnailOf, type Wish } from "@shared/api";
import { hostOf } from "@shared/input/link";
import { lacksName } from "@shared/input/link-title";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { quantityInWords } from "@/components/claims/jointWords";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { useIsLargeText, useIsNarrow } from "@/components/ui/screenSize";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { Tag } from "@/components/ui/Tag";
import { Tappable, type TappableProps } from "@/components/ui/Tappable";
import { RADIUS, SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { TYPE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";

export type Remark = { text: string; ink: Ink };

interface WishCardProps {
  wish: Wish;
  isIdea?: boolean;
  /** Someone else has seen to it, so it steps back behind the free ones. */
  taken?: boolean;
  /** Badges for the last line, and the same in words for screen readers. */
  badges?: ReactNode;
  state?: string;
  /** Makes the card's body a control. */
  press?: Pick<TappableProps, "onPress" | "role" | "checked">;
  /** A control of its own at the right edge. Null keeps its place, so that the title wraps the same without it. */
  action?: ReactNode;
  /** A word in the place that a null action keeps. */
  remark?: Remark;
  /** In place of an action, a drawing that is part of the body. */
  mark?: ReactNode;
}

const THUMB = { roomy: 52, narrow: 40 };
const ACTION_WIDTH = 72;
const PADDING = 9;
const BADGE_PADDING = 8;

function Thumbnail({ wish: { photoUrl }, taken }: Pick<WishCardProps, "wish" | "taken">): ReactNode {
  const backgroundColor = usePalette().tint.muted;
  const size = useIsNarrow() ? THUMB.narrow : THUMB.roomy;
  if (!photoUrl) return null;
  return (
    <View
      aria-hidden
      style={[styles.thumb, { width: size, height: size, backgroundColor }, taken && styles.faded]}
    >
      <Icon name="gift-outline" ink="muted" />
      <ServerPhoto path={thumbnailOf(photoUrl)} label="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

function Headline({
  wish,
  taken,
  lines,
}: Pick<WishCardProps, "wish" | "taken"> & { lines: number }): ReactNode {
  const { title } = wish;
  // A wish without a name is called by its host already.
  const url = lacksName(wish) ? null : wish.url;
  const facts = [quantityInWords(wish), wish.priceText].filter(Boolean).join(" · ");
  return (
    <View style={column.fill}>
      <AppText kind="strong" ink={taken ? "muted" : "text"} numberOfLines={lines}>
        {title}
      </AppText>
      {Boolean(facts || url) && (
        <AppText kind="detail" ink="muted" numberOfLines={1}>
          <AppText kind="label" ink={taken ? "muted" : "text"}>
            {facts}
          </AppText>
          {facts && url ? " · " : null}
          {url && hostOf(url)}
        </AppText>
      )}
    </View>
  );
}

const noteOf = ({ note }: Wish): string | undefined => note?.replace(/\s+/g, " ");

function Body({ wish, isIdea, state, press, mark, children }: PropsWithChildren<WishCardProps>): ReactNode {
  const { title, priceText, url } = wish;
  const spoken = [
    title,
    isIdea && "idea",
    quantityInWords(wish),
    priceText,
    url && hostOf(url),
    noteOf(wish),
    state,
  ];
  const content = (
    <>
      {children}
      {mark}
    </>
  );
  if (!press) return <View style={styles.body}>{content}</View>;
  return (
    <Tappable label={spoken.filter(Boolean).join(", ")} style={styles.body} {...press}>
      {content}
    </Tappable>
  );
}

/** As tall with badges and an action as without, so that a claim moves nothing. */
function CompactCard(props: WishCardProps): ReactNode {
  const { wish, taken, badges, action, remark } = props;
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const slot = action === undefined ? 0 : ACTION_WIDTH * scale;
  const height = TYPE.badge.lineHeight * scale + BADGE_PADDING;
  const hasLastLine = Boolean(badges) || wish.note !== null;
  return (
    <>
      <Body {...props}>
        <Thumbnail wish={wish} taken={taken} />
        <View style={[column.fill, !hasLastLine && { paddingVertical: height / 2 }]}>
          <View style={styles.head}>
            <Headline wish={wish} taken={taken} lines={2} />
            <View style={[styles.slot, { width: slot }]}>
              {remark && (
                <AppText kind="badge" ink={remark.ink} centered>
                  {remark.text}
                </AppText>
              )}
            </View>
          </View>
          {hasLastLine && (
            <View style={[styles.lastLine, { height }, action !== null && { marginRight: slot }]}>
              {badges ? <View style={[styles.badges, { height }]}>{badges}</View> : null}
              {wish.note && (
                <AppText
                  kind="detail"
                  ink="muted"
                  numberOfLines={1}
                  style={[styles.note, Boolean(action) && styles.neededNote, { lineHeight: height / scale }]}
                >
                  {noteOf(wish)}
                </AppText>
              )}
            </View>
          )}
        </View>
      </Body>
      {action && <View style={[styles.actionBeside, { width: slot }]}>{action}</View>}
    </>
  );
}

/** For large text: the title has the whole width, and the line beneath wraps rather than cut a badge short. */
function StackedCard(props: WishCardProps): ReactNode {
  const { wish, taken, badges, action, remark } = props;
  return (
    <>
      <Body {...props}>
        <View style={column.fill}>
          <View style={[styles.head, styles.spaced]}>
            <Thumbnail wish={wish} taken={taken} />
            <Headline wish={wish} taken={taken} lines={3} />
          </View>
          {wish.note && (
            <AppText kind="detail" ink="muted" numberOfLines={1}>
              {noteOf(wish)}
            </AppText>
          )}
        </View>
      </Body>
      {(Boolean(badges) || action !== undefined) && (
        <View style={[styles.foot, action !== undefined && styles.footForAction]}>
          {/* The body's label already says these. */}
          <View aria-hidden style={styles.wrappingBadges}>
            {badges}
            {remark && <Tag {...remark} />}
          </View>
          {action && <View style={styles.actionBelow}>{action}</View>}
        </View>
      )}
    </>
  );
}

/** One row of a list. It knows nothing of claims. */
export function WishCard(props: WishCardProps): ReactNode {
  const Card = useIsLargeText() ? StackedCard : CompactCard;
  return (
    <Panel flush style={[styles.card, props.taken && styles.takenCard]}>
      <Card {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  takenCard: { backgroundColor: "transparent", boxShadow: "none" },
  faded: { opacity: 0.55 },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: PADDING,
    paddingLeft: SPACE.md,
    paddingRight: PADDING + SPACE.xs,
    borderRadius: RADIUS.card,
  },
  thumb: { borderRadius: RADIUS.control, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  head: { flexDirection: "row", alignItems: "center" },
  spaced: { gap: SPACE.md },
  // In line with the actions, which lie outside the body's padding.
  slot: { left: SPACE.xs },
  // A note with no room for a few words beside the badges wraps out of sight.
  lastLine: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, overflow: "hidden" },
  badges: { flexDirection: "row", maxWidth: "100%", paddingTop: 2 },
  note: { flexGrow: 1, flexBasis: 170 },
  neededNote: { flexBasis: 48 },
  actionBeside: {
    position: "absolute",
    top: 0,
    right: PADDING,
    bottom: 0,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACE.xs,
    marginTop: -SPACE.xs,
    marginHorizontal: SPACE.md,
    marginBottom: PADDING,
  },
  footForAction: { minHeight: 52 },
  wrappingBadges: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, maxWidth: "100%" },
  actionBelow: { minWidth: ACTION_WIDTH, marginLeft: "auto" },
});
