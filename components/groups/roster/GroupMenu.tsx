import type { Group } from "@shared/api";
import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { MuteRow } from "@/components/notices/MuteRow";
import { IconButton } from "@/components/ui/IconButton";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { LeaveRow } from "../admin/LeaveRow";

/** What every member can do, but seldom does. */
export function GroupMenu({ group }: { group: Group }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const goTo = (address: Href): void => {
    close();
    router.push(address);
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setOpen(true)} />
      <Sheet visible={open} title={group.name} onClose={close}>
        <RowGroup>
          <LinkRow
            icon="happy-outline"
            title="My children"
            detail="Add a child, or choose their groups"
            onPress={() => goTo("/children")}
          />
          <MuteRow groupId={group.id} />
          <LeaveRow group={group} onMoveOn={close} />
        </RowGroup>
      </Sheet>
    </>
  );
}
