import { pathOfNotice, type Notice } from "@shared/api";
import { activeAccount } from "../session/activeAccount";
import { changePreferences, currentPreferences } from "../session/preferences";
import { pushService } from "./service";
import type { NotificationText } from "./types";

/** More than this at once are summed up in one message. */
const MOST_AT_ONCE = 3;

/** A lock screen is read by others, so only `message` is shown: about a claim, it names no gift or person. */
function messageOf(notice: Notice): NotificationText {
  const { kind, message, listOwnerId } = notice;
  // The notice of a list's new wishes replaces the one before it, in the system's tray as in the app.
  const id = kind === "item_added" ? `wishes-of-${listOwnerId}` : notice.id;
  const path = pathOfNotice(notice, activeAccount.get()?.userId);
  return { id, title: "Gift List", body: message, path };
}

const SUMMARY: NotificationText = {
  id: "several-notices",
  title: "Gift List",
  body: "There are several new notices about your lists and groups.",
  path: "/notices",
};

/** Takes the latest notices, newest first, and shows those that came since the last call for this account. */
export async function announce(notices: Notice[]): Promise<void> {
  const { announcedUntil } = currentPreferences();
  const newest = notices[0]?.createdAt ?? "";
  if (announcedUntil !== undefined && newest <= announcedUntil) return;
  changePreferences({ announcedUntil: newest });
  // What was there at sign-in is not news.
  if (announcedUntil === undefined) return;

  const fresh = notices.filter(({ read, createdAt }) => !read && createdAt > announcedUntil).reverse();
  const messages = fresh.length > MOST_AT_ONCE ? [SUMMARY] : fresh.map(messageOf);
  await Promise.all(messages.map(pushService.show));
}
