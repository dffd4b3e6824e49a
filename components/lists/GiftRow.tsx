import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { CheckMark } from "@/components/ui/RoundCheck";
import { Tag } from "@/components/ui/Tag";
import { Tappable } from "@/components/ui/Tappable";
import { Txt } from "@/components/ui/Txt";
import { SPACE } from "@/constants/metrics";
import { feelTap } from "@/lib/haptics";
import { AudienceBadge } from "./AudienceBadge";
import { ClaimBadges } from "./ClaimBadges";
import { audienceOf, isIdea, type Gift } from "./gifts";
import { audienceMark, claimState } from "./listWords";
import type { ClaimActions } from "./useClaimActions";
import { WishCard } from "./WishCard";

interface GiftRowProps {
  gift: Gift;
  /** It is free, but a claimed idea sounds like the same thing. */
  mayBeDouble: boolean;
  actions: ClaimActions;
  onOpen: (gift: Gift) => void;
  onClaim: (gift: Gift) => void;
}

const DOUBLE_WARNING = "May be a double";

function PurchasedCheck({ gift, actions }: Pick<GiftRowProps, "gift" | "actions">): ReactNode {
  const purchased = gift.claim?.status === "purchased";
  const toggle = (): void => {
    feelTap();
    actions.setPurchased(gift, !purchased);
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
      <Txt kind="tab" ink={purchased ? "success" : "muted"} maxFontSizeMultiplier={1.5}>
        {purchased ? "Purchased" : "To buy"}
      </Txt>
    </Tappable>
  );
}

/** A wish or an idea as a giver sees it. */
export function GiftRow({ gift, mayBeDouble, actions, onOpen, onClaim }: GiftRowProps): ReactNode {
  const { claim } = gift;
  const audience = audienceOf(gift);

  function badges(): ReactNode {
    if (claim) return <ClaimBadges claim={claim} />;
    if (mayBeDouble) return <Tag text={DOUBLE_WARNING} icon="alert-circle-outline" ink="warning" />;
    return audience && <AudienceBadge groupIds={audience} />;
  }

  function action(): ReactNode {
    if (claim) return claim.mine ? <PurchasedCheck gift={gift} actions={actions} /> : null;
    return (
      <ActionButton
        title="Claim"
        label={`Claim ${gift.title}`}
        look="outline"
        compact
        busy={actions.isBusy(gift)}
        onPress={() => onClaim(gift)}
        style={styles.claim}
      />
    );
  }

  return (
    <WishCard
      wish={gift}
      isIdea={isIdea(gift)}
      badges={badges()}
      state={[audienceMark(audience), claimState(claim), mayBeDouble && DOUBLE_WARNING]
        .filter(Boolean)
        .join(", ")}
      press={{ onPress: () => onOpen(gift) }}
      action={action()}
    />
  );
}

const styles = StyleSheet.create({
  check: { alignItems: "center", justifyContent: "center", gap: 2 },
  claim: { paddingHorizontal: SPACE.xs },
});
