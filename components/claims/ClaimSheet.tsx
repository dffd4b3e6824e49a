import type { ReactNode } from "react";
import { openListFromClaims } from "@/components/lists/addresses";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { WishDetails } from "@/components/wishes/WishDetails";
import { ClaimControls, type ClaimControlsProps } from "./ClaimControls";

function FlagNotes({ claim, actions }: Pick<ClaimControlsProps, "claim" | "actions">): ReactNode {
  return (
    <>
      {claim.noLongerNeeded && (
        <Callout
          ink="warning"
          text={`${claim.recipient.name} has received this already. If it came from you, tick Purchased.`}
        />
      )}
      {claim.changed && (
        <Callout
          ink="warning"
          icon="alert-circle-outline"
          text="This changed after you claimed it. Check the details."
          action={
            <ActionButton title="Got it" look="quiet" compact onPress={() => actions.clearChanged(claim)} />
          }
        />
      )}
      {!claim.inSight && (
        <Callout
          icon="lock-closed-outline"
          text="This is no longer shared with you. Its title stays here because you purchased it."
        />
      )}
    </>
  );
}

/** One claim in full, with all that can be done to it. */
export function ClaimSheet({ claim, actions, onClose }: ClaimControlsProps): ReactNode {
  const { item, recipient } = claim;
  const requireListAccess = (): void => {
    onClose();
    openListFromClaims(recipient.id);
  };
  return (
    <Sheet visible title={item.title} onClose={onClose}>
      <AppText ink="muted">{[`For ${recipient.name}`, item.priceText].filter(Boolean).join(" · ")}</AppText>
      <FlagNotes claim={claim} actions={actions} />
      <WishDetails wish={item} />
      <ClaimControls claim={claim} actions={actions} onClose={onClose}>
        {claim.inSight && <LinkRow icon="list-outline" title="Open their list" onPress={requireListAccess} />}
      </ClaimControls>
    </Sheet>
  );
}
