/** What a device says of itself, which decides whether and when reminders come by mail. */
import { CHANGES, type DeviceReport } from "@shared/api";
import { eq, exists, gt, not, sql, type SQL } from "drizzle-orm";
import type { Change } from "../db/change";
import { allOf } from "../db/expressions";
import { accounts, sessions } from "../db/schema";
import { qb } from "../db/statement";

/** A phone that stays silent for longer may be gone, and knows nothing of newer events. */
const PHONE_TRUSTED_DAYS = 3;

/** Whether a phone of this person's schedules their reminders. */
export const phoneReminds = (userId: SQL, now: SQL): SQL =>
  exists(
    qb
      .select({})
      .from(sessions)
      .where(
        allOf(
          eq(sessions.userId, userId),
          not(sessions.isHandedOver),
          gt(sessions.remindersSetAt, sql`${now} - make_interval(days => ${PHONE_TRUSTED_DAYS})`),
        ),
      ),
  );

export async function saveDeviceReport(
  { db, actorId, signal }: Change,
  sessionId: string,
  { timeZone, schedulesReminders }: Partial<DeviceReport>,
): Promise<void> {
  if (schedulesReminders !== undefined) {
    const remindersSetAt = schedulesReminders ? sql`now()` : null;
    await db.update(sessions).set({ remindersSetAt }).where(eq(sessions.id, sessionId));
    signal([actorId], CHANGES.me);
  }
  if (timeZone !== undefined) {
    await db
      .update(accounts)
      // Due at once, so that the next morning is worked out on the new clock.
      .set({ timeZone, morningAt: sql`least(${accounts.morningAt}, now())` })
      .where(allOf(eq(accounts.id, actorId), sql`${accounts.timeZone} is distinct from ${timeZone}`));
    signal([actorId], CHANGES.me);
  }
}
