import type { ClaimsReply } from "@shared/api";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useHiddenChildren } from "@/components/children/useHiddenChildren";

interface ShownClaims {
  shown: ClaimsReply;
  /** Set whenever surprises are hidden, also with no claim to hide, so that it gives nothing away. */
  reveal?: () => void;
}

/** Leaves out the gifts for a child who may be holding the device, unless they are asked for on this visit. */
export function useShownClaims(gifts: ClaimsReply = { claims: [], records: [] }): ShownClaims {
  const hiddenIds = useHiddenChildren();
  const [revealed, setRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setRevealed(false), []));
  if (revealed || hiddenIds.length === 0) return { shown: gifts };
  return {
    shown: {
      claims: gifts.claims.filter(({ recipient }) => !hiddenIds.includes(recipient.id)),
      records: gifts.records.filter(({ recipientId }) => !hiddenIds.some((id) => id === recipientId)),
    },
    reveal: () => setRevealed(true),
  };
}
