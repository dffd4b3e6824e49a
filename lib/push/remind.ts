import type { Me, GroupEvent } from "@shared/api";
import { remindersFor, type Reminder } from "@shared/reminders";
import { activeAccount } from "../session/activeAccount";
import { pushService } from "./service";
import type { TimedMessage } from "./types";

const WHEN: Record<Reminder["kind"], string> = { week: "In one week", day: "Today" };

function messageOf({ event, kind, at }: Reminder, myId: string): TimedMessage {
  const { id, nextDate, title, groupName, personId } = event;
  return {
    id: `${id}/${nextDate}/${kind}`,
    title,
    body: `${WHEN[kind]} · ${groupName}`,
    path: personId && personId !== myId ? `/lists/${personId}` : "/events",
    at,
  };
}

/** Brings what the device has scheduled in line with the person's events and their switch for reminders. */
export async function remindOf(events: GroupEvent[], me: Me): Promise<void> {
  if (activeAccount.get()?.userId !== me.id) return;
  const reminders = me.notifyEvents ? remindersFor(events, new Date()) : [];
  await pushService.schedule(reminders.map((reminder) => messageOf(reminder, me.id)));
}
