import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EmptyView } from "@/components/ui/EmptyView";
import { ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { useChildren } from "@/hooks/resources/children";
import { useGroups } from "@/hooks/resources/groups";
import { useLatest } from "@/hooks/ui/useLatest";
import { ChildForm } from "./ChildForm";

export function ChildEditor(): ReactNode {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  const children = useChildren();
  const groups = useGroups();
  const child = useLatest(children.data?.find(({ id }) => id === childId));
  const title = childId ? "Edit child" : "Add a child";

  if (groups.data && (child || !childId))
    return <ChildForm title={title} child={child} groups={groups.data} />;
  return (
    <ModalScreen title={title} backTo="/children">
      <Loaded<unknown> query={groups.data ? children : groups}>
        {() => (
          <EmptyView
            icon="eye-off-outline"
            ink="muted"
            title="This profile isn't available"
            message="It was deleted, or you no longer manage it."
          />
        )}
      </Loaded>
    </ModalScreen>
  );
}
