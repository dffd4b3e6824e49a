import type { ReactNode } from "react";
import { SwitchRow } from "@/components/ui/Rows";
import { useMuteGroup, useNotices } from "@/hooks/resources/notices";

export function MuteRow({ groupId }: { groupId: string }): ReactNode {
  const mute = useMuteGroup(groupId);
  const isMuted = useNotices().data?.mutedGroupIds.includes(groupId) ?? false;
  return (
    <SwitchRow
      icon="notifications-off-outline"
      title="Mute this group"
      detail="No notices of new wishes or members"
      checked={isMuted}
      onChange={(muted) => mute.attempt(muted)}
    />
  );
}
