import type { ReactNode } from "react";
import { TextField } from "@/components/ui/TextField";
import type { FieldBinding } from "@/hooks/mutations/useTypedForm";

export function EmailField(props: FieldBinding & { label?: string }): ReactNode {
  return (
    <TextField
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
