import type { Claim } from "@shared/api";
import type { ReactNode } from "react";
import { Tag } from "@/components/ui/Tag";
import { claimWords } from "./listWords";

/** `brief` shortens the viewer's own badge, to leave room for the note that they shop by. */
export function ClaimBadge({ claim, brief }: { claim: Claim; brief?: boolean }): ReactNode {
  const { shown, spoken } = claimWords(claim);
  return (
    <Tag
      text={brief && claim.mine ? "Yours" : shown}
      label={claim.anonymous ? spoken : undefined}
      icon={claim.anonymous ? "eye-off-outline" : undefined}
      ink={claim.mine ? "success" : "muted"}
    />
  );
}
