import type { Price } from "./lists";

/** What a shop's page says about its product. Each field is null when it is unknown. */
export interface LinkPreview {
  title: string | null;
  priceText: string | null;
  price: Price | null;
  /** The photo's address at the shop. Only the server fetches it. */
  imageUrl: string | null;
}

/** A preview's findings, for the gaps of a wish. */
export interface LinkDetails {
  /** The link that was read. A wish that now has another one is left alone. */
  url: string;
  title?: string | null;
  priceText?: string | null;
  imageUrl?: string | null;
}
