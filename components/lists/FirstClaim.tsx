import type { Person } from "@shared/api";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";

interface FirstClaimProps {
  owner: Person;
  onChoose: (anonymous: boolean) => void;
}

/** Says who will and won't see a claim, the first time that someone makes one. */
export function FirstClaim({ owner, onChoose }: FirstClaimProps): ReactNode {
  return (
    <>
      <Callout
        ink="success"
        icon="eye-off-outline"
        text={`${owner.name} won't see that it is claimed, or by whom.`}
      />
      <AppText>
        Other givers, in any group, will see the claim.
        {owner.type === "child" && ` ${owner.name}'s parents always see your name.`}
      </AppText>
      <ActionButton title="Claim with my name" onPress={() => onChoose(false)} />
      <ActionButton title="Claim anonymously" look="outline" onPress={() => onChoose(true)} />
      <AppText kind="detail" ink="muted" centered>
        You can switch this later.
      </AppText>
    </>
  );
}
