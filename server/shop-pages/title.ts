/** A product's name, without the shop's. */
import { fitTitle } from "@shared/input/link-title";
import { asOneLine, asSearchable } from "@shared/input/text";
import { textContent } from "domutils";
import { parseDocument } from "htmlparser2";
import { wordOverlapWith, textOf, type Page } from "./page";
import type { DeclaredProduct } from "./schema-org";

const SEPARATOR = /( [-–—·•»/]+ | ?[|｜] ?| ?:+ )/;
/** The titles of robot checks, and of error, sign-in and home pages. */
const NO_PRODUCT =
  /^(?:(?:just a|one) moment(?:\W+please)?\W*$|attention required|access (?:to this page has been )?denied|pardon our interruption|robot (?:check|or human)|are you (?:a )?(?:human|robot)|verify(?:ing)? (?:that )?you|checking your browser|security check|captcha|(?:\d{3}\W*)?(?:error|forbidden|(?:page |product )?not found)\W*$|40\d\W*$|(?:sign|log) ?in\W*$|loading\W*$|home(?:page)?$)/i;

const lettersAndDigits = (text: string): string => asSearchable(text).replace(/[^\p{L}\p{N}]/gu, "");

function shopNameTest({ url, meta }: Page): (part: string) => boolean {
  const labels = new URL(url).hostname.replace(/^www\./, "").split(".");
  const names = [meta.get("og:site_name") ?? "", ...labels.slice(0, -1).filter(({ length }) => length > 3)];
  const known = [...names, labels.join("")].map(lettersAndDigits).filter(Boolean);
  // Also with a short addition, as in "Acme UK" or "acme.co.uk".
  return (part) =>
    known.some(
      (name) => lettersAndDigits(part).startsWith(name) && lettersAndDigits(part).length <= name.length + 4,
    );
}

/** Drops the shop's name from the start, or from where it follows the product's. */
function withoutShopName(title: string, isShopName: (part: string) => boolean): string {
  // Parts and their separators alternate.
  const pieces = title.split(SEPARATOR);
  if (isShopName(pieces[0] ?? "")) pieces.splice(0, 2);
  const cut = pieces.findIndex((piece, index) => index % 2 === 0 && isShopName(piece));
  return (cut < 0 ? pieces : pieces.slice(0, Math.max(0, cut - 1))).join("");
}

/** Shops escape their text twice, and escape it in JSON too. */
const unescaped = (text = ""): string => asOneLine(textContent(parseDocument(text.slice(0, 1000))));

/** A robot check or an error page that came with the status 200. "Home" is also a shop's department. */
export const isErrorPage = ({ title }: Page): boolean =>
  title.split(SEPARATOR).some((part) => part !== "Home" && NO_PRODUCT.test(part));

export function chooseTitle(page: Page, products: DeclaredProduct[]): string | null {
  const isShopName = shopNameTest(page);
  const openGraphTitle = unescaped(page.meta.get("og:title"));
  const fit = wordOverlapWith(page.title, openGraphTitle);
  const heading = page.heading ? textOf(page.heading).slice(0, 1000) : "";
  // A name that the page's titles do not bear out is a brand's, a reviewer's or a banner's.
  const names = [...products.map(({ name }) => unescaped(name)), heading].filter((name) => fit(name) > 0);
  const headingFit = fit(heading);
  const titles = [openGraphTitle, unescaped(page.title)].map(
    (text) => withoutShopName(text, isShopName).split(" | ")[0] ?? "",
  );
  // A heading may begin with words that are only for screen readers, or with a badge.
  const trimmed = (name: string): string =>
    titles.find((text) => name.endsWith(text) && text.length > name.length * 0.6) ?? name;
  const title = [
    ...names.filter((name) => fit(name) >= headingFit / 2).map(trimmed),
    ...products.map(({ name }) => unescaped(name)),
    ...titles,
    heading,
  ]
    .map((name) => withoutShopName(name, isShopName))
    .find((name) => /\p{L}/u.test(name) && !NO_PRODUCT.test(name));
  return title ? fitTitle(title) : null;
}
