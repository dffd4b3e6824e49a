/** What was unread during a visit keeps its mark and its place, or nobody could tell what the badge was about. */
import { isAboutClaim, type Notice, type NoticePage } from "@shared/api";

type Feed = Pick<NoticePage, "notices" | "unreadAboutClaims" | "unreadCount">;

export interface Visit {
  /** Those about claims that have been unread, newest first. */
  pinned: Notice[];
  /** The first unread news: the time of the newest, and how many. Older pages may load after they are marked. */
  news: { until: string; count: number } | null;
}

export interface NoticeRow {
  notice: Notice;
  isNew: boolean;
}

export const NEW_VISIT: Visit = { pinned: [], news: null };

const isIn = (notices: Notice[], { id }: Notice): boolean => notices.some((other) => other.id === id);

/** Gives the same object when the feed holds nothing that the visit has yet to note. */
export function advanceVisit(visit: Visit, { notices, unreadAboutClaims, unreadCount }: Feed): Visit {
  const arrived = unreadAboutClaims.filter((notice) => !isIn(visit.pinned, notice));
  const newest = visit.news ? undefined : notices.find((notice) => !notice.read && !isAboutClaim(notice));
  if (arrived.length === 0 && !newest) return visit;
  return {
    pinned: [...visit.pinned, ...arrived].sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    news: newest ? { until: newest.createdAt, count: unreadCount - unreadAboutClaims.length } : visit.news,
  };
}

export function noticeRows({ pinned, news }: Visit, { notices }: Feed): NoticeRow[] {
  const rest = notices.filter((notice) => !isIn(pinned, notice));
  const allNews = rest.filter((notice) => !isAboutClaim(notice));
  const newCount = news ? allNews.filter(({ createdAt }) => createdAt > news.until).length + news.count : 0;
  const marked = new Set(allNews.slice(0, newCount));
  return [
    ...pinned.map((kept) => ({ notice: notices.find(({ id }) => id === kept.id) ?? kept, isNew: true })),
    ...rest.map((notice) => ({ notice, isNew: !notice.read || marked.has(notice) })),
  ];
}
