import type { MyClaim } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { CheckRow, LinkRow, RowGroup, SwitchRow } from "@/components/ui/Rows";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { RADIUS } from "@/constants/metrics";
import { openOutside } from "@/lib/outsideLinks";
import { openListOf } from "./openList";
import { UnclaimButton } from "./UnclaimButton";
import type { ShoppingActions } from "./useShoppingActions";

interface ClaimSheetProps {
  claim: MyClaim;
  actions: ShoppingActions;
  onClose: () => void;
}

function FlagNotes({ claim, actions }: Omit<ClaimSheetProps, "onClose">): ReactNode {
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

function whoSeesTheName({ anonymous, recipient }: MyClaim): string {
  if (!anonymous) return "Other givers see your name";
  return recipient.type === "child" ? "Only the parents see your name" : "Other givers don't see your name";
}

/** One claim in full, with all that can be done to it. */
export function ClaimSheet({ claim, actions, onClose }: ClaimSheetProps): ReactNode {
  const { item, recipient } = claim;
  const { url } = item;
  const purchased = claim.status === "purchased";
  const openList = (): void => {
    onClose();
    openListOf(recipient.id);
  };
  return (
    <Sheet visible title={item.title} onClose={onClose}>
      <Txt ink="muted">{[`For ${recipient.name}`, item.priceText].filter(Boolean).join(" · ")}</Txt>
      <FlagNotes claim={claim} actions={actions} />
      {item.photoUrl ? (
        <ServerPhoto
          path={item.photoUrl}
          label={`Photo of ${item.title}`}
          contentFit="contain"
          style={styles.photo}
        />
      ) : null}
      {item.note ? <Txt selectable>{item.note}</Txt> : null}
      <RowGroup>
        {url ? (
          <LinkRow
            icon="open-outline"
            title="Open the shop link"
            detail={hostOf(url)}
            onPress={() => openOutside(url)}
          />
        ) : null}
        <CheckRow
          icon="bag-check-outline"
          title="Purchased"
          checked={purchased}
          onChange={(checked) => actions.setPurchased(claim, checked)}
        />
        <SwitchRow
          icon="eye-off-outline"
          title="Anonymous"
          detail={whoSeesTheName(claim)}
          checked={claim.anonymous}
          onChange={(anonymous) => actions.setAnonymous(claim, anonymous)}
        />
        {claim.inSight && <LinkRow icon="list-outline" title="Open their list" onPress={openList} />}
      </RowGroup>
      {claim.isIdea && claim.inSight && (
        <ActionButton
          title={claim.given ? "Restore" : "Mark as given"}
          icon={claim.given ? "arrow-undo-outline" : "gift-outline"}
          look="outline"
          busy={actions.isGiving}
          onPress={() => actions.setGiven(claim, !claim.given, onClose)}
        />
      )}
      <UnclaimButton
        purchased={purchased}
        busy={actions.isUnclaiming}
        onPress={() => void actions.unclaim(claim)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { height: 160, borderRadius: RADIUS.control } });
