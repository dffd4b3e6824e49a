import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { backToGroups } from "./addresses";

export function GroupGone(): ReactNode {
  return (
    <EmptyView
      icon="people-outline"
      ink="muted"
      title="You're not in this group"
      message="It was deleted, or you are no longer a member. An admin can invite you again."
    >
      <ActionButton title="Back to Groups" onPress={backToGroups} />
    </EmptyView>
  );
}
