import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useMarkNoticesRead, type NoticeFeed } from "@/hooks/resources/notices";
import { useIsOffline } from "@/lib/api/connectivity";
import { advanceVisit, NEW_VISIT, noticeRows, type NoticeRow } from "./visit";

const watchFront = (listener: () => void): (() => void) => focusManager.subscribe(listener);

interface NoticeVisit {
  rows: NoticeRow[];
  /** Takes the places of the rows in view. The list reports when those change, and not when a row arrives in one. */
  onShown: (indexes: (number | null)[]) => void;
}

/** Marks notices as read while someone is looking: news all at once, and each about a claim once it is in view. */
export function useNoticeVisit(feed: NoticeFeed): NoticeVisit {
  const { send: markRead } = useMarkNoticesRead();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchFront, () => focusManager.isFocused());
  const offline = useIsOffline();
  const isLooking = focused && inFront && !offline;

  const [stored, setVisit] = useState(NEW_VISIT);
  const visit = advanceVisit(stored, feed);
  if (visit !== stored) setVisit(visit);

  const rows = noticeRows(visit, feed);
  const [shown, onShown] = useState<(number | null)[]>([]);
  const shownIds = rows.flatMap(({ notice }, index) => (shown.includes(index) ? notice.id : []));

  const seen = feed.unreadAboutClaims.flatMap(({ id }) => (shownIds.includes(id) ? id : [])).join();
  const hasUnreadNews = feed.unreadCount > feed.unreadAboutClaims.length;
  const upToId = seen || hasUnreadNews ? feed.notices[0]?.id : undefined;
  useEffect(() => {
    // Nobody asked for this write, so its failure is not shown. The next visit tries again.
    if (upToId && isLooking)
      markRead({ upToId, seenIds: seen ? seen.split(",") : [] }).catch(() => undefined);
  }, [upToId, seen, isLooking, markRead]);

  return { rows, onShown };
}
