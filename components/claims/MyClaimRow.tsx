import { thumbnailOf, type MyClaim } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { RoundCheck } from "@/components/ui/RoundCheck";
import { useIsLargeText, useIsNarrow } from "@/components/ui/screenSize";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { Tappable } from "@/components/ui/Tappable";
import { RADIUS, SPACE, TARGET } from "@/constants/metrics";
import { openOutside } from "@/lib/device/outsideLinks";
import { factsOf } from "./claimWords";
import type { GiftEntry } from "./giftEntries";
import type { GiftRecipient } from "./giftLines";
import { RecipientFace } from "./RecipientFace";

interface MyClaimRowProps {
  entry: GiftEntry;
  recipient: GiftRecipient | undefined;
  /** In the history a row names its occasion, and need not say that it is given. */
  inHistory: boolean;
  onPurchased: (claim: MyClaim, purchased: boolean) => void;
  onOpen: (key: string) => void;
}

/** A claim, or the record of a purchase whose claim is gone. */
export function MyClaimRow({ entry, recipient, inHistory, onPurchased, onOpen }: MyClaimRowProps): ReactNode {
  const { key, title, claim, purchased, given, needed } = entry;
  const largeText = useIsLargeText();
  const facts = factsOf(entry, inHistory);
  // In large text the words take the row, and the photo and the link wait in the sheet.
  const shopLink = given || !needed || largeText ? null : claim?.item.url;
  const photo = !useIsNarrow() && claim?.item.photoUrl;
  // A long name must not push a warning out of sight.
  const isPressing = facts[0]?.ink === "warning";
  const spoken = [title, ...facts.map(({ text }) => text)].join(", ");
  return (
    <View style={styles.row}>
      {recipient && <RecipientFace {...recipient} />}
      <Tappable
        label={`Details of ${spoken}`}
        onPress={() => onOpen(key)}
        style={[styles.gift, !recipient && styles.indented]}
      >
        <View style={styles.words}>
          <AppText
            ink={(purchased && !given) || !needed ? "muted" : "text"}
            numberOfLines={largeText ? 3 : 2}
            style={claim && purchased && !given && styles.struck}
          >
            {title}
          </AppText>
          {(recipient !== undefined || facts.length > 0) && (
            <AppText kind="detail" ink="muted" numberOfLines={largeText || isPressing ? undefined : 1}>
              {recipient && (
                <AppText kind="label" ink="muted">
                  {recipient.person.name}
                </AppText>
              )}
              {facts.map(({ text, ink }, index) => (
                <AppText key={text} kind={ink === "muted" ? "detail" : "label"} ink={ink}>
                  {index > 0 || recipient ? ` · ${text}` : text}
                </AppText>
              ))}
            </AppText>
          )}
        </View>
        {photo ? <ServerPhoto path={thumbnailOf(photo)} label="" style={styles.photo} /> : null}
      </Tappable>
      {shopLink ? (
        <IconButton
          icon="open-outline"
          ink="accent"
          label={`Open ${title} at ${hostOf(shopLink)}`}
          onPress={() => openOutside(shopLink)}
        />
      ) : null}
      {claim && !given ? (
        <RoundCheck
          label={`${title} purchased`}
          checked={purchased}
          onChange={(checked) => onPurchased(claim, checked)}
        />
      ) : (
        <View style={styles.mark}>
          <Icon name={given ? "gift" : "bag-check"} ink="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACE.xs },
  mark: { width: TARGET, alignItems: "center" },
  gift: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingVertical: 3,
    paddingLeft: SPACE.xs,
  },
  indented: { marginLeft: TARGET },
  words: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
  photo: { width: 36, height: 36, borderRadius: RADIUS.badge },
});
