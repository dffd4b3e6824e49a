import type { Me } from "@shared/api";
import type { PushPermission } from "@/lib/push/types";

export interface ReminderReach {
  text: string;
  arrives: boolean;
  /** Where the person can make them arrive. */
  remedy?: { title: string; path: "/settings" | "/confirm-email" };
}

const IN_SETTINGS = { title: "Set up", path: "/settings" } as const;

const arriving = (how: string): ReminderReach => ({ text: `Reminders come ${how} at 09:00.`, arrives: true });
const missing = (text: string, remedy?: ReminderReach["remedy"]): ReminderReach => ({
  text,
  arrives: false,
  remedy,
});

/** How reminders reach this person, in one line. `permission` is this device's. */
export function reminderReach(
  me: Me,
  permission: PushPermission,
  sendsMail: boolean | undefined,
): ReminderReach | null {
  const isBrowser = permission === "unsupported";
  if (!me.notifyEvents) return missing("Event reminders are off.", IN_SETTINGS);
  if (permission === "granted") return arriving("to this device");
  if (me.phoneReminds) return arriving(isBrowser ? "to your phone app" : "to your other device");
  if (sendsMail === undefined) return null;
  if (!sendsMail)
    return isBrowser
      ? missing("This server sends no email. Only the phone app can remind you.")
      : missing("Reminders show only in Events.", IN_SETTINGS);
  if (me.needsEmail) return missing("Give your own address to get reminders by email.", IN_SETTINGS);
  if (!me.emailProven)
    return missing("Confirm your address to get reminders by email.", {
      title: "Confirm",
      path: "/confirm-email",
    });
  return me.mailReminders ? arriving("by email") : missing("Reminder emails are off.", IN_SETTINGS);
}
