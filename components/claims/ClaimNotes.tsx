import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { quoted } from "@/components/wishes/quoted";
import type { ClaimControlsProps } from "./ClaimControls";
import { titleOf } from "./giftEntries";

/** What became of a wish after the viewer claimed it. */
export function ClaimNotes({ claim, actions }: Pick<ClaimControlsProps, "claim" | "actions">): ReactNode {
  const renaming =
    titleOf(claim) !== claim.item.title &&
    `You purchased ${quoted(titleOf(claim))}. The wish now says ${quoted(claim.item.title)}.`;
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
          text={renaming || "This changed after you claimed it. Check the details."}
          action={
            <ActionButton title="Got it" look="quiet" compact onPress={() => actions.clearChanged(claim)} />
          }
        />
      )}
      {renaming && !claim.changed && <Callout text={renaming} />}
      {!claim.inSight && (
        <Callout
          icon="lock-closed-outline"
          text="This wish is no longer shared with you. Your purchase stays."
        />
      )}
    </>
  );
}
