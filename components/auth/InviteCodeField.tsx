import type { ReactNode } from "react";
import { TextField } from "@/components/ui/TextField";
import type { FieldBinding } from "@/hooks/mutations/useTypedForm";

/** Shown once the server has said that a new account needs an invitation. */
export function InviteCodeField(binding: FieldBinding): ReactNode {
  return (
    <TextField
      label="Invite code"
      icon="mail-open-outline"
      hint="Type its 8 characters, or paste the whole invitation."
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      {...binding}
    />
  );
}
