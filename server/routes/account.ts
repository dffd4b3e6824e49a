import { deleteAccount } from "../services/account-closing";
import { changeEmail } from "../services/email-change";
import { checkHealth } from "../services/health";
import { setPassword, signInWithPassword, signUpWithPassword } from "../services/passwords";
import { setAvatar } from "../services/photos";
import { editMe, readMe } from "../services/profile";
import { endOwnSession, renewSession, revokeSession } from "../services/sessions";
import { redeemSignInLink } from "../services/sign-in-links";
import { mailSignInLink } from "../services/sign-in-mail";
import { openRoute, route, WithStatus } from "./route";
import {
  emailBody,
  healthReply,
  linkProofBody,
  linkRequestBody,
  meBody,
  meReply,
  passwordBody,
  redeemedLinkReply,
  revokeBody,
  signInBody,
  signUpBody,
  signedInReply,
} from "./schemas/account";

export const accountRoutes = [
  openRoute(
    "GET /health",
    { summary: "Check the server; 503 while it cannot read or write", reply: healthReply },
    async (visitor) => {
      const health = await checkHealth(visitor);
      return health.problems.some((problem) => problem !== "mail") ? new WithStatus(503, health) : health;
    },
  ),
  openRoute(
    "POST /auth/sign-up",
    { summary: "Create an account", body: signUpBody, reply: signedInReply, status: 201 },
    (visitor, { body }) => signUpWithPassword(visitor, body),
  ),
  openRoute(
    "POST /auth/sign-in",
    { summary: "Sign in with a password", body: signInBody, reply: signedInReply },
    (visitor, { body }) => signInWithPassword(visitor, body),
  ),
  openRoute(
    "POST /auth/magic-link",
    { summary: "Mail a sign-in link and code", body: linkRequestBody },
    (visitor, { body }) => mailSignInLink(visitor, body),
  ),
  openRoute(
    "POST /auth/magic-link/redeem",
    {
      summary: "Sign in with a mailed link or code",
      body: linkProofBody,
      reply: redeemedLinkReply,
    },
    (visitor, { body }) => redeemSignInLink(visitor, body),
  ),
  route("POST /auth/sign-out", { summary: "End this device's session", forChild: true }, endOwnSession),
  openRoute(
    "POST /auth/revoke",
    {
      summary: "End a session by its token's digest, so that a device need not keep the token",
      body: revokeBody,
    },
    (visitor, { body }) => revokeSession(visitor, body.tokenHash),
  ),

  route("GET /me", { summary: "Read my account, and renew this session", reply: meReply }, async (caller) => {
    // Reading must go on working while the disk is full.
    await renewSession(caller).catch((error) => caller.log.warn({ error }, "A session was not renewed"));
    return readMe(caller.db, caller.userId);
  }),
  route(
    "PATCH /me",
    { summary: "Change my name or preferences", body: meBody, reply: meReply },
    (caller, { body }) => editMe(caller, body),
  ),
  route("DELETE /me", { summary: "Delete my account" }, deleteAccount),
  route(
    "PUT /me/password",
    { summary: "Set my password, and end my other sessions", body: passwordBody },
    (caller, { body }) => setPassword(caller, body),
  ),
  route(
    "PUT /me/email",
    {
      summary: "Change my address; it is unproven until a mail to it is redeemed",
      body: emailBody,
      reply: meReply,
    },
    (caller, { body }) => changeEmail(caller, body),
  ),
  route(
    "PUT /me/avatar",
    { summary: "Set my avatar", takesPhoto: true, reply: meReply },
    (caller, { photo }) => setAvatar(caller, photo),
  ),
  route("DELETE /me/avatar", { summary: "Remove my avatar", reply: meReply }, (caller) =>
    setAvatar(caller, null),
  ),
];
