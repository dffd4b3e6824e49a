import { thumbnailOf, type Wish } from "@shared/api";
import { hostOf } from "@shared/input/link";
import { lacksName } from "@shared/input/link-title";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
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

const PHOTO_WIDTH = { roomy: 80, narrow: 60 };
const ACTION_WIDTH = 72;
const PADDING = 9;
const BADGE_PADDING = 8;

function Thumbnail({
  wish: { photoUrl },
  taken,
  style,
}: Pick<WishCardProps, "wish" | "taken"> & { style: StyleProp<ViewStyle> }): ReactNode {
  const backgroundColor = usePalette().tint.muted;
  if (!photoUrl) return null;
  return (
    <View aria-hidden style={[styles.thumb, style, { backgroundColor }]}>
      {!taken && <Icon name="gift-outline" ink="muted" />}
      <ServerPhoto
        path={thumbnailOf(photoUrl)}
        label=""
        style={[StyleSheet.absoluteFill, taken && styles.faded]}
      />
    </View>
  );
}

function Headline({
  wish,
  isIdea,
  taken,
  lines,
}: Pick<WishCardProps, "wish" | "isIdea" | "taken"> & { lines: number }): ReactNode {
  const { title } = wish;
  // A wish without a name is called by its host already.
  const url = lacksName(wish) ? null : wish.url;
  const facts = [quantityInWords(wish), wish.priceText].filter(Boolean).join(" · ");
  return (
    <View style={column.fill}>
      <AppText kind="strong" ink={taken ? "muted" : "text"} numberOfLines={lines}>
        {title}
      </AppText>
      {Boolean(isIdea || facts || url) && (
        <AppText kind="detail" ink="muted" numberOfLines={1}>
          {isIdea && (
            <AppText kind="label" ink="warning">
              <Icon name="bulb-outline" size={14} ink="warning" />
              {facts || url ? " Idea · " : " Idea"}
            </AppText>
          )}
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
  const { wish, isIdea, taken, badges, action, remark } = props;
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const slot = action === undefined ? 0 : ACTION_WIDTH * scale;
  const height = TYPE.badge.lineHeight * scale + BADGE_PADDING;
  const photoWidth = useIsNarrow() ? PHOTO_WIDTH.narrow : PHOTO_WIDTH.roomy;
  const hasLastLine = Boolean(badges) || wish.note !== null;
  return (
    <>
      <Body {...props}>
        <Thumbnail wish={wish} taken={taken} style={[styles.edgePhoto, { width: photoWidth }]} />
        <View style={[column.fill, !hasLastLine && { paddingVertical: height / 2 }]}>
          <View style={styles.head}>
            <Headline wish={wish} isIdea={isIdea} taken={taken} lines={2} />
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
  const { wish, isIdea, taken, badges, action, remark } = props;
  return (
    <>
      <Body {...props}>
        <View style={column.fill}>
          <View style={[styles.head, styles.spaced]}>
            <Thumbnail wish={wish} taken={taken} style={styles.smallPhoto} />
            <Headline wish={wish} isIdea={isIdea} taken={taken} lines={3} />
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
  const { gold } = usePalette().decoration;
  return (
    <Panel
      flush
      stripe={props.isIdea ? gold : undefined}
      style={[styles.card, props.taken && styles.takenCard]}
    >
      <Card {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  takenCard: { backgroundColor: "transparent", boxShadow: "none" },
  faded: { opacity: 0.5 },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: PADDING,
    paddingLeft: SPACE.md,
    paddingRight: PADDING + SPACE.xs,
    borderRadius: RADIUS.card,
  },
  thumb: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  // It reaches through the body's padding to the card's outline.
  edgePhoto: {
    alignSelf: "stretch",
    marginVertical: -PADDING,
    marginLeft: -SPACE.md,
    borderTopLeftRadius: RADIUS.card - 1,
    borderBottomLeftRadius: RADIUS.card - 1,
  },
  smallPhoto: { width: 40, height: 40, borderRadius: RADIUS.control },
  head: { flexDirection: "row", alignItems: "center" },
  spaced: { gap: SPACE.md },
  // In line with the actions, which lie outside the body's padding.
  slot: { left: SPACE.xs, marginLeft: SPACE.xs },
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
