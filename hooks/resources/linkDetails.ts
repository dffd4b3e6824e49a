import { CHANGES, type LinkPreview, type WishText } from "@shared/api";
import { isTitledByLink, lacksName } from "@shared/input/link-title";
import { callApi } from "@/lib/api/client";
import { refetchChanged } from "@/lib/api/queryCache";
import { createLinkQueue, type LinkJob } from "@/lib/saving/linkQueue";
import { activeAccount } from "@/lib/session/activeAccount";
import { useStoreValue } from "@/lib/utils/store";

type SavedWish = WishText & { id: string };

const queue = createLinkQueue();

/**
 * Has wishes or ideas that were just saved gain their shops' titles, prices and photos. It outlives the screen.
 * `typed` is the text that their titles were taken from, where that is known.
 */
export function readLinks(ownerId: string, wishes: SavedWish[], typed?: string): void {
  const account = activeAccount.get();
  // The server reads no links for a handed-over session.
  if (!account || account.parentId) return;

  function jobFor({ id, title, priceText }: SavedWish, url: string): LinkJob {
    let preview: LinkPreview | undefined;
    async function run(): Promise<void> {
      if (activeAccount.get()?.userId !== account?.userId) return;
      preview ??= await callApi("POST /link-previews", { body: { url } });
      const details = {
        title: isTitledByLink(title, url, typed) ? preview.title : null,
        priceText: priceText ? null : preview.priceText,
        imageUrl: preview.imageUrl,
      };
      if (!Object.values(details).some(Boolean)) return;
      await callApi("PUT /items/:id/link-details", { params: { id }, body: { url, ...details } });
      refetchChanged(CHANGES.ownWish(ownerId));
    }
    return { itemId: id, run };
  }

  queue.add(wishes.flatMap((wish) => (wish.url ? jobFor(wish, wish.url) : [])));
}

/** Whether to ask for a name: the wish is called by its link's host, and no better name is on its way. */
export function useNeedsName(wish: SavedWish & { url: string | null }): boolean {
  const isReading = useStoreValue({
    watch: queue.pending.watch,
    get: () => queue.pending.get().includes(wish.id),
  });
  return !isReading && lacksName(wish);
}
