import type { RecoveredSession } from "@shared/recovery";
import { notSignedIn } from "../lib/http-error";
import { readRecoveryCookies, recoveryCookies } from "../lib/recovery-cookies";
import { describeSession } from "../services/sessions";
import { openRoute, route, SetCookies } from "./route";
import * as reply from "./schemas/reply";

const recoveredReply = reply.object<RecoveredSession>("RecoveredSession", {
  token: reply.text,
  userId: reply.id.describe("While the session is handed over, the child's id."),
  parentId: reply.id.nullable(),
});

export const recoveryRoutes = [
  route(
    "PUT /auth/recovery",
    { summary: "Set or renew the cookies from which this browser can recover its session", forChild: true },
    async ({ token = "", childId, publicUrl }) =>
      new SetCookies(recoveryCookies({ token, asChild: childId !== undefined }, publicUrl)),
  ),
  openRoute(
    "POST /auth/recovery",
    {
      summary: "Get this browser's session back from its cookies",
      readsCookies: true,
      reply: recoveredReply,
    },
    async ({ db }, { cookies }) => {
      const kept = readRecoveryCookies(cookies);
      const session = kept && (await describeSession(db, kept.token, kept.asChild));
      if (!session) throw notSignedIn();
      return session;
    },
  ),
];
