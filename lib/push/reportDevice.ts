import type { DeviceReport, Me } from "@shared/api";
import { calendarDate } from "@shared/occurrences";
import pLimit from "p-limit";
import { callApi } from "../api/client";
import { activeAccount } from "../session/activeAccount";
import { changePreferences, currentPreferences } from "../session/preferences";

const inTurn = pLimit(1);

async function report(me: Me, schedulesReminders: boolean): Promise<void> {
  const isSignedIn = (): boolean => activeAccount.get()?.userId === me.id;
  // An unproven address gets no mail.
  if (!me.emailProven || !isSignedIn()) return;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const body: DeviceReport = { timeZone, schedulesReminders };
  const lastReport = JSON.stringify([calendarDate(new Date()), body]);
  if (currentPreferences().lastReport === lastReport) return;
  await callApi("PATCH /me", { body });
  if (isSignedIn()) changePreferences({ lastReport });
}

/** Tells the server whether and when to mail reminders: once a day, and when either answer changes. */
export const reportDevice = (me: Me, schedulesReminders: boolean): Promise<void> =>
  inTurn(report, me, schedulesReminders);
