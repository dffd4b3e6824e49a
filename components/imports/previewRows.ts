import type { DraftsReply, Wish, WishDraft } from "@shared/api";
import { comparableTitle } from "@shared/similar-titles";

/** A draft in the shape that a wish's card draws. */
export interface PreviewRow extends Wish {
  draft: WishDraft;
  isOnList: boolean;
  /** Its shop's title may take the place of this one. */
  isTitledByLink: boolean;
}

/** A wish is on the list already if one there has its link, or its title and no other link. */
export function previewRows(
  { drafts, titledByLink }: DraftsReply,
  listed: Pick<Wish, "title" | "url">[],
): PreviewRow[] {
  const links = new Set(listed.map(({ url }) => url));
  const titles = new Set(listed.map(({ title }) => comparableTitle(title)));
  const unlinked = new Set(listed.filter(({ url }) => !url).map(({ title }) => comparableTitle(title)));
  return drafts.map((draft, position) => {
    const title = comparableTitle(draft.title);
    return {
      quantity: 1,
      ...draft,
      ...{ id: String(position), position, price: null, photoUrl: null, createdAt: "", updatedAt: "" },
      draft,
      isTitledByLink: titledByLink.includes(position),
      isOnList: draft.url ? links.has(draft.url) || unlinked.has(title) : titles.has(title),
    };
  });
}
