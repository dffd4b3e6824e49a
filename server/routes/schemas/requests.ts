import { BACKGROUNDS, CLAIM_STATUSES, EVENT_TYPES, ROLES } from "@shared/api";
import {
  readEmail,
  readNewEmail,
  readNewPassword,
  readPassword,
  readSignInCode,
} from "@shared/input/account";
import { readDate, readOptionalDate } from "@shared/input/date";
import { readInviteCode } from "@shared/input/invite";
import { readLink } from "@shared/input/link";
import type { Reader } from "@shared/input/reading";
import { readGroupName, readNote, readPersonName, readPrice, readTitle } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import { FIRST_PAGE, type Cursor } from "../../db/paging";

/** A text field that is read by the same code as in the app's forms. */
const typed = <Value>(read: Reader<Value>, description: string): z.ZodType<Value, string> =>
  z
    .string({
      error: ({ input }) => {
        const empty = read("");
        return input == null && !empty.ok ? empty.message : "Must be text.";
      },
    })
    .describe(description)
    .transform((text, context) => {
      const reading = read(text);
      if (reading.ok) return reading.value;
      context.addIssue(reading.message);
      return z.NEVER;
    });

const upTo = (limit: number): string => `Up to ${limit} characters.`;

export const anyId = z.guid("Must be an id.").toLowerCase();
const ids = z.array(anyId, "Must be a list of ids.");
const flag = z.boolean("Must be true or false.");
const opaque = z.string("Must be text.").regex(/^[\x20-\x7e]{1,4096}$/, "Is not a valid token.");
const oneOf = <const Values extends readonly string[]>(values: Values): z.ZodType<Values[number]> =>
  z.enum(values, `Must be one of: ${values.join(", ")}.`);
const fields = <Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> =>
  z.object(shape, "Send a JSON object.");

const EMAIL_FORM = "Trimmed, and compared without case.";
const email = typed(readEmail, EMAIL_FORM);
const password = typed(readPassword, "The account's password.");
const newPassword = typed(readNewPassword, `${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`);
const personName = typed(readPersonName, upTo(LIMITS.personName));
const groupName = typed(readGroupName, upTo(LIMITS.groupName));
const title = typed(readTitle, upTo(LIMITS.title));
const date = typed(readDate, "YYYY-MM-DD");
const childIds = ids.optional().describe("The caller's children to show in the group. Default: all.");

export const signUpBody = fields({ email: typed(readNewEmail, EMAIL_FORM), password: newPassword });
export const signInBody = fields({ email, password });
export const linkRequestBody = fields({ email });
export const linkProofBody = fields({
  token: opaque.optional(),
  email: email.optional(),
  code: typed(readSignInCode, "The six digits from the mail.").optional(),
}).transform(({ token, email, code }, context) => {
  if (token) return { token };
  if (email && code) return { email, code };
  context.addIssue({ code: "custom", path: ["code"], message: "Send a token, or an email and a code." });
  return z.NEVER;
});
export const passwordBody = fields({
  password: newPassword,
  currentPassword: z.preprocess((value) => value || undefined, password.optional()),
});
export const meBody = fields({
  displayName: personName,
  background: oneOf(BACKGROUNDS),
  christmasMode: flag,
  notifyEvents: flag,
  notifyActivity: flag,
  pushToken: opaque.nullable(),
}).partial();

export const newGroupBody = fields({ name: groupName, childIds });
export const groupChangesBody = fields({ name: groupName.optional() });
export const joinBody = fields({
  code: typed(readInviteCode, "The code in any case or spacing, or a pasted invitation."),
  childIds,
});
export const roleBody = fields({ role: oneOf(ROLES) });

const wishText = {
  title,
  url: typed(readLink, "An http(s) link, or text that holds one.").nullish(),
  note: typed(readNote, upTo(LIMITS.note)).nullish(),
  priceText: typed(readPrice, upTo(LIMITS.priceText)).nullish(),
};
export const wishBody = fields({
  ...wishText,
  groupIds: ids.nullish().describe("The groups that see the wish. Null: all. Empty: private."),
});
export const ideaBody = fields({
  ...wishText,
  claim: fields({ anonymous: flag, status: oneOf(CLAIM_STATUSES).default("claimed") })
    .nullish()
    .transform((claim) => claim ?? undefined),
});
export const itemIdsBody = fields({
  itemIds: z
    .array(z.string("Must be an id."), "Must be a list of ids.")
    .transform((list) => list.filter((id) => anyId.safeParse(id).success)),
});
export const nudgeBody = fields({ groupId: anyId });

export const claimBody = fields({ anonymous: flag });
export const claimChangesBody = fields({
  status: oneOf(CLAIM_STATUSES),
  anonymous: flag,
  changeSeen: z.literal(true, "Must be true."),
}).partial();

export const childBody = fields({
  name: personName,
  birthday: typed(readOptionalDate, "YYYY-MM-DD").nullish(),
  groupIds: ids.optional().describe("Which of the caller's groups show the child. Default on creation: all."),
});

export const eventBody = fields({
  groupId: anyId,
  title,
  date,
  type: oneOf(EVENT_TYPES),
  yearly: flag,
  personId: anyId.nullish(),
});

export const noticesReadBody = fields({ upToId: anyId });

export const todayQuery = fields({
  today: date.optional().describe("The device's date, for `nextEvent`. Default: the server's."),
});
// Other values are ignored and not refused: no address may give an owner anything but the owner's view.
export const viewQuery = fields({
  view: z.unknown().optional().describe("`owner` gives a parent the list as the child would see it."),
});
export const sizeQuery = fields({ size: oneOf(["large", "thumb"]).default("large") });

const cursorParts = z.tuple([z.iso.datetime().startsWith("2"), anyId]);
export const cursorQuery = fields({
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
