import type { ActivityEntry } from "@shared/api";
import { calendarDate } from "@shared/occurrences";
import { dateInWords, daysUntil } from "@/components/events/occasionWords";

export function entryInWords({ kind, actorName, subjectName, listOwner }: ActivityEntry): string {
  if (kind === "member_joined") return `${subjectName} joined the group`;
  // The server puts the child in place of a parent who is not in this group.
  const byOwner = actorName === listOwner.name;
  if (kind === "child_added")
    return byOwner
      ? `${subjectName} was added to the group`
      : `${actorName} added ${subjectName} to the group`;
  return byOwner
    ? `${actorName} added “${subjectName}”`
    : `${actorName} added “${subjectName}” for ${listOwner.name}`;
}

export function dayInWords({ createdAt }: ActivityEntry, today: string): string {
  const date = calendarDate(new Date(createdAt));
  return ["Today", "Yesterday"][-daysUntil(date, today)] ?? dateInWords(date, today);
}
