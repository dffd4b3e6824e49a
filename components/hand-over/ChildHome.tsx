import { isGiverList, type OwnerList } from "@shared/api";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { openEditor } from "@/components/lists/addresses";
import { OwnerRows } from "@/components/lists/OwnerRows";
import { QuickAdd } from "@/components/lists/QuickAdd";
import { Reordering } from "@/components/lists/Reordering";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { IconButton, PlusButton } from "@/components/ui/IconButton";
import { Loaded } from "@/components/ui/Loaded";
import { TabScreen } from "@/components/ui/Screens";
import { useHandedOverChildId } from "@/context/session";
import { wishListQuery } from "@/hooks/resources/lists";

/** A handed-over session gets no signals, so it asks for what a parent has changed elsewhere. */
const REFRESH_MS = 15_000;

const openTakeBack = (): void => router.push("/handed-over/take-back");

const gone = (
  <EmptyView
    icon="happy-outline"
    title="This list isn't here any more"
    message="Give the phone to your parent."
  >
    <ActionButton title="Enter the PIN" look="outline" onPress={openTakeBack} />
  </EmptyView>
);

function ChildWishes({ list, onReorder }: { list: OwnerList; onReorder: () => void }): ReactNode {
  const [addedId, setAddedId] = useState<string>();
  const reorder = (
    <ActionButton
      title="Put favourites first"
      icon="swap-vertical-outline"
      look="quiet"
      compact
      style={styles.reorder}
      onPress={onReorder}
    />
  );
  return (
    <>
      <QuickAdd ownerId={list.owner.id} onAdded={setAddedId} />
      <OwnerRows
        list={list}
        revealId={addedId}
        header={list.items.length > 1 && reorder}
        empty={
          <EmptyView
            icon="gift-outline"
            title="Make a wish!"
            message="Type it above, or tap + to add a photo too."
          />
        }
      />
    </>
  );
}

/** All that a child sees on a parent's phone. */
export function ChildHome(): ReactNode {
  const ownerId = useHandedOverChildId();
  const [isReordering, setReordering] = useState(false);
  // A refresh would undo a move that is still on its way.
  const query = useQuery({ ...wishListQuery(ownerId), refetchInterval: !isReordering && REFRESH_MS });
  const owner = query.data?.owner;

  return (
    <TabScreen
      title={owner ? `Hi, ${owner.name}!` : "Hi!"}
      windowTitle="My list"
      subtitle={owner && "What do you wish for?"}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="lock-closed-outline"
            label="Take the phone back"
            ink="muted"
            onPress={openTakeBack}
          />
          {owner && <PlusButton label="New wish" onPress={() => openEditor({ ownerId: owner.id })} />}
        </>
      }
    >
      <Loaded query={query} gone={gone}>
        {(list) => {
          if (isGiverList(list)) return gone;
          return isReordering ? (
            <Reordering ownerId={list.owner.id} wishes={list.items} onDone={() => setReordering(false)} />
          ) : (
            <ChildWishes list={list} onReorder={() => setReordering(true)} />
          );
        }}
      </Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ reorder: { alignSelf: "flex-end", paddingHorizontal: 0 } });
