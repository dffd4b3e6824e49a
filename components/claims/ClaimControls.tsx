import type { MyClaim } from "@shared/api";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { CheckRow, RowGroup, SwitchRow } from "@/components/ui/Rows";
import { whoSeesTheName } from "./claimWords";
import { GiftDetails } from "./GiftDetails";
import { claimEntry } from "./giftEntries";
import { GivingTogether } from "./GivingTogether";
import { isShared, type ClaimActions } from "./useClaimActions";

const TEAMMATES_SEE = ". Anyone you added, or who added you, knows.";

export interface ClaimControlsProps {
  claim: MyClaim;
  actions: ClaimActions;
  /** Closes the sheet that holds them. */
  onClose: () => void;
  /** One more row. */
  children?: ReactNode;
}

/** All that can be done to one's own claim. */
export function ClaimControls({ claim, actions, onClose, children }: ClaimControlsProps): ReactNode {
  const purchased = claim.status === "purchased";
  const isMarkedGiven = claim.given && !claim.received;
  return (
    <>
      <RowGroup>
        <CheckRow
          icon="bag-check-outline"
          title="Purchased"
          checked={purchased}
          onChange={(checked) => actions.setPurchased(claim, checked)}
        />
        <SwitchRow
          icon="eye-off-outline"
          title="Anonymous"
          detail={
            whoSeesTheName(claim.anonymous, claim.recipient) +
            (claim.anonymous && isShared(claim) ? TEAMMATES_SEE : "")
          }
          checked={claim.anonymous}
          onChange={(anonymous) => actions.setAnonymous(claim, anonymous)}
        />
        {children}
      </RowGroup>
      <GiftDetails entry={claimEntry(claim)} onClose={onClose} />
      {claim.inSight && !claim.given && !claim.noLongerNeeded && (
        <GivingTogether held={claim} actions={actions} />
      )}
      {(purchased || isMarkedGiven) && !isShared(claim) ? (
        <AppText kind="detail" ink="muted" centered>
          {`To unclaim it, ${purchased ? "untick Purchased" : "choose Restore"} first.`}
        </AppText>
      ) : (
        <ActionButton
          title={isShared(claim) ? "Step out" : "Unclaim"}
          look="quietDestructive"
          busy={actions.isBusy(claim.item.id)}
          onPress={() => void actions.unclaim(claim)}
        />
      )}
    </>
  );
}
