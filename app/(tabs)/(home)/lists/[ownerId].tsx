import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PersonList } from "@/components/lists/PersonList";
import { Page } from "@/components/ui/Page";

export default function ListRoute(): ReactNode {
  const { ownerId, groupId } = useLocalSearchParams<{ ownerId: string; groupId?: string }>();
  return (
    <Page title="Wish list">
      <PersonList ownerId={ownerId} groupId={groupId} backTo="/" />
    </Page>
  );
}
