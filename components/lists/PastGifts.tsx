import type { Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { entriesOf } from "@/components/claims/giftEntries";
import { GivenBefore } from "@/components/claims/GivenBefore";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { useMyGifts } from "@/hooks/resources/claims";
import { useGivenGifts } from "@/hooks/resources/gifts";

interface PastGiftsProps {
  owner: Person;
  /** How many of the list's wishes are given, and so folded away. */
  givenCount: number;
  isUnfolded: boolean;
  onUnfold: (unfolded: boolean) => void;
}

/** Beneath a list: the wishes that are given, and what the viewer gave in the past. */
export function PastGifts({ owner, givenCount, isUnfolded, onUnfold }: PastGiftsProps): ReactNode {
  const given = useGivenGifts(owner.id, useMyGifts().data?.hasGiven === true).data;
  const hasGiven = given !== undefined && entriesOf(given).length > 0;
  const [isLookingBack, setLookingBack] = useState(false);
  if (givenCount === 0 && !hasGiven) return null;
  return (
    <>
      <RowGroup>
        {givenCount > 0 && (
          <LinkRow
            icon={isUnfolded ? "eye-off-outline" : "eye-outline"}
            title={`${isUnfolded ? "Hide" : "Show"} ${givenCount} already given`}
            chevron={false}
            onPress={() => onUnfold(!isUnfolded)}
          />
        )}
        {hasGiven && (
          <LinkRow icon="gift-outline" title="What you gave before" onPress={() => setLookingBack(true)} />
        )}
      </RowGroup>
      {isLookingBack && <GivenBefore person={owner} onClose={() => setLookingBack(false)} />}
    </>
  );
}
