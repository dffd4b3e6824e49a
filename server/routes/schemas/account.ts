import * as api from "@shared/api";
import {
  readEmail,
  readNewEmail,
  readNewPassword,
  readPassword,
  readSignInCode,
} from "@shared/input/account";
import { readInviteCode } from "@shared/input/invite";
import { accept, reject } from "@shared/input/reading";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import * as reply from "./reply";
import * as request from "./request";

const opaque = z.string("Must be text.").regex(/^[\x20-\x7e]{1,4096}$/, "Is not a valid token.");
const EMAIL_FORM = "Trimmed, and compared without case.";
const email = request.typed(readEmail, EMAIL_FORM);
const newEmail = request.typed(readNewEmail, EMAIL_FORM);
const password = request.typed(readPassword, "The account's password.");
const newPassword = request.typed(
  readNewPassword,
  `${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`,
);

const currentPassword = z.preprocess((value) => value || undefined, password.optional());

const invitation = {
  inviteCode: request
    .typed(
      readInviteCode,
      "Admits a new account where sign-up is by invitation. A redeemed link gives it back.",
    )
    .optional(),
  childLinkToken: z
    .string("Must be text.")
    .trim()
    .optional()
    .describe("A child link's token, which admits one too."),
};

const timeZone = request.typed((name) => {
  try {
    return accept(new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return reject("Must be a time zone, such as Europe/London.");
  }
}, "An IANA name, such as Europe/London.");

export const signUpBody = request.body<api.NewAccount>({
  email: newEmail,
  password: newPassword,
  ...invitation,
});
export const signInBody = request.body<api.Credentials>({ email, password });
export const linkRequestBody = request.body<api.LinkRequest>({ email, ...invitation });
export const linkProofBody: z.ZodType<api.LinkProof> = request
  .fields({
    token: opaque.optional(),
    email: email.optional(),
    code: request.typed(readSignInCode, "The six digits from the mail.").optional(),
    existing: request.oneOf(api.ACCOUNT_ANSWERS).optional().describe("The answer to `WHOSE_ACCOUNT`."),
    ...invitation,
  })
  .transform(({ token, email, code, ...rest }, context) => {
    if (token) return { token, ...rest };
    if (email && code) return { email, code, ...rest };
    context.addIssue({ code: "custom", path: ["code"], message: "Send a token, or an email and a code." });
    return z.NEVER;
  });
export const passwordBody = request.body<api.PasswordChange>({
  password: newPassword,
  currentPassword,
});
export const emailBody = request.body<api.EmailChange>({ email: newEmail, currentPassword });
export const revokeBody = request.fields({
  tokenHash: z.hash("sha256", { error: "Must be the token's SHA-256, in hex." }).toLowerCase(),
});
export const meBody = request.partialBody<api.MeChanges>({
  displayName: request.personName,
  background: request.oneOf(api.BACKGROUNDS),
  christmasMode: request.flag,
  notifyEvents: request.flag,
  notifyActivity: request.flag,
  mailReminders: request.flag,
  mailNudges: request.flag,
  mailClaims: request.flag,
  mailDigest: request.flag,
  timeZone,
  schedulesReminders: request.flag.describe(
    "Whether this device does. A yes holds mailed reminders back for three days.",
  ),
  birthday: request.birthday.nullable(),
  shareBirthday: request.flag,
  partnerId: request.anyId.nullable(),
  pushToken: opaque.nullable(),
});

export const healthReply = reply.object<api.Health>("Health", {
  ok: reply.flag,
  mail: reply.flag,
  problems: z.array(z.enum(["database", "storage", "mail"])),
});

export const meReply = reply.object<api.Me>("Me", {
  id: reply.id,
  email: reply.text,
  emailProven: reply.flag,
  needsEmail: reply.flag,
  hasPassword: reply.flag,
  displayName: reply.text,
  nameLocked: reply.flag,
  avatarUrl: reply.optionalText,
  background: z.enum(api.BACKGROUNDS),
  christmasMode: reply.flag,
  notifyEvents: reply.flag,
  notifyActivity: reply.flag,
  mailReminders: reply.flag,
  mailNudges: reply.flag,
  mailClaims: reply.flag,
  mailDigest: reply.flag,
  timeZone: reply.optionalText,
  phoneReminds: reply.flag,
  birthday: reply.date.nullable(),
  shareBirthday: reply.flag,
  partnerId: reply.id
    .nullable()
    .describe("Whom I usually give with. The app offers to add them to my claims."),
});
export const signedInReply = reply.object<api.SignedIn>("SignedIn", { token: reply.text, user: meReply });
export const redeemedLinkReply = reply.object<api.RedeemedLink>("RedeemedLink", {
  token: reply.text,
  user: meReply,
  inviteCode: reply.optionalText,
  offerPassword: reply.flag,
});
