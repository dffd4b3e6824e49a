import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";

export function NeedsGroup(): ReactNode {
  return (
    <EmptyView
      icon="calendar-outline"
      title="Events belong to a group"
      message="Create or join one, then add its birthdays and holidays so that everyone is reminded."
    >
      <ActionButton title="Create a group" onPress={() => router.push("/new-group")} />
      <ActionButton title="Join with code" look="outline" onPress={() => router.push("/join")} />
    </EmptyView>
  );
}
