import * as api from "@shared/api";
import { z } from "zod";
import { FIRST_PAGE, type Cursor } from "../../db/paging";
import * as reply from "./reply";
import * as request from "./request";

export const noticesReadBody = request.body<api.NoticesRead>({
  upToId: request.anyId,
  seenIds: request.ids
    .optional()
    .describe("If given, a notice about a claim is marked only when it is among these."),
});

// Exactly the form that `toPage` writes: the database refuses some times that ISO 8601 allows.
const cursorParts = z.tuple([z.iso.datetime({ precision: 3 }).startsWith("2"), request.anyId]);
export const cursorQuery = request.fields({
  cursor: z
    .string("Must be text.")
    .optional()
    .describe("The `nextCursor` of the page before.")
    .transform((cursor, context): Cursor => {
      if (!cursor) return FIRST_PAGE;
      const { data } = cursorParts.safeParse(cursor.split("_"));
      if (data) return { beforeTime: data[0], beforeId: data[1] };
      context.addIssue("That is not a cursor from this server.");
      return z.NEVER;
    }),
});

export const activityReply = reply.object<api.ActivityPage>("Activity", {
  entries: z.array(
    reply.object<api.ActivityEntry>("ActivityEntry", {
      id: reply.id,
      kind: z.enum(api.ACTIVITY_KINDS),
      actorId: reply.id,
      actorName: reply.text,
      subjectName: reply.text,
      listOwner: reply.named,
      createdAt: reply.time,
    }),
  ),
  nextCursor: reply.optionalText,
});
const noticeReply = reply.object<api.Notice>("Notice", {
  id: reply.id,
  kind: z.enum(api.NOTICE_KINDS),
  message: reply.text,
  itemTitle: reply.optionalText,
  recipientName: reply.optionalText,
  listOwnerId: reply.id.nullable(),
  changes: z
    .array(
      reply.object<api.WishChange>("WishChange", {
        field: z.enum(api.CHANGEABLE_FIELDS),
        was: reply.optionalText,
        now: reply.optionalText,
      }),
    )
    .nullable(),
  read: reply.flag,
  createdAt: reply.time,
});
export const noticesReply = reply.object<api.NoticePage>("Notices", {
  notices: z.array(noticeReply),
  nextCursor: reply.optionalText,
  unreadCount: reply.count.describe("Counted up to 100."),
  unreadAboutClaims: z
    .array(noticeReply)
    .describe("On the first page: the newest 30, however far back they are."),
  mutedGroupIds: z.array(reply.id),
});
