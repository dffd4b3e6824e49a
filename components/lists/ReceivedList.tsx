import type { Wish } from "@shared/api";
import type { ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { quoted } from "@/components/wishes/quoted";
import { useReceivedWishes } from "@/hooks/resources/lists";
import { useSetReceived } from "@/hooks/resources/wishes";
import { showToast } from "@/lib/ui/toast";
import { RowButton } from "./RowButton";
import { WishCard } from "./WishCard";
import { WishScroller } from "./WishScroller";

const nothingYet = (
  <EmptyView
    icon="archive-outline"
    title="Nothing received yet"
    message="After an occasion, choose Mark received on the list. Those wishes are kept here."
  />
);

export function ReceivedList({ ownerId }: { ownerId: string }): ReactNode {
  const received = useReceivedWishes(ownerId);
  const setReceived = useSetReceived();
  const restore = ({ id, title }: Wish): void =>
    setReceived.attempt({ ownerId, itemId: id, received: false }, () =>
      showToast(`${quoted(title)} is back on the list`),
    );

  return (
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
                  title="Restore"
                  label={`Restore ${wish.title}`}
                  busy={setReceived.pendingInput?.itemId === wish.id}
                  onPress={() => restore(wish)}
                />
              }
            />
          )}
        />
      )}
    </Loaded>
  );
}
