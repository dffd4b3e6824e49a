import type { Claim } from "@shared/api";
import type { ReactNode } from "react";
import { Tag } from "@/components/ui/Tag";
import { claimWords } from "./listWords";

export function ClaimBadge({ claim }: { claim: Claim }): ReactNode {
  const { shown, spoken } = claimWords(claim);
  return (
    <Tag
      text={shown}
      label={claim.anonymous ? spoken : undefined}
      icon={claim.anonymous ? "eye-off-outline" : undefined}
      ink={claim.mine ? "success" : "muted"}
    />
  );
}
