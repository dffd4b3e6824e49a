import { CHANGES, type Group, type GroupChanges, type Invitation, type NewGroup } from "@shared/api";
import { INVITE_ALPHABET, INVITE_LENGTH } from "@shared/input/invite";
import { eq } from "drizzle-orm";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change } from "../db/change";
import { groups, memberships } from "../db/schema";
import { onlyRow, type Db } from "../db/statement";
import { randomCode } from "../lib/secrets";
import { tellOfRenaming } from "../notices/members";
import { showBirthdays } from "./birthdays";
import { bringChildren } from "./child-groups";
import { invitationOf, readGroup } from "./group-views";
import { membersOf, requireAdmin } from "./rosters";

async function unusedCode(db: Db): Promise<string> {
  const code = randomCode(INVITE_ALPHABET, INVITE_LENGTH);
  return (await db.$count(groups, eq(groups.inviteCode, code))) === 0 ? code : unusedCode(db);
}

export const createGroup = (caller: Caller, { name, description, ...entry }: NewGroup): Promise<Group> =>
  change(caller, ALL_VISIBILITY, async (creation) => {
    const { db, actorId } = creation;
    const values = { name, description, inviteCode: await unusedCode(db), createdBy: actorId };
    const { id } = onlyRow(await db.insert(groups).values(values).returning({ id: groups.id }));
    await db
      .insert(memberships)
      .values({ groupId: id, personId: actorId, role: "admin", shows: entry.shows });
    await showBirthdays(creation, [actorId, ...(await bringChildren(creation, id, entry))]);
    creation.signal([actorId], CHANGES.membership);
    return readGroup(caller, db, id);
  });

export const editGroup = (
  caller: Caller,
  groupId: string,
  { name, description }: GroupChanges,
): Promise<Group> =>
  change(caller, groupId, async (edit) => {
    await requireAdmin(edit, groupId);
    if (name !== undefined || description !== undefined) {
      const members = await membersOf(edit.db, [groupId]);
      if (name !== undefined) await tellOfRenaming(edit, groupId, name, members);
      await edit.db.update(groups).set({ name, description }).where(eq(groups.id, groupId));
      edit.signal(members, CHANGES.group);
    }
    return readGroup(caller, edit.db, groupId);
  });

export const renewInviteCode = (caller: Caller, groupId: string): Promise<Invitation> =>
  change(caller, groupId, async (edit) => {
    await requireAdmin(edit, groupId);
    const inviteCode = await unusedCode(edit.db);
    await edit.db.update(groups).set({ inviteCode }).where(eq(groups.id, groupId));
    edit.signal(await membersOf(edit.db, [groupId], "admin"), CHANGES.inviteCode);
    return invitationOf(caller.publicUrl, inviteCode);
  });
