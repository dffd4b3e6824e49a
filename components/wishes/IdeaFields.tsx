import { isGiverList, type Person } from "@shared/api";
import type { ReactNode } from "react";
import { whoSeesTheName } from "@/components/claims/claimWords";
import { giftsOf } from "@/components/lists/gifts";
import { doubleFinder, doubleInWords } from "@/components/lists/likelyDoubles";
import { Callout } from "@/components/ui/Callout";
import { CheckRow, RowGroup, SwitchRow } from "@/components/ui/Rows";
import { useWishList } from "@/hooks/resources/lists";
import { usePreferences } from "@/lib/session/preferences";
import type { WishChoices } from "./useWishForm";

export function IdeaAudience({ owner }: { owner: Person }): ReactNode {
  return (
    <Callout
      ink="success"
      icon="eye-off-outline"
      text={`${owner.name} never sees this. Other givers do, in any group.`}
    />
  );
}

/** Shows while a new idea's title sounds like something on the list that is claimed already. */
export function DoubleWarning({ ownerId, title }: { ownerId: string; title: string }): ReactNode {
  const list = useWishList(ownerId).data;
  const double = list && isGiverList(list) && doubleFinder(giftsOf(list)).ofNewIdea(title);
  return double && <Callout ink="warning" icon="alert-circle-outline" text={doubleInWords(double)} />;
}

interface IdeaKindFieldProps {
  owner: Person;
  claim: WishChoices["claim"];
  onChange: (claim: WishChoices["claim"]) => void;
  disabled: boolean;
}

/** A new idea is a suggestion, or is claimed and purchased from the start. */
export function IdeaKindField({ owner, claim, onChange, disabled }: IdeaKindFieldProps): ReactNode {
  const { claimAnonymously = false } = usePreferences();
  return (
    <RowGroup>
      <CheckRow
        role="radio"
        title="A suggestion"
        detail="Any giver can claim it. Nobody sees who added it."
        checked={!claim}
        disabled={disabled}
        onChange={() => onChange(undefined)}
      />
      <CheckRow
        role="radio"
        title="I already bought this"
        detail="So that nobody buys it twice."
        checked={claim !== undefined}
        disabled={disabled}
        onChange={() => onChange(claim ?? { status: "purchased", anonymous: claimAnonymously })}
      />
      {claim && (
        <SwitchRow
          title="Anonymous"
          detail={whoSeesTheName(claim.anonymous, owner)}
          checked={claim.anonymous}
          disabled={disabled}
          onChange={(anonymous) => onChange({ ...claim, anonymous })}
        />
      )}
    </RowGroup>
  );
}
