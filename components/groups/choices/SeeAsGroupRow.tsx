import type { GroupOverview, Person } from "@shared/api";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { shownWishesAddress } from "../addresses";
import { SHOWS_WORDS } from "./ShowsChips";

/** Leads to a list as one of its groups sees it. */
export function SeeAsGroupRow({ owner, groups }: { owner: Person; groups: GroupOverview[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const title = "What each group sees";
  const look = (groupId: string): void => {
    setOpen(false);
    router.push(shownWishesAddress(groupId, owner.id));
  };
  return (
    <>
      <LinkRow icon="eye-outline" title={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <FewOfMany searchLabel="Search groups" choices={groups}>
          {({ id, name, shows }) => (
            <LinkRow
              key={id}
              title={name}
              detail={owner.type === "user" ? SHOWS_WORDS[shows] : undefined}
              onPress={() => look(id)}
            />
          )}
        </FewOfMany>
      </Sheet>
    </>
  );
}
