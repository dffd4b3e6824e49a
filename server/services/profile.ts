import { listKey, type Me, type MeChanges } from "@shared/api";
import { eq, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change, type Change } from "../db/change";
import { accounts, people, sessions } from "../db/schema";
import { prepared, type Db } from "../db/statement";
import { notSignedIn } from "../lib/http-error";
import { avatarUrlOf, signalClaimerRenamed, viewersOfList } from "../visibility";
import { coParentsOf } from "./parents";

const selectMe = prepared(
  { userId: "uuid" },
  ({ userId }) => sql<Me>`
    select account.id, account.email, account.password_hash is not null as "hasPassword", person.name as "displayName",
      account.name_locked as "nameLocked", ${avatarUrlOf(sql`person`)} as "avatarUrl", account.background,
      account.christmas_mode as "christmasMode", account.notify_events as "notifyEvents",
      account.notify_activity as "notifyActivity"
    from users account join people person on person.id = account.id where account.id = ${userId}`,
);

export async function readMe(db: Db, userId: string): Promise<Me> {
  const [me] = await selectMe(db, { userId });
  if (!me) throw notSignedIn();
  return me;
}

/** After a new name or avatar: signals everyone who is shown that person. */
export async function signalPersonChanged({ db, signal }: Change, personId: string): Promise<void> {
  signal(await viewersOfList(db, personId), [
    listKey(personId),
    "activity",
    "claims",
    "events",
    "groups",
    "people",
  ]);
  signal([personId, ...(await coParentsOf(db, personId))], ["children"]);
}

export const editMe = (caller: Caller, { displayName, pushToken, ...preferences }: MeChanges): Promise<Me> =>
  change(caller, caller.userId, async (edit) => {
    const { db, actorId } = edit;
    if (pushToken !== undefined)
      await db.update(sessions).set({ pushToken }).where(eq(sessions.id, caller.sessionId));

    const accountChanges = { ...preferences, ...(displayName !== undefined && { nameLocked: true }) };
    if (Object.keys(accountChanges).length > 0) {
      await db.update(accounts).set(accountChanges).where(eq(accounts.id, actorId));
      edit.signal([actorId], ["me"]);
    }
    if (displayName !== undefined) {
      await db.update(people).set({ name: displayName }).where(eq(people.id, actorId));
      await signalPersonChanged(edit, actorId);
      await signalClaimerRenamed(edit);
    }
    return readMe(db, actorId);
  });
