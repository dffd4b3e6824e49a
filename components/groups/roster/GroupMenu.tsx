import type { Group } from "@shared/api";
import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MuteRow } from "@/components/notices/MuteRow";
import { IconButton } from "@/components/ui/IconButton";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/metrics";
import { counted } from "@/lib/wording/words";
import { groupPageAddress, shownWishesAddress } from "../addresses";
import { LeaveRow } from "../admin/LeaveRow";
import { SHOWS_WORDS } from "../choices/ShowsChips";

/** What is seldom done, behind the header's buttons. */
export function GroupMenu({ group }: { group: Group }): ReactNode {
  const [open, setOpen] = useState(false);
  const isAdmin = group.role === "admin";
  const close = (): void => setOpen(false);
  const goTo = (address: Href): void => {
    close();
    router.push(address);
  };
  return (
    <>
      <View style={styles.buttons}>
        {isAdmin && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push(groupPageAddress(group.id, "settings"))}
          />
        )}
        <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setOpen(true)} />
      </View>
      <Sheet visible={open} title={group.name} onClose={close}>
        <RowGroup>
          {isAdmin && (
            <LinkRow
              icon="person-add-outline"
              title="Invite"
              detail="By link, code or QR code"
              onPress={() => goTo(groupPageAddress(group.id, "invite"))}
            />
          )}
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

// Lines the icons, not their targets, up with the gutter.
const styles = StyleSheet.create({ buttons: { flexDirection: "row", marginHorizontal: -SPACE.md } });
