import type { ActivityEntry } from "@shared/api";
import { quoted } from "@/components/wishes/quoted";

export function entryInWords({ kind, actorId, actorName, subjectName, listOwner }: ActivityEntry): string {
  if (kind === "member_joined") return `${subjectName} joined the group`;
  // The server puts the child in place of a parent who is not in this group.
  const byOwner = actorId === listOwner.id;
  if (kind === "child_added")
    return byOwner
      ? `${subjectName} was added to the group`
      : `${actorName} added ${subjectName} to the group`;
  return byOwner
    ? `${actorName} added ${quoted(subjectName)}`
    : `${actorName} added ${quoted(subjectName)} for ${listOwner.name}`;
}
