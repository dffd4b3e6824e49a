import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Page } from "@/components/ui/Page";
import { BackAction } from "@/components/ui/ScreenHeader";
import { leaveScreen } from "@/lib/navigation";
import { ListPane } from "./ListPane";

export function ListPage(): ReactNode {
  const { ownerId, from } = useLocalSearchParams<{ ownerId: string; from?: string }>();

  function goBack(): void {
    leaveScreen();
    // A list lives in the Groups tab, but a shopper who came from My claims wants their place back.
    if (from === "claims") router.navigate("/claims");
  }

  return (
    <Page title="Wish list">
      <BackAction value={goBack}>
        <ListPane ownerId={ownerId} />
      </BackAction>
    </Page>
  );
}
