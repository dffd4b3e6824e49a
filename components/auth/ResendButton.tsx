import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { useMailSignInLink } from "@/hooks/resources/account";
import { showToast } from "@/lib/ui/toast";

export function ResendButton({ email }: { email: string }): ReactNode {
  const mailLink = useMailSignInLink();
  return (
    <ActionButton
      title="Send it again"
      look="quiet"
      compact
      busy={mailLink.isPending}
      onPress={() => mailLink.attempt(email, () => showToast("A new link and code are on their way."))}
    />
  );
}
