import { isGiverList, type WishList } from "@shared/api";
import { router } from "expo-router";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NamesakeList } from "@/components/children/NamesakeList";
import { ActionButton } from "@/components/ui/ActionButton";
import { column } from "@/components/ui/column";
import { EmptyView } from "@/components/ui/EmptyView";
import { IconButton, PlusButton } from "@/components/ui/IconButton";
import { Loaded } from "@/components/ui/Loaded";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { BackAction, ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsNarrow } from "@/components/ui/screenSize";
import { Spinner } from "@/components/ui/Spinner";
import { useMe } from "@/context/session";
import { useChildren } from "@/hooks/resources/children";
import { useWishList } from "@/hooks/resources/lists";
import { useSystemBack } from "@/hooks/ui/useSystemBack";
import { openEditor } from "./addresses";
import { GiverFooter } from "./GiverFooter";
import { GiverRows } from "./GiverRows";
import { listSummary } from "./listWords";
import { ManagedList } from "./ManagedList";
import { NudgeButton, isNudgeAbove } from "./Nudge";

interface ListPaneProps {
  ownerId: string;
  /** The group that the list was opened from, which a nudge is sent through. */
  groupId?: string;
  /** A tab's large title, which for the viewer's own list is "My list". */
  large?: boolean;
  /** Beneath the title. */
  switcher?: ReactNode;
}

const gone = (
  <EmptyView
    icon="eye-off-outline"
    ink="muted"
    title="This list isn't available"
    message="It was removed, or you no longer share a group with its owner."
  >
    <ActionButton title="Go to Groups" look="outline" onPress={() => router.navigate("/")} />
  </EmptyView>
);

/** On a narrow line its words would leave no room for the name. The foot of the list still has them. */
function AddIdea({ onPress }: { onPress: () => void }): ReactNode {
  const button = { icon: "bulb-outline", onPress } as const;
  if (useIsNarrow()) return <IconButton label="Add idea" ink="accent" {...button} />;
  return <ActionButton title="Add idea" look="quiet" compact style={styles.addIdea} {...button} />;
}

export function ListPane({ ownerId, groupId, large, switcher }: ListPaneProps): ReactNode {
  const isMine = useMe().id === ownerId;
  const query = useWishList(ownerId);
  const children = useChildren();
  const child = children.data?.find(({ id }) => id === ownerId);
  const manages = isMine || child !== undefined;
  const list = query.data;
  const name = list?.owner.name ?? child?.name ?? "Wish list";
  const isNarrow = useIsNarrow();
  useSystemBack(use(BackAction));

  const addButton = manages ? (
    <PlusButton label="New wish" onPress={() => openEditor({ ownerId })} />
  ) : (
    <AddIdea onPress={() => openEditor({ ownerId, kind: "idea" })} />
  );

  function body(loaded: WishList): ReactNode {
    if (!isGiverList(loaded) && loaded.namesake) return <NamesakeList list={loaded} />;
    if (manages || !isGiverList(loaded)) return <ManagedList list={loaded} />;
    if (loaded.owner.type === "child" && children.isLoading) return <Spinner />;
    return (
      <GiverRows
        list={loaded}
        empty={
          <EmptyView icon="gift-outline" title="No wishes yet" message={`${name} hasn't added anything.`} />
        }
        besideFilters={isNudgeAbove(loaded) && <NudgeButton list={loaded} groupId={groupId} quiet />}
        footer={<GiverFooter list={loaded} groupId={groupId} />}
      />
    );
  }

  return (
    <View style={column.fill}>
      <ScreenHeader
        large={large}
        title={large && isMine ? "My list" : name}
        subtitle={list && !large ? listSummary(list) : undefined}
        leading={list && !large && !isNarrow && <PersonAvatar person={list.owner} size={40} />}
        actions={list && (manages || isGiverList(list)) && addButton}
      />
      {switcher}
      {/* Keyed, so that a filter or a half-typed wish never carries over to another list. */}
      <ScreenBody key={ownerId} scroll={false}>
        <Loaded query={query} gone={gone}>
          {body}
        </Loaded>
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({ addIdea: { paddingHorizontal: 0 } });
