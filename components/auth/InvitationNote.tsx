import type { ReactNode } from "react";
import { Callout } from "@/components/ui/Callout";
import { useInvitationPreview } from "@/hooks/resources/invitations";
import { failedWith } from "@/lib/api/failure";

/** Says which group an invitation is for. `next` is what to do about it. */
export function InvitationNote({ code, next }: { code: string; next?: string }): ReactNode {
  const { data, error } = useInvitationPreview(code);
  if (failedWith(error, "CODE_NOT_FOUND"))
    return <Callout ink="warning" text="This invitation no longer works. Ask for a new one." />;
  const invited = `You've been invited to ${data ? `“${data.groupName}”` : "a group"}.`;
  return <Callout ink="child" icon="mail-open-outline" text={next ? `${invited} ${next}` : invited} />;
}
