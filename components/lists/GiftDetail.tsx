import type { Idea, Person } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ClaimControls } from "@/components/claims/ClaimControls";
import type { ClaimActions } from "@/components/claims/useClaimActions";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Tag } from "@/components/ui/Tag";
import { quoted } from "@/components/wishes/quoted";
import { WishDetails } from "@/components/wishes/WishDetails";
import { SPACE } from "@/constants/metrics";
import { openEditor } from "./addresses";
import { AudienceBadge } from "./AudienceBadge";
import { ClaimBadge } from "./ClaimBadge";
import { asMyClaim, audienceOf, isIdea, isPurchasedByAnother, type Gift } from "./gifts";

interface GiftDetailProps {
  gift: Gift;
  /** A claimed idea that sounds like the same thing. */
  double: Idea | undefined;
  owner: Person;
  asParent: boolean;
  actions: ClaimActions;
  onClaim: (gift: Gift) => void;
  onClose: () => void;
}

/** All of one gift. Claim sits beside the shop link, so that it is in view on the way back from the shop. */
export function GiftDetail(props: GiftDetailProps): ReactNode {
  const { gift, double, owner, asParent, actions, onClaim, onClose } = props;
  const { claim } = gift;
  const audience = audienceOf(gift);

  function edit(): void {
    onClose();
    openEditor({ ownerId: owner.id, itemId: gift.id, ...(isIdea(gift) && { kind: "idea" }) });
  }

  return (
    <>
      <View style={styles.facts}>
        {gift.priceText && <AppText kind="name">{gift.priceText}</AppText>}
        {claim ? <ClaimBadge claim={claim} /> : <Tag text="Available" ink="success" />}
        {isPurchasedByAnother(gift) && <Tag text="Purchased" ink="success" />}
        {isIdea(gift) && <Tag text="Idea" icon="bulb-outline" ink="warning" />}
        {audience && <AudienceBadge groupIds={audience} />}
      </View>
      {double && (
        <Callout
          ink="warning"
          icon="alert-circle-outline"
          text={`The idea ${quoted(double.title)} is already claimed. Check that it is not the same gift.`}
        />
      )}
      <WishDetails wish={gift} />
      {!claim && <ActionButton title="Claim" busy={actions.isBusy(gift.id)} onPress={() => onClaim(gift)} />}
      {claim?.mine && (
        <ClaimControls claim={asMyClaim(gift, claim, owner)} actions={actions} onClose={onClose} />
      )}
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
