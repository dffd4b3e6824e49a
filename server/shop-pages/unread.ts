import type { LinkPreview } from "@shared/api";

/** The one answer for every page that gave nothing, so that it tells nobody what is at an address. */
export const UNREAD: LinkPreview = { title: null, priceText: null, price: null, imageUrl: null };
