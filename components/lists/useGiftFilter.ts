import { useState } from "react";
import type { Gift } from "./gifts";
import { isAvailable } from "./giftState";

export const GIFT_FILTERS = [
  { value: "all", label: "All" },
  { value: "available", label: "Available" },
  { value: "mine", label: "Mine" },
] as const;
export type GiftFilter = (typeof GIFT_FILTERS)[number]["value"];

const passes = (gift: Gift, filter: GiftFilter): boolean =>
  filter === "mine" ? gift.claim?.mine === true : isAvailable(gift);

export interface FilteredGifts {
  filter: GiftFilter;
  chooseFilter: (filter: GiftFilter) => void;
  shown: Gift[];
}

/** A row that has been shown stays until a chip is pressed, so a claim never pulls it from under a thumb. */
export function useGiftFilter(gifts: Gift[]): FilteredGifts {
  const [{ filter, kept }, setChoice] = useState({ filter: "all" as GiftFilter, kept: new Set<string>() });
  const shown = filter === "all" ? gifts : gifts.filter((gift) => kept.has(gift.id) || passes(gift, filter));
  if (filter !== "all" && shown.some(({ id }) => !kept.has(id)))
    setChoice({ filter, kept: new Set(shown.map(({ id }) => id)) });
  return { filter, shown, chooseFilter: (chosen) => setChoice({ filter: chosen, kept: new Set() }) };
}
