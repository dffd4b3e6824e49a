import type { Me, GroupEvent } from "@shared/api";
import { reminderInWords, remindersFor, type Reminder } from "@shared/reminders";
import { activeAccount } from "../session/activeAccount";
import { reportDevice } from "./reportDevice";
import { pushService } from "./service";
import type { TimedMessage } from "./types";

function messageOf(reminder: Reminder, myId: string): TimedMessage {
  const { event, kind, at } = reminder;
  return { id: `${event.id}/${event.nextDate}/${kind}`, ...reminderInWords(reminder, myId), at };
}

/** Brings what the device has scheduled in line with the person's events and their switch, and tells the server. */
export async function remindOf(events: GroupEvent[], me: Me): Promise<void> {
  if (activeAccount.get()?.userId !== me.id) return;
  const reminders = me.notifyEvents ? remindersFor(events, new Date()) : [];
  await pushService.schedule(reminders.map((reminder) => messageOf(reminder, me.id)));
  await reportDevice(me, true);
}
