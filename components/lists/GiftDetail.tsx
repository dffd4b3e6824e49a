import type { Claim, Idea, Person } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { UnclaimButton } from "@/components/claims/UnclaimButton";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { CheckRow, LinkRow, RowGroup, SwitchRow } from "@/components/ui/Rows";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { Tag } from "@/components/ui/Tag";
import { Txt } from "@/components/ui/Txt";
import { RADIUS, SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useSetReceived } from "@/hooks/wishes";
import { openOutside } from "@/lib/outsideLinks";
import { showToast } from "@/lib/toast";
import { AudienceBadge } from "./AudienceBadge";
import { ClaimBadges } from "./ClaimBadges";
import { openEditor } from "./addresses";
import { audienceOf, isIdea, type Gift } from "./gifts";
import type { ClaimActions } from "./useClaimActions";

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

const PHOTO_SHARE_OF_SCREEN = 0.3;

function MyClaimControls({
  gift,
  claim,
  owner,
  actions,
  onClose,
}: GiftDetailProps & { claim: Claim }): ReactNode {
  const setGiven = useSetReceived();
  const purchased = claim.status === "purchased";

  function markGiven(): void {
    const idea = { ownerId: owner.id, itemId: gift.id };
    setGiven.attempt({ ...idea, received: true }, () => {
      onClose();
      showToast(`“${gift.title}” marked as given`, {
        label: "Undo",
        onPress: () => setGiven.attempt({ ...idea, received: false }),
      });
    });
  }

  return (
    <>
      <RowGroup>
        <CheckRow
          title="Purchased"
          checked={purchased}
          onChange={(checked) => actions.setPurchased(gift, checked)}
        />
        <SwitchRow
          title="Anonymous"
          detail={
            owner.type === "child" ? "Show your name only to the parents" : "Hide your name from other givers"
          }
          checked={claim.anonymous}
          onChange={(anonymous) => actions.change(gift, { anonymous })}
        />
      </RowGroup>
      {isIdea(gift) && purchased && (
        <ActionButton title="Mark as given" look="outline" busy={setGiven.isPending} onPress={markGiven} />
      )}
      <UnclaimButton
        purchased={purchased}
        busy={actions.isBusy(gift)}
        onPress={() => actions.unclaim(gift)}
      />
    </>
  );
}

/** All of one gift. Claim sits beside the shop link, so that it is in view on the way back from the shop. */
export function GiftDetail(props: GiftDetailProps): ReactNode {
  const { gift, double, owner, asParent, actions, onClaim, onClose } = props;
  const { claim, url } = gift;
  const palette = usePalette();
  const photoHeight = useWindowDimensions().height * PHOTO_SHARE_OF_SCREEN;
  const audience = audienceOf(gift);

  function edit(): void {
    onClose();
    openEditor({ ownerId: owner.id, itemId: gift.id, ...(isIdea(gift) && { kind: "idea" }) });
  }

  return (
    <>
      {gift.photoUrl && (
        <ServerPhoto
          path={gift.photoUrl}
          label={`Photo of ${gift.title}`}
          contentFit="contain"
          style={[styles.photo, { height: photoHeight, backgroundColor: palette.tint.muted }]}
        />
      )}
      <View style={styles.facts}>
        {gift.priceText && <Txt kind="name">{gift.priceText}</Txt>}
        {claim ? <ClaimBadges claim={claim} /> : <Tag text="Available" ink="success" />}
        {isIdea(gift) && <Tag text="Idea" icon="bulb-outline" ink="warning" />}
        {audience && <AudienceBadge groupIds={audience} />}
      </View>
      {double && (
        <Callout
          ink="warning"
          icon="alert-circle-outline"
          text={`The idea “${double.title}” is already claimed. Check that it is not the same gift.`}
        />
      )}
      {gift.note && <Txt selectable>{gift.note}</Txt>}
      {url && (
        <RowGroup>
          <LinkRow
            icon="open-outline"
            title="Open link"
            detail={hostOf(url)}
            onPress={() => openOutside(url)}
          />
        </RowGroup>
      )}
      {!claim && <ActionButton title="Claim" busy={actions.isBusy(gift)} onPress={() => onClaim(gift)} />}
      {claim?.mine && <MyClaimControls {...props} claim={claim} />}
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
  photo: { borderRadius: RADIUS.card },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
});
