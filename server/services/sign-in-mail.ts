import type { LinkRequest } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { eq, sql } from "drizzle-orm";
import type { Backend, Visitor } from "../backend";
import { signInLinks } from "../db/schema";
import { digest, randomCode, randomSecret } from "../lib/secrets";
import { findAccount } from "./accounts";
import { withinQuotas } from "./rate-limits";
import { sessionOfVisitor } from "./sessions";

const SIGN_IN = {
  subject: "Sign in to Gift List",
  ifNotYou: "If you did not ask to sign in, ignore this email.",
};
const CONFIRM = {
  subject: "Confirm your email for Gift List",
  ifNotYou: "If you did not give this address, someone has mistyped theirs. You can ignore this email.",
};

type LinkPurpose = Omit<typeof signInLinks.$inferInsert, "tokenHash" | "codeHash" | "expiresAt">;
type LinkMaker = Pick<Backend, "db" | "publicUrl">;

interface NewLink {
  url: string;
  code: string;
}

async function createLink(
  { db, publicUrl }: LinkMaker,
  purpose: LinkPurpose,
): Promise<NewLink & { tokenHash: string }> {
  const token = randomSecret();
  const code = randomCode("0123456789", 6);
  const tokenHash = digest(token);
  const expiresAt = sql`now() + make_interval(mins => ${LIMITS.signInLinkMinutes})`;
  await db.insert(signInLinks).values({ ...purpose, tokenHash, codeHash: digest(code), expiresAt });
  // In the fragment, the token reaches no log and no other site.
  return { url: `${publicUrl}/sign-in/link#${token}`, code, tokenHash };
}

/** For whoever runs the server to pass on. It is not mailed, and its address needs no invitation. */
export async function createOperatorLink(backend: LinkMaker, email: string): Promise<NewLink> {
  const { url, code } = await createLink(backend, { email, byOperator: true });
  return { url, code };
}

async function mailLink(backend: Backend, request: LinkRequest, confirmsEmail: boolean): Promise<void> {
  const { db, mailer } = backend;
  const { email, inviteCode, childLinkToken } = request;
  const childLinkHash = childLinkToken && digest(childLinkToken);
  const { url, code, tokenHash } = await createLink(backend, {
    email,
    confirmsEmail,
    inviteCode,
    childLinkHash,
  });

  const { subject, ifNotYou } = confirmsEmail ? CONFIRM : SIGN_IN;
  const text = [
    `Type this code in Gift List: ${code}`,
    `Or open this link:\n${url}`,
    `Either works once, for ${LIMITS.signInLinkMinutes} minutes.\n${ifNotYou}`,
  ].join("\n\n");
  try {
    await mailer.send({ to: email, subject, text });
  } catch (error) {
    // An unsent mail is not counted, so it must not leave a code to guess at.
    await db.delete(signInLinks).where(eq(signInLinks.tokenHash, tokenHash));
    throw error;
  }
}

/**
 * The same for known and unknown addresses: the link creates the account if there is none.
 * Someone who is signed in and names their own unproven address is asking to confirm it.
 */
export function mailSignInLink(visitor: Visitor, request: LinkRequest): Promise<void> {
  const quotas = { mailToAddress: request.email, mailFromNetwork: visitor.network };
  return withinQuotas(visitor, quotas, async () => {
    const session = await sessionOfVisitor(visitor);
    const account = session && (await findAccount(visitor.db, request.email));
    await mailLink(visitor, request, account?.emailProven === false && account.id === session?.userId);
  });
}

/** For an address that was just given. Nobody waits for this mail, and the app can ask for it again. */
export function mailConfirmationLater(backend: Backend, email: string): void {
  if (!backend.mailer.sendsMail) return;
  withinQuotas(backend, { mailToAddress: email }, () => mailLink(backend, { email }, true)).catch(
    (error: unknown) => backend.log.warn({ error }, "A confirmation mail was not sent"),
  );
}
