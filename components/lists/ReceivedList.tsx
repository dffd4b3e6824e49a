import type { Wish } from "@shared/api";
import { useState, type ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { quoted } from "@/components/wishes/quoted";
import { useReceivedWishes } from "@/hooks/resources/lists";
import { useSetReceived, useWishAgain } from "@/hooks/resources/wishes";
import { showToast } from "@/lib/ui/toast";
import { RowButton } from "./RowButton";
import { WishCard } from "./WishCard";
import { WishScroller } from "./WishScroller";

const nothingYet = (
  <EmptyView
    icon="archive-outline"
    title="Nothing received yet"
    message="Wishes that you mark as received are kept here."
  />
);

export function ReceivedList({ ownerId }: { ownerId: string }): ReactNode {
  const received = useReceivedWishes(ownerId);
  const setReceived = useSetReceived();
  const wishAgain = useWishAgain();
  const [chosen, setChosen] = useState<Wish | null>(null);

  function putBack({ id: itemId, title }: Wish, how: "afresh" | "restored"): void {
    const report = (): void => showToast(`${quoted(title)} is back on the list`);
    setChosen(null);
    if (how === "afresh") wishAgain.attempt({ ownerId, itemId }, report);
    else setReceived.attempt({ ownerId, itemId, received: false }, report);
  }

  return (
    <>
      <Loaded query={received}>
        {(wishes) => (
          <WishScroller
            rows={wishes}
            empty={nothingYet}
            renderRow={(wish) => (
              <WishCard
                wish={wish}
                action={
                  <RowButton
                    title="Put back"
                    label={`Put back ${wish.title}`}
                    busy={[setReceived, wishAgain].some(
                      ({ pendingInput }) => pendingInput?.itemId === wish.id,
                    )}
                    onPress={() => setChosen(wish)}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
      {chosen && (
        <Sheet visible title={chosen.title} onClose={() => setChosen(null)}>
          <RowGroup>
            <LinkRow
              icon="gift-outline"
              title="Wish for it again"
              detail="A fresh wish that anyone can give."
              chevron={false}
              onPress={() => putBack(chosen, "afresh")}
            />
            <LinkRow
              icon="arrow-undo-outline"
              title="Restore"
              detail="It was marked received by mistake."
              chevron={false}
              onPress={() => putBack(chosen, "restored")}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
