import { readPassword } from "@shared/input/account";
import { accept, type Reader } from "@shared/input/reading";
import type { ReactNode } from "react";
import { PasswordField } from "@/components/ui/PasswordField";
import { useMe } from "@/context/session";
import type { FieldBinding } from "@/hooks/mutations/useTypedForm";

/** Only the server knows whether it is needed: just after a sign-in by mail it is not. */
export const readCurrentPassword: Reader<string | undefined> = (typed) =>
  typed ? readPassword(typed) : accept(undefined);

export function CurrentPasswordField(binding: FieldBinding): ReactNode {
  // Mail would not reach someone who needs another address.
  const hint = useMe().needsEmail ? undefined : "Forgot it? Sign out, and choose “Email me a link”.";
  return <PasswordField label="Current password" hint={hint} {...binding} />;
}
