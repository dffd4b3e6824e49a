import type { ReactNode } from "react";
import type { FormStatus } from "@/hooks/mutations/useTypedForm";
import { useUnsavedForm } from "@/hooks/ui/useUnsavedInput";
import { ActionButton } from "./ActionButton";
import { Callout } from "./Callout";
import type { DialogProps } from "./DialogFrame";
import { Sheet } from "./Sheet";

/** A few fields with a Save button, inside a sheet. */
export function ShortForm({ form, children }: { form: FormStatus; children: ReactNode }): ReactNode {
  useUnsavedForm(form);
  return (
    <>
      {children}
      {form.failure !== null && <Callout ink="danger" text={form.failure} />}
      <ActionButton title="Save" busy={form.isBusy} onPress={form.submit} />
    </>
  );
}

export function FormSheet({ form, children, ...sheet }: DialogProps & { form: FormStatus }): ReactNode {
  return (
    <Sheet visible {...sheet}>
      <ShortForm form={form}>{children}</ShortForm>
    </Sheet>
  );
}
