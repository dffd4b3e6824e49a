import type { ReactNode } from "react";
import { TextField } from "@/components/ui/TextField";
import type { FieldBinding } from "@/hooks/mutations/useTypedForm";

export function CodeField(binding: FieldBinding): ReactNode {
  return (
    <TextField
      label="Six-digit code"
      icon="key-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...binding}
    />
  );
}
