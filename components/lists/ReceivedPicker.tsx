import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { useMarkReceived } from "@/hooks/resources/lists";
import { useTicks } from "@/hooks/ui/useTicks";
import { localToday } from "@/hooks/ui/useToday";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";
import { showToast } from "@/lib/ui/toast";
import { openReceived } from "./addresses";
import { wishCount } from "./listWords";
import { ModeBar, type ListModeProps } from "./ModeBar";
import { settleWhatWasReceived } from "./WhatDidYouGet";
import { WishScroller } from "./WishScroller";
import { TickBar, TickCard } from "./WishTicks";

/** Ticks off one or several wishes after the event. */
export function ReceivedPicker({ ownerId, wishes, onDone }: ListModeProps): ReactNode {
  const markReceived = useMarkReceived(ownerId);
  const ticks = useTicks(wishes);
  const chosenIds = ticks.ids;
  const askFirst = useUnsavedInput(ticks.isChanged && !markReceived.isSent);

  const finish = (): void =>
    markReceived.attempt(chosenIds, () => {
      showToast(`${wishCount(chosenIds.length)} marked as received`, {
        label: "View",
        onPress: () => openReceived(ownerId),
      });
      settleWhatWasReceived(ownerId, localToday());
      onDone();
    });

  return (
    <>
      <ModeBar hint="Tick what was received.">
        <ActionButton title="Cancel" look="outline" compact onPress={() => askFirst(onDone)} />
      </ModeBar>
      <WishScroller rows={wishes} renderRow={(wish) => <TickCard wish={wish} ticks={ticks} />} />
      <TickBar
        all={{ ticked: chosenIds.length === wishes.length, onChange: ticks.setAll }}
        title={chosenIds.length > 0 ? `Mark ${chosenIds.length} as received` : "Mark as received"}
        disabled={chosenIds.length === 0}
        busy={markReceived.isPending}
        onPress={finish}
      />
    </>
  );
}
