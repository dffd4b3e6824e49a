import type { InvitationPreview } from "@shared/api";
import { readInviteCode } from "@shared/input/invite";
import { eq } from "drizzle-orm";
import type { Visitor } from "../backend";
import { groups } from "../db/schema";
import type { Db } from "../db/statement";
import { HttpError } from "../lib/http-error";
import { limitInviteGuesses } from "./rate-limits";

const codeNotFound = (): HttpError => new HttpError("CODE_NOT_FOUND", "Code not found");

export async function groupWithCode(db: Db, code: string): Promise<{ id: string; name: string }> {
  const [group] = await db
    .select({ id: groups.id, name: groups.name })
    .from(groups)
    .where(eq(groups.inviteCode, code));
  if (!group) throw codeNotFound();
  return group;
}

/** Whoever holds a code learns the group's name, and nothing else about it. */
export async function previewInvitation(visitor: Visitor, typed: string): Promise<InvitationPreview> {
  const code = readInviteCode(typed);
  if (!code.ok) throw codeNotFound();
  const { name } = await limitInviteGuesses(visitor, code.value, () => groupWithCode(visitor.db, code.value));
  return { groupName: name };
}
