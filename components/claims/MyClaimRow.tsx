import { thumbnailOf, type MyClaim } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { RoundCheck } from "@/components/ui/RoundCheck";
import { useIsLargeText } from "@/components/ui/screenSize";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { Tag } from "@/components/ui/Tag";
import { Tappable } from "@/components/ui/Tappable";
import { quoted } from "@/components/wishes/quoted";
import { RADIUS, SPACE, TARGET } from "@/constants/metrics";
import { openOutside } from "@/lib/device/outsideLinks";
import { CardSlice } from "./CardSlice";
import { flagsOf, priceAndShop, titleOf } from "./claimWords";

interface MyClaimRowProps {
  claim: MyClaim;
  isLast: boolean;
  onPurchased: (claim: MyClaim, purchased: boolean) => void;
  onOpen: (itemId: string) => void;
}

export function MyClaimRow({ claim, isLast, onPurchased, onOpen }: MyClaimRowProps): ReactNode {
  const { item } = claim;
  const title = titleOf(claim);
  const largeText = useIsLargeText();
  const purchased = claim.status === "purchased";
  // The price and shop of a renamed wish may be another thing's.
  const facts = title === item.title ? priceAndShop(claim) : `Now ${quoted(item.title)}`;
  const flags = flagsOf(claim);
  // In large text the words take the row, and the photo and the link wait in the sheet.
  const shopLink = claim.given || claim.noLongerNeeded || largeText ? null : item.url;
  const spoken = [title, facts, ...flags.map(({ text }) => text)].filter(Boolean).join(", ");
  return (
    <CardSlice isLast={isLast}>
      <View style={styles.row}>
        {claim.given ? (
          <View style={styles.given}>
            <Icon name="gift" ink="success" />
          </View>
        ) : (
          <RoundCheck
            label={`${title} purchased`}
            checked={purchased}
            onChange={(checked) => onPurchased(claim, checked)}
          />
        )}
        <Tappable label={`Details of ${spoken}`} onPress={() => onOpen(item.id)} style={styles.gift}>
          <View style={styles.words}>
            <AppText
              kind="strong"
              ink={purchased || claim.noLongerNeeded ? "muted" : "text"}
              numberOfLines={largeText ? 3 : 2}
              style={purchased && !claim.given && styles.struck}
            >
              {title}
            </AppText>
            {facts ? (
              <AppText kind="detail" ink="muted" numberOfLines={1}>
                {facts}
              </AppText>
            ) : null}
            {flags.length > 0 && (
              <View style={styles.flags}>
                {flags.map((flag) => (
                  <Tag key={flag.text} {...flag} />
                ))}
              </View>
            )}
          </View>
          {item.photoUrl && !largeText ? (
            <ServerPhoto path={thumbnailOf(item.photoUrl)} label="" style={styles.photo} />
          ) : null}
          {!shopLink && !largeText && (
            <View style={styles.more}>
              <Icon name="ellipsis-horizontal" size={20} ink="muted" />
            </View>
          )}
        </Tappable>
        {shopLink ? (
          <IconButton
            icon="open-outline"
            ink="accent"
            label={`Open ${title} at ${hostOf(shopLink)}`}
            onPress={() => openOutside(shopLink)}
          />
        ) : null}
      </View>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 10, paddingRight: SPACE.xs },
  given: { width: TARGET, alignItems: "center" },
  gift: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: 56,
    padding: 10,
    paddingRight: SPACE.xs,
  },
  more: { width: TARGET - SPACE.sm, alignItems: "center" },
  words: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
  flags: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, marginTop: SPACE.xs },
  photo: { width: 40, height: 40, borderRadius: RADIUS.badge },
});
