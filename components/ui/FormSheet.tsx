import type { ReactNode } from "react";
import type { FormStatus } from "@/hooks/mutations/useTypedForm";
import { ActionButton } from "./ActionButton";
import { Callout } from "./Callout";
import type { DialogProps } from "./DialogFrame";
import { askToDiscard, hasUnsavedEdits } from "./discarding";
import { Sheet } from "./Sheet";

/** A short form with a Save button. A sheet closes at a touch beside it, so it asks before discarding. */
export function FormSheet({ form, title, onClose, children }: DialogProps & { form: FormStatus }): ReactNode {
  async function close(): Promise<void> {
    if (!hasUnsavedEdits(form) || (await askToDiscard(form))) onClose();
  }
  return (
    <Sheet visible title={title} onClose={() => void close()}>
      {children}
      {form.failure !== null && <Callout ink="danger" text={form.failure} />}
      <ActionButton title="Save" busy={form.isBusy} onPress={form.submit} />
    </Sheet>
  );
}
