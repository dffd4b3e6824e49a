import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { BackAction } from "@/components/ui/ScreenHeader";
import { leaveScreen } from "@/lib/ui/navigation";
import { ListPane } from "./ListPane";

export function WishListScreen(): ReactNode {
  const { ownerId, from } = useLocalSearchParams<{ ownerId: string; from?: string }>();

  function goBack(): void {
    leaveScreen();
    // A list lives in the Groups tab, but a shopper who came from My claims wants their place back.
    if (from === "claims") router.navigate("/claims");
  }

  return (
    <ScreenFrame title="Wish list">
      <BackAction value={goBack}>
        <ListPane ownerId={ownerId} />
      </BackAction>
    </ScreenFrame>
  );
}
