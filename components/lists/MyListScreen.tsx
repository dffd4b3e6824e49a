import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useMe } from "@/context/session";
import { useChildren } from "@/hooks/resources/children";
import { ListPane } from "./ListPane";
import { ListSwitcher } from "./ListSwitcher";

export function MyListScreen(): ReactNode {
  const me = useMe();
  const { child } = useLocalSearchParams<{ child?: string }>();
  const children = useChildren().data;
  const isGone = children?.every(({ id }) => id !== child);
  const ownerId = child && !isGone ? child : me.id;
  return (
    <ScreenFrame title="My list">
      <ListPane
        ownerId={ownerId}
        large
        switcher={<ListSwitcher ownerId={ownerId} myChildren={children ?? []} />}
      />
    </ScreenFrame>
  );
}
