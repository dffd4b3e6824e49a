import type { Wish } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Blank } from "@/components/ui/Blank";
import { Loaded } from "@/components/ui/Loaded";
import { SPACE } from "@/constants/metrics";
import { useReceivedWishes } from "@/hooks/lists";
import { useSetReceived } from "@/hooks/wishes";
import { showToast } from "@/lib/toast";
import { WishCard } from "./WishCard";
import { WishScroller } from "./WishScroller";

const nothingYet = (
  <Blank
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
      showToast(`“${title}” is back on the list`),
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
                <ActionButton
                  title="Restore"
                  label={`Restore ${wish.title}`}
                  look="outline"
                  compact
                  busy={setReceived.pendingInput?.itemId === wish.id}
                  onPress={() => restore(wish)}
                  style={styles.restore}
                />
              }
            />
          )}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ restore: { paddingHorizontal: SPACE.xs } });
