import type { Group } from "@shared/api";
import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { MuteRow } from "@/components/notices/MuteRow";
import { IconButton } from "@/components/ui/IconButton";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { counted } from "@/lib/wording/words";
import { groupPageAddress, shownWishesAddress } from "../addresses";
import { LeaveRow } from "../admin/LeaveRow";
import { SHOWS_WORDS } from "../choices/ShowsChips";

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
            icon="eye-outline"
            title="What this group sees"
            detail={SHOWS_WORDS[group.shows]}
            onPress={() => goTo(shownWishesAddress(group.id))}
          />
          <LinkRow
            icon="gift-outline"
            title="Whom I give to"
            detail={group.giveToIds ? counted(group.giveToIds.length, "person", "people") : "Everyone"}
            onPress={() => goTo(groupPageAddress(group.id, "give-to"))}
          />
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
