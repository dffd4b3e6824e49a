import type { Claim } from "@shared/api";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { claimWords } from "./listWords";

/** Who has a gift, and whether it is bought. One's own purchase is shown by its check. */
export function ClaimBadges({ claim }: { claim: Claim }): ReactNode {
  const { shown, spoken } = claimWords(claim);
  return (
    <>
      <Tag
        text={shown}
        label={claim.anonymous ? spoken : undefined}
        icon={claim.anonymous ? "eye-off-outline" : undefined}
        ink={claim.mine ? "success" : "muted"}
      />
      {claim.status === "purchased" && !claim.mine && (
        <View>
          <Tag text="Purchased" ink="success" />
        </View>
      )}
    </>
  );
}
