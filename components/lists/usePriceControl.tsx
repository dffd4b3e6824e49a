import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { EmptyView } from "@/components/ui/EmptyView";
import { isIdea, type Gift } from "./gifts";
import { PriceSheet } from "./PriceSheet";
import { ANY_PRICE, byPrice, priceViewInWords, usualCurrency, type PriceView } from "./priceView";
import type { FilteredGifts } from "./useGiftFilter";

interface PriceControl {
  rows: Gift[];
  /** For beside the search field, so that only a long list has it. */
  button: ReactNode;
  /** Says how the list is narrowed. */
  summary: ReactNode;
  /** Set when the limit is what leaves no rows. */
  empty: ReactNode;
  sheet: ReactNode;
}

const nothingWithin = (
  <EmptyView icon="search" ink="muted" title="Nothing within that" message="Try a higher amount." />
);

/** Sorting by price and "up to", on top of a list's filter. */
export function usePriceControl(gifts: Gift[], { filter, shown, chooseFilter }: FilteredGifts): PriceControl {
  const [view, setView] = useState(ANY_PRICE);
  const [isOpen, setOpen] = useState(false);
  const usual = usualCurrency(gifts);
  const { rows, incomparable } = byPrice(shown, view, usual);
  const words = priceViewInWords(view, usual, incomparable);

  function choose(chosen: PriceView): void {
    if (chosen.upTo && !view.upTo) chooseFilter("available");
    if (!chosen.upTo && view.upTo && filter === "available") chooseFilter("all");
    setView(chosen);
  }

  const clear = (
    <ActionButton title="Clear" label="Any price" look="quiet" compact onPress={() => choose(ANY_PRICE)} />
  );
  return {
    rows: [...rows.filter((gift) => !isIdea(gift)), ...rows.filter(isIdea)],
    button: gifts.some(({ price }) => price) && (
      <ActionButton
        title="Price"
        icon="swap-vertical-outline"
        look="quiet"
        compact
        onPress={() => setOpen(true)}
      />
    ),
    summary: words !== "" && <Callout icon="swap-vertical-outline" text={words} action={clear} />,
    empty: shown.length > 0 && rows.length === 0 && nothingWithin,
    sheet: isOpen && <PriceSheet view={view} onChoose={choose} onClose={() => setOpen(false)} />,
  };
}
