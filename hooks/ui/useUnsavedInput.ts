import { useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { createContext, use, useCallback, useEffect, useId } from "react";
import { holdBrowserBack } from "@/lib/device/browserBack";
import { askToConfirm } from "@/lib/ui/confirmation";
import type { FormStatus } from "../mutations/useTypedForm";

/** The warning of each part of a sheet that holds unsaved input. Null outside a sheet. */
export const UnsavedInSheet = createContext<Map<string, string> | null>(null);

/** Leaves at once if there is no warning, and otherwise once the person agrees. */
export function leaveOrAsk(leave: () => void, [warning]: Iterable<string> = []): void {
  if (warning === undefined) return leave();
  void askToConfirm({
    title: "Discard your changes?",
    message: warning,
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  }).then((agreed) => agreed && leave());
}

/**
 * While `isUnsaved`, the enclosing sheet asks before it closes, and the screen before it is left. The result
 * asks the same for a way out of the caller's own, such as Cancel.
 */
export function useUnsavedInput(
  isUnsaved: boolean,
  warning = "What you entered here has not been saved.",
): (leave: () => void) => void {
  const id = useId();
  const sheet = use(UnsavedInSheet);
  const navigation = useNavigation();
  const askFirst = (leave: () => void): void => leaveOrAsk(leave, isUnsaved ? [warning] : []);

  usePreventRemove(isUnsaved, ({ data }) => askFirst(() => navigation.dispatch(data.action)));
  useFocusEffect(
    useCallback(
      () => (isUnsaved ? holdBrowserBack((goOn) => leaveOrAsk(goOn, [warning])) : undefined),
      [isUnsaved, warning],
    ),
  );
  useEffect(() => {
    if (isUnsaved) sheet?.set(id, warning);
    return () => void sheet?.delete(id);
  }, [sheet, id, isUnsaved, warning]);
  return askFirst;
}

/** A save that is under way goes on without its form, so closing then loses nothing. */
export function useUnsavedForm({ isDirty, isBusy, unsavedWarning }: FormStatus): void {
  useUnsavedInput(isDirty && !isBusy, unsavedWarning);
}
