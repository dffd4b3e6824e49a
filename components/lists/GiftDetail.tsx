import type { MyClaim, Person } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ClaimControls } from "@/components/claims/ClaimControls";
import { ClaimGivers } from "@/components/claims/ClaimGivers";
import { ClaimNotes } from "@/components/claims/ClaimNotes";
import { quantityInWords } from "@/components/claims/jointWords";
import { OldClaim } from "@/components/claims/OldClaim";
import type { ClaimActions } from "@/components/claims/useClaimActions";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Tag } from "@/components/ui/Tag";
import { WishDetails } from "@/components/wishes/WishDetails";
import { SPACE } from "@/constants/metrics";
import { useGivenGifts } from "@/hooks/resources/gifts";
import { openEditor } from "./addresses";
import { AudienceBadge } from "./AudienceBadge";
import { ClaimBadge } from "./ClaimBadge";
import { asMyClaim, audienceOf, isIdea, type Gift } from "./gifts";
import { isAvailable, isOpenToJoin, isPurchasedByAnother, oldClaimMonth } from "./giftState";
import { doubleInWords } from "./likelyDoubles";

interface GiftDetailProps {
  gift: Gift;
  /** Another claimed gift that sounds like the same thing. */
  double: Gift | undefined;
  /** Its row in My claims. */
  held: MyClaim | undefined;
  owner: Person;
  asParent: boolean;
  actions: ClaimActions;
  onClaim: (gift: Gift) => void;
  onClose: () => void;
}

function claimTitleOf(gift: Gift): string {
  if (gift.quantity !== 1) return "Claim one";
  return gift.claim ? "Join this gift" : "Claim";
}

/** All of one gift. Claim sits beside the shop link, so that it is in view on the way back from the shop. */
export function GiftDetail(props: GiftDetailProps): ReactNode {
  const { gift, double, held, owner, asParent, actions, onClaim, onClose } = props;
  const { claim } = gift;
  const audience = audienceOf(gift);
  // What was given in the past is not among the current claims.
  const history = useGivenGifts(owner.id, claim?.mine === true && claim.given === true && !held).data;
  const row = held ?? history?.claims.find(({ item }) => item.id === gift.id);
  const mine = claim?.mine && asMyClaim(gift, claim, owner, row);
  const month = oldClaimMonth(gift);

  function edit(): void {
    onClose();
    openEditor({ ownerId: owner.id, itemId: gift.id, ...(isIdea(gift) && { kind: "idea" }) });
  }

  return (
    <>
      <View style={styles.facts}>
        {gift.priceText && <AppText kind="name">{gift.priceText}</AppText>}
        {claim ? (
          <ClaimBadge quantity={gift.quantity} claim={claim} />
        ) : (
          <Tag text={quantityInWords(gift) ?? "Available"} ink="success" />
        )}
        {isPurchasedByAnother(gift) && <Tag text="Purchased" ink="success" />}
        {isIdea(gift) && <Tag text="Idea" icon="bulb-outline" ink="warning" />}
        {audience && <AudienceBadge audience={audience} />}
      </View>
      {double && <Callout ink="warning" icon="alert-circle-outline" text={doubleInWords(double)} />}
      {mine && <ClaimNotes claim={mine} actions={actions} />}
      <WishDetails wish={gift} />
      <ClaimGivers wish={gift} claim={claim} hasBadge />
      {!mine && (isAvailable(gift) || isOpenToJoin(gift)) && (
        <ActionButton
          title={claimTitleOf(gift)}
          busy={actions.isBusy(gift.id)}
          onPress={() => onClaim(gift)}
        />
      )}
      {month && <OldClaim itemId={gift.id} month={month} />}
      {mine && <ClaimControls claim={mine} actions={actions} onClose={onClose} />}
      {(isIdea(gift) ? gift.canEdit : asParent) && (
        <ActionButton
          title={isIdea(gift) ? "Edit idea" : "Edit wish"}
          icon="pencil-outline"
          look="quiet"
          onPress={edit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
});
