import type { GroupEntry, ShownWishes } from "@shared/api";
import { useChildren, useShowChildren } from "@/hooks/resources/children";
import { sendMembershipChanges } from "@/hooks/resources/memberships";
import { idsOfTicks, ticksFor, type Ticks } from "@/lib/saving/ticks";

export type EntryChoices = Ticks & { shows: ShownWishes };

interface Entry {
  /** For the form's `choices`. */
  choices: EntryChoices;
  requestOf: (values: EntryChoices) => GroupEntry;
  /** For choices that changed after a request that turned out to have arrived. */
  amend: (groupId: string, changes: Partial<EntryChoices>) => Promise<unknown>;
}

/** What a group will see of the viewer, and which of their children come along. */
export function useEntryChoices(): Entry {
  const children = useChildren();
  const showChildren = useShowChildren();
  return {
    choices: { ...ticksFor(children.data ?? []), shows: "all" },
    requestOf: (values) => {
      // By default the server brings all children, also those who have not loaded yet.
      const isDefault =
        values.shows === "all" && !children.isLoadingError && idsOfTicks(values, false).length === 0;
      return { shows: values.shows, childIds: isDefault ? undefined : idsOfTicks(values, true) };
    },
    amend: async (groupId, changes) => {
      if (changes.shows) await sendMembershipChanges(groupId, { shows: changes.shows });
      await showChildren.send({
        groupId,
        shownIds: idsOfTicks(changes, true),
        hiddenIds: idsOfTicks(changes, false),
      });
    },
  };
}
