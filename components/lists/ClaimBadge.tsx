import type { Claim } from "@shared/api";
import type { ReactNode } from "react";
import { Tag } from "@/components/ui/Tag";
import { claimWords } from "./giftState";

export function ClaimBadge({ quantity, claim }: { quantity: number | null; claim: Claim }): ReactNode {
  const { shown, spoken } = claimWords(quantity, claim);
  if (claim.open && !claim.mine) return <Tag text={shown} icon="people-outline" ink="accent" />;
  const isAnonymous = claim.anonymous && (quantity === 1 || claim.mine);
  return (
    <Tag
      text={shown}
      label={isAnonymous ? spoken : undefined}
      icon={isAnonymous ? "eye-off-outline" : undefined}
      ink={claim.mine ? "success" : "muted"}
    />
  );
}
