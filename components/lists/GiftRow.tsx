import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CheckMark } from "@/components/ui/RoundCheck";
import { Tag } from "@/components/ui/Tag";
import { Tappable } from "@/components/ui/Tappable";
import { useNeedsName } from "@/hooks/resources/linkDetails";
import { tapHaptic } from "@/lib/device/haptics";
import { shortMonthOf } from "@/lib/wording/dateWords";
import { AudienceBadge } from "./AudienceBadge";
import { ClaimBadge } from "./ClaimBadge";
import { audienceOf, isIdea, type Gift } from "./gifts";
import { claimState, isAvailable, isOpenToJoin, isPurchasedByAnother, oldClaimMonth } from "./giftState";
import { ADD_A_NAME, audienceMark } from "./listWords";
import { RowButton } from "./RowButton";
import { WishCard, type Remark } from "./WishCard";

interface GiftRowProps {
  gift: Gift;
  /** Another claimed gift sounds like the same thing. */
  mayBeDouble: boolean;
  /** It was edited after the viewer claimed it. */
  changed: boolean;
  busy: boolean;
  onOpen: (gift: Gift) => void;
  onClaim: (gift: Gift) => void;
  onPurchased: (gift: Gift, purchased: boolean) => void;
}

function PurchasedCheck({ gift, onPurchased }: Pick<GiftRowProps, "gift" | "onPurchased">): ReactNode {
  const purchased = gift.claim?.status === "purchased";
  const toggle = (): void => {
    tapHaptic();
    onPurchased(gift, !purchased);
  };
  return (
    <Tappable
      role="checkbox"
      label={`${gift.title} purchased`}
      checked={purchased}
      onPress={toggle}
      style={styles.check}
    >
      <CheckMark checked={purchased} />
      <AppText kind="tab" ink={purchased ? "success" : "muted"} maxFontSizeMultiplier={1.5}>
        {purchased ? "Purchased" : "To buy"}
      </AppText>
    </Tappable>
  );
}

/** A wish or an idea as a giver sees it. */
export function GiftRow(props: GiftRowProps): ReactNode {
  const { gift, mayBeDouble, changed, busy, onOpen, onClaim, onPurchased } = props;
  const { claim } = gift;
  const audience = audienceOf(gift);
  const month = oldClaimMonth(gift);
  const age = month && `Since ${shortMonthOf(`${month}-01`)} ${month.slice(0, 4)}`;
  const needsName = useNeedsName(gift) && isIdea(gift) && gift.canEdit;
  const warning = (changed && "Changed") || (mayBeDouble && "May be a double") || (needsName && ADD_A_NAME);

  function badges(): ReactNode {
    // On the viewer's own claim, the check beside a warning still shows whose it is.
    if (warning) return <Tag text={warning} icon="alert-circle-outline" ink="warning" />;
    if (claim) return <ClaimBadge quantity={gift.quantity} claim={claim} />;
    return audience && <AudienceBadge audience={audience} />;
  }

  function action(): ReactNode {
    if (claim?.given) return null;
    if (claim?.mine) return <PurchasedCheck gift={gift} onPurchased={onPurchased} />;
    if (!isAvailable(gift)) return null;
    return (
      <RowButton title="Claim" label={`Claim ${gift.title}`} busy={busy} onPress={() => onClaim(gift)} />
    );
  }

  function remark(): Remark | undefined {
    if (claim?.given || isAvailable(gift)) return undefined;
    if (isPurchasedByAnother(gift)) return { text: "Purchased", ink: "success" };
    return age ? { text: age, ink: "warning" } : undefined;
  }

  return (
    <WishCard
      wish={gift}
      isIdea={isIdea(gift)}
      taken={!isAvailable(gift) && !claim?.mine && !isOpenToJoin(gift)}
      badges={badges()}
      state={[audienceMark(audience), claimState(gift), age, warning].filter(Boolean).join(", ")}
      press={{ onPress: () => onOpen(gift) }}
      action={action()}
      remark={remark()}
    />
  );
}

const styles = StyleSheet.create({
  check: { alignItems: "center", justifyContent: "center", gap: 2 },
});
