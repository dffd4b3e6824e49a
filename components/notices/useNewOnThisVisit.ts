import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useMarkNoticesRead, type NoticeFeed } from "@/hooks/resources/notices";
import { useIsOffline } from "@/lib/api/connectivity";

const watchFront = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/**
 * Marks notices as read while someone is looking at them. Returns how many, from the top, were unread at
 * some point of this visit: those keep their mark, or nobody could tell what the badge had been about.
 */
export function useNewOnThisVisit({ notices, unreadCount }: NoticeFeed): number {
  const { send: markRead } = useMarkNoticesRead();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchFront, () => focusManager.isFocused());
  const offline = useIsOffline();
  const newestUnreadId = notices.find(({ read }) => !read)?.id;

  const [first, setFirst] = useState<{ id: string; unreadCount: number } | null>(null);
  if (newestUnreadId && !first) setFirst({ id: newestUnreadId, unreadCount });

  useEffect(() => {
    // Nobody asked for this write, so its failure is not shown. The next visit tries again.
    if (newestUnreadId && focused && inFront && !offline) markRead(newestUnreadId).catch(() => undefined);
  }, [newestUnreadId, focused, inFront, offline, markRead]);

  if (!first) return 0;
  const arrivedSince = notices.findIndex(({ id }) => id === first.id);
  return arrivedSince + first.unreadCount;
}
