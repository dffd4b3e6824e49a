/** Links by which a parent gives a child's list to the child's own account, or shares it with another parent. */
import { createHmac } from "node:crypto";
import {
  CHANGES,
  CHILD_LINK_PATH,
  type AcceptedChildLink,
  type ChildLink,
  type ChildLinkKind,
  type ChildLinkOffer,
} from "@shared/api";
import { LIMITS } from "@shared/limits";
import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Caller } from "../backend";
import { ALL_VISIBILITY, change } from "../db/change";
import { childLinks, people } from "../db/schema";
import type { Db } from "../db/statement";
import { forbidden, HttpError } from "../lib/http-error";
import { digest, randomSecret } from "../lib/secrets";
import { admitCoParent } from "./co-parents";
import { growUp } from "./growing-up";
import { parentsOf, requireParent } from "./parents";

/** A retry must get the same token, yet none is stored. So it is derived from the session's own secret. */
const tokenFor = ({ token, retry }: Caller): string =>
  token && retry
    ? createHmac("sha256", token).update(`${retry.fingerprint} ${retry.key}`).digest("base64url")
    : randomSecret();

export async function createChildLink(
  caller: Caller,
  childId: string,
  kind: ChildLinkKind,
): Promise<ChildLink> {
  const token = tokenFor(caller);
  await change(caller, childId, async ({ db, actorId: parentId, signal }) => {
    signal(await requireParent(db, parentId, childId), CHANGES.children);
    const expiresAt = sql`now() + make_interval(days => ${LIMITS.childLinkDays})`;
    await db
      .insert(childLinks)
      .values({ tokenHash: digest(token), childId, parentId, kind, expiresAt })
      .onConflictDoNothing();
  });
  return { token, url: `${caller.publicUrl}${CHILD_LINK_PATH}#${token}` };
}

/** For a link that reached the wrong person. */
export const withdrawChildLinks = (caller: Caller, childId: string): Promise<void> =>
  change(caller, childId, async ({ db, actorId, signal }) => {
    signal(await requireParent(db, actorId, childId), CHANGES.children);
    await db.delete(childLinks).where(eq(childLinks.childId, childId));
  });

export const isOpenChildLink = (tokenHash: string): SQL | undefined =>
  and(eq(childLinks.tokenHash, tokenHash), gt(childLinks.expiresAt, sql`now()`));

async function requireLink(
  db: Db,
  userId: string,
  token: string,
): Promise<ChildLinkOffer & { childId: string }> {
  const parent = alias(people, "parent");
  const [link] = await db
    .select({
      kind: childLinks.kind,
      childId: childLinks.childId,
      childName: people.name,
      parentName: parent.name,
    })
    .from(childLinks)
    .innerJoin(people, eq(people.id, childLinks.childId))
    .innerJoin(parent, eq(parent.id, childLinks.parentId))
    .where(isOpenChildLink(digest(token)));
  if (!link) throw new HttpError("NOT_FOUND", "This link has been used or has expired. Ask for a new one.");
  if ((await parentsOf(db, link.childId)).includes(userId))
    throw forbidden(`You are ${link.childName}'s parent. Send this link to the person it is for.`);
  return link;
}

export async function previewChildLink({ db, userId }: Caller, token: string): Promise<ChildLinkOffer> {
  const { kind, childName, parentName } = await requireLink(db, userId, token);
  return { kind, childName, parentName };
}

export const acceptChildLink = (caller: Caller, token: string): Promise<AcceptedChildLink> =>
  change(caller, ALL_VISIBILITY, async (acceptance) => {
    const { db, actorId } = acceptance;
    const { kind, childId } = await requireLink(db, actorId, token);
    await db.delete(childLinks).where(eq(childLinks.tokenHash, digest(token)));
    if (kind === "co-parent") await admitCoParent(acceptance, childId, actorId);
    else await growUp(acceptance, childId);
    acceptance.signal([actorId], CHANGES.membership);
    return { kind, listOwnerId: kind === "co-parent" ? childId : actorId };
  });
