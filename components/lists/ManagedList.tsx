import { isGiverList, type WishList } from "@shared/api";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SeeAsGroupRow } from "@/components/groups/choices/SeeAsGroupRow";
import { CopyRow } from "@/components/imports/CopyRow";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { SPACE } from "@/constants/metrics";
import { useGroupsShowing } from "@/hooks/resources/memberships";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { dismissToast } from "@/lib/ui/toast";
import { AboutRow } from "./About";
import { openReceived } from "./addresses";
import { AudiencePicker } from "./AudiencePicker";
import { IdeaLink } from "./GiverFooter";
import { GiverRows } from "./GiverRows";
import { OwnerRows } from "./OwnerRows";
import { QuickAdd } from "./QuickAdd";
import { ReceivedPicker } from "./ReceivedPicker";
import { Reordering } from "./Reordering";
import { WhatDidYouGet } from "./WhatDidYouGet";
import type { ListSurround } from "./WishScroller";

type Mode = "browse" | "reorder" | "receive" | "audience";

function Tools({ list, onMode }: { list: WishList; onMode: (mode: Mode) => void }): ReactNode {
  const count = list.items.length;
  const hasSeveralGroups = useGroupsShowing(list.owner).length > 1;
  function enter(mode: Mode): void {
    if (refuseIfOffline()) return;
    // It would lie over the buttons at the foot of the screen.
    dismissToast();
    onMode(mode);
  }
  return (
    <>
      <WhatDidYouGet list={list} onAnswer={() => enter("receive")} />
      <View style={styles.tools}>
        <ActionButton
          title="Mark received"
          icon="checkmark-done"
          look="quiet"
          compact
          style={styles.tool}
          onPress={() => enter("receive")}
        />
        {count > 1 && hasSeveralGroups && (
          <ActionButton
            title="Who sees"
            icon="eye-outline"
            look="quiet"
            compact
            style={styles.tool}
            onPress={() => enter("audience")}
          />
        )}
        {count > 1 && (
          <ActionButton
            title="Reorder"
            icon="swap-vertical-outline"
            look="quiet"
            compact
            style={styles.tool}
            onPress={() => enter("reorder")}
          />
        )}
      </View>
    </>
  );
}

function Links({ list }: { list: WishList }): ReactNode {
  const { owner } = list;
  const groups = useGroupsShowing(owner);
  return (
    <RowGroup>
      {owner.type === "child" && (
        <LinkRow
          icon="happy-outline"
          title={`Hand the phone to ${owner.name}`}
          onPress={() => router.push({ pathname: "/hand-over", params: { childId: owner.id } })}
        />
      )}
      {isGiverList(list) && <IdeaLink owner={owner} />}
      <AboutRow owner={owner} about={list.about} />
      {groups.length > 1 && <SeeAsGroupRow owner={owner} groups={groups} />}
      <LinkRow icon="archive-outline" title="Received wishes" onPress={() => openReceived(owner.id)} />
      <CopyRow list={list} managed />
      {owner.type === "user" && (
        <LinkRow
          icon="happy-outline"
          title="Children"
          detail="Keep a list for a child"
          onPress={() => router.push("/children")}
        />
      )}
    </RowGroup>
  );
}

/** The viewer's own list, or their child's. */
export function ManagedList({ list }: { list: WishList }): ReactNode {
  const { owner, items } = list;
  const [mode, setMode] = useState<Mode>("browse");
  const [addedId, setAddedId] = useState<string>();
  const browse = (): void => setMode("browse");

  if (mode === "reorder") return <Reordering ownerId={owner.id} wishes={items} onDone={browse} />;
  if (mode === "receive") return <ReceivedPicker ownerId={owner.id} wishes={items} onDone={browse} />;
  if (mode === "audience") return <AudiencePicker owner={owner} wishes={items} onDone={browse} />;

  const surround: ListSurround = {
    revealId: addedId,
    header: items.length > 0 && <Tools list={list} onMode={setMode} />,
    empty: (
      <EmptyView
        icon="gift-outline"
        title="Add your first wish."
        message="Type it above, or paste a link from a shop."
      />
    ),
    footer: <Links list={list} />,
  };
  return (
    <>
      <QuickAdd ownerId={owner.id} onAdded={setAddedId} />
      {isGiverList(list) ? (
        <GiverRows list={list} asParent {...surround} />
      ) : (
        <OwnerRows list={list} {...surround} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.sm },
  tool: { paddingHorizontal: 0 },
});
