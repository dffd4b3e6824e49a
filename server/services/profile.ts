import { CHANGES, type Me, type MeChanges } from "@shared/api";
import { eq, isNotNull, ne, sql } from "drizzle-orm";
import type { Caller } from "../backend";
import { change, type Change } from "../db/change";
import { allOf, holds } from "../db/expressions";
import { accounts, birthdays, people, sessions } from "../db/schema";
import { qb, statement, type Db } from "../db/statement";
import { found, notSignedIn } from "../lib/http-error";
import { avatarUrlOf, seesList, signalClaimerRenamed, viewersOfList } from "../visibility";
import { BIRTHDAY_FIELDS, saveBirthday, showBirthdays } from "./birthdays";
import { phoneReminds, saveDeviceReport } from "./devices";
import { askNamesakes } from "./namesakes";
import { coParentsOf } from "./parents";
import { groupsOf } from "./rosters";

const selectMe = statement({ userId: "uuid" }, ({ userId }) =>
  qb
    .select({
      id: accounts.id,
      email: accounts.email,
      emailProven: accounts.emailProven,
      needsEmail: accounts.emailDisowned,
      hasPassword: holds(isNotNull(accounts.passwordHash)),
      displayName: people.name,
      nameLocked: accounts.nameLocked,
      avatarUrl: avatarUrlOf(people),
      background: accounts.background,
      christmasMode: accounts.christmasMode,
      notifyEvents: accounts.notifyEvents,
      notifyActivity: accounts.notifyActivity,
      mailReminders: accounts.mailReminders,
      mailNudges: accounts.mailNudges,
      mailClaims: accounts.mailClaims,
      mailDigest: accounts.mailDigest,
      timeZone: accounts.timeZone,
      phoneReminds: holds(phoneReminds(userId, sql`now()`)),
      ...BIRTHDAY_FIELDS,
      partnerId: accounts.partnerId,
    })
    .from(accounts)
    .innerJoin(people, eq(people.id, accounts.id))
    .leftJoin(birthdays, eq(birthdays.personId, accounts.id))
    .where(eq(accounts.id, userId)),
);

export async function readMe(db: Db, userId: string): Promise<Me> {
  const [me] = await selectMe(db, { userId });
  if (!me) throw notSignedIn();
  return me;
}

/** After a new name or avatar: signals everyone who is shown that person. */
export async function signalPersonChanged({ db, signal }: Change, personId: string): Promise<void> {
  signal(await viewersOfList(db, personId), CHANGES.person(personId));
  signal([personId, ...(await coParentsOf(db, personId))], CHANGES.children);
}

const selectPartner = statement({ userId: "uuid", partnerId: "uuid" }, ({ userId, partnerId }) =>
  qb
    .select({ id: accounts.id })
    .from(accounts)
    .where(allOf(eq(accounts.id, partnerId), ne(accounts.id, userId), seesList(userId, accounts.id))),
);

export const editMe = (
  caller: Caller,
  {
    displayName,
    pushToken,
    timeZone,
    schedulesReminders,
    birthday,
    shareBirthday,
    ...preferences
  }: MeChanges,
): Promise<Me> =>
  change(caller, caller.userId, async (edit) => {
    const { db, actorId } = edit;
    const { partnerId } = preferences;
    if (partnerId) found(await selectPartner(db, { userId: actorId, partnerId }));
    if (pushToken !== undefined)
      await db.update(sessions).set({ pushToken }).where(eq(sessions.id, caller.sessionId));
    await saveDeviceReport(edit, caller.sessionId, { timeZone, schedulesReminders });

    const accountChanges = { ...preferences, ...(displayName !== undefined && { nameLocked: true }) };
    if (Object.keys(accountChanges).length > 0) {
      await db.update(accounts).set(accountChanges).where(eq(accounts.id, actorId));
      edit.signal([actorId], CHANGES.me);
    }
    if (displayName !== undefined) {
      const wasUnnamed = (await readMe(db, actorId)).displayName === "";
      await db.update(people).set({ name: displayName }).where(eq(people.id, actorId));
      if (wasUnnamed) await askNamesakes(edit, actorId, await groupsOf(db, actorId));
      await signalPersonChanged(edit, actorId);
      await signalClaimerRenamed(edit);
      await showBirthdays(edit, [actorId]);
    }
    if (birthday !== undefined || shareBirthday !== undefined) {
      await saveBirthday(edit, actorId, { birthday, shareBirthday });
      edit.signal([actorId], CHANGES.me);
    }
    return readMe(db, actorId);
  });
