import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useMe } from "@/context/session";
import { useShownWishes } from "@/hooks/resources/memberships";
import { shownWishesAddress } from "../addresses";

/** For a member who shows a group only picked wishes, and has picked none. */
export function PickPrompt({ groupId }: { groupId: string }): ReactNode {
  if (useShownWishes(groupId, useMe().id).data?.items.length !== 0) return null;
  return (
    <Callout
      icon="eye-off-outline"
      text="This group sees none of your wishes."
      action={
        <ActionButton
          title="Pick some"
          look="quiet"
          compact
          onPress={() => router.push(shownWishesAddress(groupId))}
        />
      }
    />
  );
}
