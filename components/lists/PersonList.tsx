import { preloadable } from "@/components/ui/preloadable";

const pane = preloadable(async () => ({ default: (await import("./listsChunk")).ListPane }));
const received = preloadable(async () => ({ default: (await import("./listsChunk")).ReceivedList }));

/** Anyone's list under its own header. It fills a `Page`, or one pane of it. */
export const PersonList = pane.Component;

/** The wishes that were marked as received on one's own list or a child's. */
export const PersonReceivedList = received.Component;

export function preloadPersonList(): void {
  pane.preload();
  received.preload();
}
