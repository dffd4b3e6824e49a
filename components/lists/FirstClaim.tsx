import type { Person } from "@shared/api";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";

interface FirstClaimProps {
  owner: Person;
  onChoose: (anonymous: boolean) => void;
}

/** Says who will and won't see a claim, the first time that someone makes one. */
export function FirstClaim({ owner, onChoose }: FirstClaimProps): ReactNode {
  return (
    <>
      <AppText>
        {`${owner.name} won't see your claim. Other givers will, in any group.`}
        {owner.type === "child" && ` ${owner.name}'s parents always see your name.`}
      </AppText>
      <ActionButton title="Claim with my name" onPress={() => onChoose(false)} />
      <ActionButton title="Claim anonymously" look="outline" onPress={() => onChoose(true)} />
    </>
  );
}
