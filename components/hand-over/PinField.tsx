import type { ReactNode } from "react";
import { PasswordField } from "@/components/ui/PasswordField";
import type { FieldBinding } from "@/hooks/mutations/useTypedForm";

export function PinField(field: FieldBinding & { hint?: string }): ReactNode {
  // Not a password, which the device would offer to save and then fill in for the child.
  return <PasswordField label="PIN" inputMode="numeric" autoComplete="one-time-code" autoFocus {...field} />;
}
