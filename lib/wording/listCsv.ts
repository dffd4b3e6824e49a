import type { WishList } from "@shared/api";
import { quantityAsTyped } from "@shared/input/quantity";
import { SHOWN_TO, shownTo } from "@shared/list-export";
import { guardFormulas } from "@shared/spreadsheet-text";
import Papa from "papaparse";

/** Every wish, and nothing about claims or ideas. The byte-order mark makes Excel read it as UTF-8. */
export function listAsCsv({ items }: WishList): string {
  const data = items.map((wish) =>
    [
      wish.title,
      wish.priceText,
      wish.url,
      wish.note,
      quantityAsTyped(wish.quantity),
      SHOWN_TO[shownTo(wish)],
    ].map((cell) => guardFormulas(cell ?? "")),
  );
  return `\ufeff${Papa.unparse({ fields: ["Title", "Price", "Link", "Note", "Quantity", "Shown to"], data })}\r\n`;
}
