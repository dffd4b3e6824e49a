import type { GroupEvent } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { RowGroup } from "@/components/ui/Rows";
import { useMe } from "@/context/session";
import { useChildren } from "@/hooks/resources/children";
import { BirthdayRow } from "./BirthdayRow";

/** Says where a shared birthday comes from, and lets those who may change it do so. */
export function BirthdaySource({ event: { personId, personName } }: { event: GroupEvent }): ReactNode {
  const isMine = useMe().id === personId;
  const child = useChildren().data?.find(({ id }) => id === personId);
  if (isMine)
    return (
      <RowGroup>
        <BirthdayRow />
      </RowGroup>
    );
  return (
    <Callout
      icon="balloon-outline"
      text={`This birthday comes from ${personName || "someone"}'s profile.`}
      action={
        child && (
          <ActionButton
            title="Edit"
            look="quiet"
            compact
            onPress={() => router.push({ pathname: "/child", params: { childId: child.id } })}
          />
        )
      }
    />
  );
}
