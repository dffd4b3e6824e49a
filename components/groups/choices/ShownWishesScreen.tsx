import type { Group, OwnerList, WishList } from "@shared/api";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { wishCount } from "@/components/lists/listWords";
import { ModeBar } from "@/components/lists/ModeBar";
import { WishCard } from "@/components/lists/WishCard";
import { WishScroller } from "@/components/lists/WishScroller";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { PushedScreen } from "@/components/ui/Screens";
import { useMe } from "@/context/session";
import { useGroup } from "@/hooks/resources/groups";
import { useWishList } from "@/hooks/resources/lists";
import { useShownWishes } from "@/hooks/resources/memberships";
import { groupAddress } from "../addresses";
import { GroupGone } from "../GroupGone";
import { ShowsEditor } from "./ShowsEditor";

interface ShownWishesProps {
  group: Group;
  /** The list as the group sees it, and the whole of it. */
  shown: OwnerList;
  whole: WishList;
}

function summaryOf({ group, shown, whole }: ShownWishesProps): string {
  const share = `${shown.items.length.toLocaleString("en")} of ${wishCount(whole.items.length)}`;
  const isPicked = shown.owner.type === "user" && group.shows === "picked";
  return isPicked ? `It sees only what you pick: ${share}.` : `It sees ${share}.`;
}

function ShownWishes(props: ShownWishesProps): ReactNode {
  const { group, shown, whole } = props;
  const [editing, setEditing] = useState(false);
  if (editing)
    return (
      <ShowsEditor group={group} wishes={whole.items} shown={shown.items} onDone={() => setEditing(false)} />
    );
  return (
    <>
      <ModeBar hint={summaryOf(props)}>
        {shown.owner.type === "user" && (
          <ActionButton
            title={group.shows === "picked" ? "Pick wishes" : "Change"}
            look="outline"
            compact
            onPress={() => setEditing(true)}
          />
        )}
      </ModeBar>
      <WishScroller
        focusable
        rows={shown.items}
        renderRow={(wish) => <WishCard wish={wish} />}
        empty={
          <EmptyView
            icon="eye-off-outline"
            ink="muted"
            title="No wishes"
            message="To this group the list looks empty."
          />
        }
      />
    </>
  );
}

/** The viewer's list, or their child's, as one group sees it. It has no place for a claim. */
export function ShownWishesScreen(): ReactNode {
  const me = useMe();
  const { groupId, ownerId = me.id } = useLocalSearchParams<{ groupId: string; ownerId?: string }>();
  const group = useGroup(groupId);
  const shown = useShownWishes(groupId, ownerId);
  const whole = useWishList(ownerId);
  return (
    <PushedScreen
      title={ownerId === me.id ? "My list" : (whole.data?.owner.name ?? "Wish list")}
      windowTitle="Wish list"
      subtitle={group.data && `As ${group.data.name} sees it`}
      backTo={groupAddress(groupId)}
      scroll={false}
    >
      <Loaded query={group} gone={<GroupGone />}>
        {(loadedGroup) => (
          <Loaded query={shown}>
            {(shownList) =>
              whole.data ? (
                <ShownWishes group={loadedGroup} shown={shownList} whole={whole.data} />
              ) : (
                <Loaded query={whole}>{() => null}</Loaded>
              )
            }
          </Loaded>
        )}
      </Loaded>
    </PushedScreen>
  );
}
