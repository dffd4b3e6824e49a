/** A parent lends a session to a child, and gets it back with a PIN. */
import { and, eq, lt, not, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { sessions } from "../db/schema";
import { HttpError, notSignedIn } from "../lib/http-error";
import { hashPassword, passwordMatches } from "../lib/secrets";
import { requireParent } from "./parents";

/** In all, with no waiting period: a child has all afternoon, and a parent can sign in again. */
const PIN_TRIES = 5;
const NO_TRIES_LEFT = "Too many wrong PINs. Sign in again to take the phone back.";

export const handedOver = (childId: string): HttpError =>
  new HttpError("HANDED_OVER", "Ask a parent to do that.", { childId });

export async function handOverSession(caller: Caller, childId: string, pin: string): Promise<void> {
  const { db, live, userId, sessionId } = caller;
  await requireParent(db, userId, childId);
  const pinHash = await hashPassword(pin);
  const isThisSession = eq(sessions.id, sessionId);
  const { rowCount } = await db
    .update(sessions)
    .set({ isHandedOver: true, childId, pinHash, pinTries: 0, pushToken: null, provenAt: null })
    .where(and(isThisSession, not(sessions.isHandedOver)));
  // Its sockets are in the parent's room.
  if (rowCount) return live.closeSessions([sessionId]);

  // Another request came first, and its PIN stands.
  const [session] = await db.select({ childId: sessions.childId }).from(sessions).where(isThisSession);
  throw session?.childId ? handedOver(session.childId) : notSignedIn();
}

function wrongPin(triesLeft: number): HttpError {
  const left = `That is not the PIN. ${triesLeft} ${triesLeft === 1 ? "try" : "tries"} left.`;
  const message = triesLeft === 0 ? NO_TRIES_LEFT : left;
  return new HttpError("BAD_CREDENTIALS", message, { pin: message });
}

/** The PIN stays stored, so that a repeat after a lost reply is checked like the first. */
export async function takeSessionBack({ db, live, sessionId }: Caller, pin: string): Promise<void> {
  // Counted before it is checked, so that guesses sent all at once gain nothing.
  const [attempt] = await db
    .update(sessions)
    .set({ pinTries: sql`${sessions.pinTries} + 1` })
    .where(and(eq(sessions.id, sessionId), lt(sessions.pinTries, PIN_TRIES)))
    .returning({ pinHash: sessions.pinHash, tries: sessions.pinTries });
  if (!attempt) throw new HttpError("TOO_MANY_REQUESTS", NO_TRIES_LEFT);
  const { pinHash, tries } = attempt;
  if (!pinHash || !(await passwordMatches(pinHash, pin))) throw wrongPin(PIN_TRIES - tries);

  const { rowCount } = await db
    .update(sessions)
    .set({ isHandedOver: false, pinTries: 0 })
    .where(and(eq(sessions.id, sessionId), eq(sessions.pinHash, pinHash)));
  // It was handed over anew meanwhile.
  if (!rowCount) throw wrongPin(PIN_TRIES - tries);
  live.closeSessions([sessionId]);
}
