import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { PlusButton } from "@/components/ui/IconButton";
import { Loaded } from "@/components/ui/Loaded";
import { PushedScreen } from "@/components/ui/Screens";
import { useChildren } from "@/hooks/resources/children";
import { ChildCard } from "./ChildCard";

const startChild = (): void => router.push("/child");

export function ChildrenScreen(): ReactNode {
  const query = useChildren();
  return (
    <PushedScreen
      title="Children"
      backTo="/settings"
      actions={query.data?.length ? <PlusButton label="Add a child" onPress={startChild} /> : null}
    >
      <Loaded query={query}>
        {(children) =>
          children.length > 0 ? (
            children.map((child) => <ChildCard key={child.id} child={child} />)
          ) : (
            <EmptyView
              icon="happy-outline"
              ink="child"
              title="Keep a list for a child"
              message="They need no account. You add their wishes, and you see every claim on them."
            >
              <ActionButton title="Add a child" icon="add" onPress={startChild} />
            </EmptyView>
          )
        }
      </Loaded>
    </PushedScreen>
  );
}
