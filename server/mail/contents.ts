/** What a queued mail says, from what its reader could see in the app at this moment. */
import { pathOfNotice, type NoticeMailKind } from "@shared/api";
import { reminderInWords, remindersOn } from "@shared/reminders";
import type { Db } from "../db/statement";
import { readEvents } from "../services/events";
import { readUnread } from "../services/notices";
import type { QueuedMail } from "./queue";

export interface Contents {
  subject: string;
  /** Each with the screen that it leads to. */
  lines: { text: string; path: string }[];
}

async function reminderContents(db: Db, { userId, topic }: QueuedMail): Promise<Contents | null> {
  const reminders = remindersOn(await readEvents(db, userId), topic);
  const worded = reminders.map((reminder) => reminderInWords(reminder, userId));
  const [first, ...others] = worded;
  if (!first) return null;
  return {
    subject: `${first.when}: ${first.title}${others.length > 0 ? ` (and ${others.length} more)` : ""}`,
    lines: worded.map(({ title, body, path }) => ({ text: `${title} · ${body}`, path })),
  };
}

/** For a mail that has more than one thing to say. */
const SUMMARIES: Record<NoticeMailKind, string> = {
  nudges: "More wishes are wanted",
  claims: "There is news about your claims",
  digest: "News from your groups",
};

async function noticeContents(db: Db, mail: QueuedMail, kind: NoticeMailKind): Promise<Contents | null> {
  const { notices, hasMore } = await readUnread(db, mail.userId, mail.noticeIds);
  // Only `message` is used: about a claim, it names no gift or person.
  const paths = new Map(notices.map((notice) => [notice.message, pathOfNotice(notice, mail.userId)]));
  const lines = [...paths].map(([text, path]) => ({ text, path })).reverse();
  if (hasMore) lines.push({ text: "There is more in your notices.", path: "/notices" });
  const [first, second] = lines;
  return first ? { subject: second ? SUMMARIES[kind] : first.text, lines } : null;
}

/** Null when nothing is left to say. */
export const contentsOf = (db: Db, mail: QueuedMail): Promise<Contents | null> =>
  mail.kind === "reminders" ? reminderContents(db, mail) : noticeContents(db, mail, mail.kind);
