import { useChildren, useShowChildren } from "@/hooks/resources/children";
import { idsOfTicks, ticksFor, type Ticks } from "@/lib/saving/ticks";

interface ChildTicks {
  /** For the form's `choices`. */
  ticks: Ticks;
  childIdsIn: (values: Ticks) => string[] | undefined;
  /** For ticks that changed after a request that turned out to have arrived. */
  amend: (groupId: string, changes: Partial<Ticks>) => Promise<unknown>;
}

/** Which of the viewer's children come along into a group. */
export function useChildTicks(): ChildTicks {
  const children = useChildren();
  const showChildren = useShowChildren();
  return {
    ticks: ticksFor(children.data ?? []),
    // With nobody unticked the server brings them all, also those who have not loaded yet.
    childIdsIn: (values) =>
      children.isLoadingError || idsOfTicks(values, false).length > 0 ? idsOfTicks(values, true) : undefined,
    amend: (groupId, changes) =>
      showChildren.send({
        groupId,
        shownIds: idsOfTicks(changes, true),
        hiddenIds: idsOfTicks(changes, false),
      }),
  };
}
