import { LIMITS } from "@shared/limits";
import { getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import * as tables from "../../../db/schema";
import type { Db } from "../../../db/statement";
import { digest } from "../../../lib/secrets";
import { CODE } from "../model/people-rules";
import { everyone, type Label, type State, nameOf } from "../model/state";
import type { Names } from "./names";

/** One prepared statement for all the tables. The rows of a table must have the same keys. */
async function insertAll(db: Db, rows: Record<string, object[]>) {
  const filled = Object.entries(rows).filter(([, values]) => values.length > 0);
  const inserts = filled.map(([key, [first]], index) => {
    const [table, columns] = [
      getTableName(tables[key]),
      Object.keys(first).map((name) => `"${toSnakeCase(name)}"`),
    ];
    const source = `json_populate_recordset(null::${table}, $${index + 1})`;
    return `step${index} as (insert into ${table} (${columns}) select ${columns} from ${source})`;
  });
  const text = `with ${inserts} select`;
  const asStored = (key: string, row: object) =>
    Object.fromEntries(
      Object.entries(row).map(([name, value]) => [
        toSnakeCase(name),
        value === undefined ? tables[key][name].default : value,
      ]),
    );
  const values = filled.map(([key, table]) => JSON.stringify(table.map((row) => asStored(key, row))));
  await db.$client.query({ name: digest(text).slice(0, 32), text, values });
}

const aged = new WeakSet<Db>();

/** Every claim is made long ago, so that histories can ask about them. */
async function ageAllClaims(db: Db) {
  if (aged.has(db)) return;
  aged.add(db);
  await db.$client.query("alter table claim_shares alter created_at set default '2020-03-15'");
}

/** Writes a cast straight into the tables. Signing everyone up would cost more than the history that follows. */
export async function populate(db: Db, cast: State, { of }: Names) {
  const { users, parents, groups, items } = cast;
  const nextYear = new Date(Date.now() + 400 * 86_400_000);
  const rows = {
    people: everyone(cast).map((who) => ({
      id: of(who),
      type: who in parents ? "child" : "user",
      name: nameOf(cast, who),
    })),
    accounts: users.map((user) => ({ id: of(user), email: of(`${user}.email`) })),
    sessions: users.map((user) => ({
      userId: of(user),
      tokenHash: digest(of(`${user}.token`)),
      expiresAt: nextYear,
    })),
    children: Object.keys(parents).map((child) => ({ id: of(child) })),
    childParents: Object.keys(parents).flatMap((child) =>
      parents[child].map((parent) => ({ childId: of(child), userId: of(parent) })),
    ),
    groups: groups.map(({ id }) => ({ id: of(id), name: id.slice(1), inviteCode: of(id + CODE) })),
    memberships: groups.flatMap(({ id, members, admins, children, picking }) =>
      [...members, ...children].map((who) => ({
        groupId: of(id),
        personId: of(who),
        role: who in parents ? "child" : admins.includes(who) ? "admin" : "member",
        shows: picking?.includes(who) ? "picked" : "all",
      })),
    ),
    items: items.map(({ id, owner, title, quantity, audience }, rank) => ({
      id: of(id),
      ownerId: of(owner),
      title,
      quantity,
      rank,
      limited: audience !== null,
    })),
    events: cast.events.map(({ id, group, creator }) => ({
      ...{ id: of(id), groupId: of(group), createdBy: of(creator) },
      ...{ title: id.slice(1), date: "2030-12-24", type: "holiday", yearly: true },
    })),
    itemGroups: items.flatMap(({ id, owner, audience, picks }) =>
      (audience ?? picks ?? []).map((group) => ({ itemId: of(id), groupId: of(group), ownerId: of(owner) })),
    ),
  };
  await ageAllClaims(db);
  await insertAll(db, rows);
}

/** More than a page of old notices, so that the user is given cursors. */
export async function addOldNotices(db: Db, user: Label, { of }: Names) {
  const notice = { userId: of(user), kind: "claim_released", message: "Long ago.", read: true } as const;
  await db.insert(tables.notices).values(Array(LIMITS.pageSize + 1).fill(notice));
}
