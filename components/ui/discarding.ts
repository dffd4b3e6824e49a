import type { FormStatus } from "@/hooks/mutations/useTypedForm";
import { askToConfirm } from "@/lib/ui/confirmation";

/** A save that is under way goes on without its form, so closing then loses nothing. */
export const hasUnsavedEdits = ({ isDirty, isBusy }: FormStatus): boolean => isDirty && !isBusy;

export const askToDiscard = ({ unsavedWarning }: FormStatus): Promise<boolean> =>
  askToConfirm({
    title: "Discard your changes?",
    message: unsavedWarning,
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
