import type { LinkPreview, Price } from "@shared/api";
import { priceIn } from "@shared/prices";
import { chooseImage } from "./image";
import { parsePage, type Download } from "./page";
import { choosePrice, isSameAmount } from "./price";
import { declaredProducts } from "./schema-org";
import { chooseTitle, isErrorPage } from "./title";
import { UNREAD } from "./unread";

/** A wish keeps its price as text, so this is a form that reads back as the same amount. */
function priceAsText(price: Price): string | null {
  const { amount, currency } = price;
  const digits = { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2, maximumFractionDigits: 2 };
  const text =
    currency && /^[A-Z]{3}$/.test(currency)
      ? amount.toLocaleString("en", { ...digits, style: "currency", currency })
      : `${amount.toLocaleString("en", digits)} ${currency ?? ""}`.trim();
  const readBack = priceIn(text);
  return readBack && isSameAmount(readBack, price) && amount >= 0.01 ? text : null;
}

/** Takes milliseconds, and seconds for a page that is made to be slow, so the server calls it in a thread. */
export function readProduct(download: Download): LinkPreview {
  const page = parsePage(download);
  const products = declaredProducts(page);
  if (products.length === 0 && isErrorPage(page)) return UNREAD;
  const title = chooseTitle(page, products);
  const price = choosePrice(page, products);
  const priceText = price && priceAsText(price);
  return {
    title,
    priceText,
    price: priceIn(priceText),
    imageUrl: title && chooseImage(page, products, title),
  };
}
