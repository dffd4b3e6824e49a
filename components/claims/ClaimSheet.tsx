import { use, type ReactNode } from "react";
import { openListFromClaims } from "@/components/lists/addresses";
import { AppText } from "@/components/ui/AppText";
import { LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { WishDetails } from "@/components/wishes/WishDetails";
import { leaveOrAsk, UnsavedInSheet } from "@/hooks/ui/useUnsavedInput";
import { ClaimControls, type ClaimControlsProps } from "./ClaimControls";
import { ClaimGivers } from "./ClaimGivers";
import { ClaimNotes } from "./ClaimNotes";
import { titleOf } from "./giftEntries";

function OpenListRow({ ownerId, onClose }: { ownerId: string; onClose: () => void }): ReactNode {
  const unsaved = use(UnsavedInSheet);
  const openList = (): void => {
    onClose();
    openListFromClaims(ownerId);
  };
  return (
    <LinkRow
      icon="list-outline"
      title="Open their list"
      onPress={() => leaveOrAsk(openList, unsaved?.values())}
    />
  );
}

/** One claim in full, with all that can be done to it. */
export function ClaimSheet({ claim, actions, onClose }: ClaimControlsProps): ReactNode {
  const { item, recipient } = claim;
  return (
    <Sheet visible title={titleOf(claim)} onClose={onClose}>
      <AppText ink="muted">{[`For ${recipient.name}`, item.priceText].filter(Boolean).join(" · ")}</AppText>
      <ClaimNotes claim={claim} actions={actions} />
      <WishDetails wish={item} />
      <ClaimGivers wish={item} claim={claim.claim} />
      <ClaimControls claim={claim} actions={actions} onClose={onClose}>
        {claim.inSight && <OpenListRow ownerId={recipient.id} onClose={onClose} />}
      </ClaimControls>
    </Sheet>
  );
}
