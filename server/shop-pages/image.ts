/** The address of the product's photo. A logo is worse than none. */
import { LIMITS } from "@shared/limits";
import type { Element } from "domhandler";
import { wordOverlapWith, highest, classAndId, type Page } from "./page";
import type { DeclaredProduct } from "./schema-org";

const NOT_A_PHOTO =
  /logo|favicon|sprite|placeholder|no[-_]?(?:image|photo|picture)|\b(?:icons?|banners?|blank|spacer|pixel|loader|loading|lazy)\b|\.(?:svg|ico)$/i;
const MAIN_LABEL = /main|primary|hero|zoom|landing|featured|product.?(?:im|photo|pic)|gallery/i;
const SMALLEST_SIDE = 100;

/** Lazy loaders keep the real address in an attribute of their own. */
const sourceOf = ({ attribs }: Element): string | undefined =>
  attribs["data-zoom-image"] || attribs["data-src"] || attribs["data-original"] || attribs.src;

function likeliestImage(
  page: Page,
  title: string,
  isPhoto: (source?: string) => boolean,
): string | undefined {
  const fit = wordOverlapWith(title);
  const images = page.elements.filter((element) => {
    const { width, height, alt = "" } = element.attribs;
    const isSmall = [width, height].some((side) => side && Number(side) < SMALLEST_SIDE);
    return (
      element.name === "img" &&
      !isSmall &&
      !/logo/i.test(alt + classAndId(element)) &&
      isPhoto(sourceOf(element))
    );
  });
  const scoreOf = (image: Element): number => {
    const parent = image.parent && "attribs" in image.parent ? classAndId(image.parent) : "";
    const isNamed = fit(image.attribs.alt ?? "") >= fit(title) * 0.7;
    const isMain = MAIN_LABEL.test(classAndId(image) + parent);
    return (isNamed ? 2 : 0) + (isMain ? 1 : 0) - (/thumb/i.test(classAndId(image) + parent) ? 0.5 : 0);
  };
  const best = highest(images, scoreOf);
  return best && scoreOf(best) > 0 ? sourceOf(best) : undefined;
}

export function chooseImage(page: Page, products: DeclaredProduct[], title: string): string | null {
  const baseHref = page.elements.find(({ name }) => name === "base")?.attribs.href ?? "";
  const base = URL.canParse(baseHref, page.url) ? new URL(baseHref, page.url) : page.url;
  // A shirt with a logo has that word in its file name too.
  const isSuspect = (path: string): boolean =>
    NOT_A_PHOTO.test(/logo/i.test(title) ? path.replace(/logo/gi, "") : path);
  const isPhoto = (source?: string): boolean => {
    if (!source?.trim() || !URL.canParse(source, base.toString())) return false;
    const { protocol, pathname, href } = new URL(source, base);
    return (
      /^https?:$/.test(protocol) && href.length <= LIMITS.link && pathname !== "/" && !isSuspect(pathname)
    );
  };
  const declared = [
    ...products.flatMap(({ images }) => images),
    ...["og:image:secure_url", "og:image", "twitter:image"].map((key) => page.meta.get(key)),
  ];
  const source = declared.find(isPhoto) ?? likeliestImage(page, title, isPhoto);
  return source ? new URL(source, base).href : null;
}
