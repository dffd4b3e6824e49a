import { calendarDate } from "@shared/occurrences";
import { firstReminderDate } from "@shared/reminders";
import { useSyncExternalStore } from "react";

const CHECK_EVERY_MS = 60_000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

export const localToday = (): string => calendarDate(new Date());

/** The device's calendar date, `YYYY-MM-DD`. It moves on at midnight. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, localToday);
}

/** Today until 09:00, and then tomorrow. */
export function useFirstReminderDate(): string {
  return useSyncExternalStore(watchClock, () => firstReminderDate(new Date()));
}
