import { MAIL_SWITCHES } from "@shared/api";
import { groupedBy } from "@shared/grouping";
import { eq, getTableColumns } from "drizzle-orm";
import type { Backend } from "../backend";
import { allOf, holds } from "../db/expressions";
import { accounts } from "../db/schema";
import { qb, statement } from "../db/statement";
import type { QueuedLetter } from "../lib/mail";
import { phoneReminds } from "../services/devices";
import { contentsOf } from "./contents";
import type { QueuedMail } from "./queue";
import { MAIL_NAMES, stopPath } from "./stop-links";

const selectReader = statement({ userId: "uuid", now: "timestamptz" }, ({ userId, now }) =>
  qb
    .select({ ...getTableColumns(accounts), hasPhone: holds(phoneReminds(userId, now)) })
    .from(accounts)
    .where(allOf(eq(accounts.id, userId), accounts.emailProven)),
);

/** Written afresh for each try. Null when the mail is no longer wanted, or has nothing left to say. */
export async function writeLetter(
  { db, publicUrl }: Backend,
  mail: QueuedMail,
  now: Date,
): Promise<QueuedLetter | null> {
  const { userId, kind, topic, expiresAt } = mail;
  if (expiresAt <= now) return null;
  const [reader] = await selectReader(db, { userId, now: now.toISOString() });
  if (!reader?.[MAIL_SWITCHES[kind]]) return null;
  if (kind === "reminders" && (!reader.notifyEvents || reader.hasPhone)) return null;
  const contents = await contentsOf(db, mail);
  if (!contents) return null;

  const stopLink = publicUrl + stopPath(reader, kind);
  const paragraphs = groupedBy(contents.lines, ({ path }) => path).map((lines) =>
    [...lines.map(({ text }) => text), publicUrl + lines[0].path].join("\n"),
  );
  return {
    to: reader.email,
    subject: contents.subject,
    text: [...paragraphs, `-- \nStop Gift List's emails with ${MAIL_NAMES[kind]}:\n${stopLink}`].join("\n\n"),
    // The same at each try, so that a mailbox can drop a repeat.
    messageId: `<${kind}.${topic}.${userId}@${new URL(publicUrl).hostname}>`,
    headers: {
      "List-Unsubscribe": `<${stopLink}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      "Auto-Submitted": "auto-generated",
    },
  };
}
