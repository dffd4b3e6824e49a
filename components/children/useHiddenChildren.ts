import { useChildren } from "@/hooks/resources/children";
import { usePreferences } from "@/lib/session/preferences";

/** The ids of the children who may be looking at this device. Until they load, all that it remembers. */
export function useHiddenChildren(): string[] {
  const { surprisesHiddenFor = [] } = usePreferences();
  const children = useChildren().data;
  // Someone who is no longer a parent has no switch to turn off.
  return surprisesHiddenFor.filter((childId) => children?.some(({ id }) => id === childId) ?? true);
}
