/** Checks of the promises to a giver. They compare the server's replies before a step with those after it. */
import assert from "node:assert/strict";
import type { World } from "../worlds/world";
import { advance } from "./advance";
import type { servedView } from "./served-view";
import {
  hasSightOf,
  isGiven,
  itemOf,
  shareOf,
  type Label,
  type ModelItem,
  type State,
  type Step,
} from "./state";

type Served = Awaited<ReturnType<typeof servedView>>;

const giftsIn = ({ claims, records }: Served): string[] => [
  ...Object.values<any>(claims).flatMap(({ purchasedAs }) => purchasedAs ?? []),
  ...records.map(({ title }) => title),
];

/** What is left of `all` when each of `taken` is taken out once. */
const minus = (all: string[], taken: string[]) =>
  taken.reduce((left, title) => left.filter((_, index) => index !== left.indexOf(title)), all);

/** Reverting a purchase or a giving, removing a record, and correcting the title of one's own idea. */
const TAKING_BACK = [
  "PATCH /items/:id/claim",
  "DELETE /items/:id/received",
  "DELETE /records/:id",
  "PATCH /items/:id",
];

/** A giver's record is their own, and no claim goes without a notice that names it, unless it was given. */
export function assertNothingVanished(
  user: Label,
  step: Step,
  item: ModelItem | undefined,
  before: Served,
  after: Served,
) {
  const isOwn = step.actor === user;
  const lost = minus(giftsIn(before), giftsIn(after));
  // Givers who give together also take back for each other.
  const isTogether =
    Boolean(shareOf(item, step.actor) && shareOf(item, user)) && step.route !== "PATCH /items/:id";
  assert.ok(
    lost.length <= Number((isOwn || isTogether) && TAKING_BACK.includes(step.route)),
    `${user} lost ${lost}.`,
  );

  // Taking over a list also clears one's old notices about it. The model says which stay.
  if (isOwn && step.route === "POST /children/links/accept") return;
  const unclaimed = isOwn && step.route === "DELETE /items/:id/claim";
  const gone = Object.entries<any>(before.claims).flatMap(([id, { title, given }]) =>
    id in after.claims || given || unclaimed ? [] : title,
  );
  assert.deepEqual({ [user]: minus(after.lossNotices, before.lossNotices) }, { [user]: gone.sort() });
}

const isShared = (state: State, wish: ModelItem) =>
  state.users.some((user) => user !== wish.owner && hasSightOf(state, user, wish));

/** Before a leave, a removal or a group's deletion, the actor is told exactly what it will cost them. */
export async function assertLossesForetold(world: World, before: State, step: Step) {
  if (!["DELETE /groups/:id", "DELETE /groups/:id/members/:userId"].includes(step.route)) return;
  const { actor, params } = step;
  const route = "GET /groups/:id/members/:userId/losses";
  const { text } = await world.perform({
    ...step,
    route,
    params: { userId: actor, ...params },
    query: undefined,
  });
  const losses = JSON.parse(world.names.blank(text));
  const ids = (rows: { id: Label }[]) => rows.map(({ id }) => id).sort();

  const after = advance(before, { ...step, query: undefined });
  const afterReleasing = advance(before, { ...step, query: "purchases=release" });
  const held = before.items.filter((item) => shareOf(item, actor));
  const going = held.filter(({ id }) => !shareOf(itemOf(after, id), actor));
  assert.deepEqual(ids(losses.claims), ids(going));

  const hidden = held.filter((item) => {
    const kept = shareOf(itemOf(after, item.id), actor)?.keptTitle;
    const own = shareOf(item, actor)!;
    const isNews = own.keptTitle === undefined || !shareOf(itemOf(afterReleasing, item.id), actor);
    return kept !== undefined && isNews && !isGiven(item, own);
  });
  // A deletion is foretold as a leave, which may also offer to release what was hidden earlier.
  if (params.userId) assert.deepEqual(ids(losses.purchases), ids(hidden));

  const unseen = before.items.filter((wish) => {
    if (wish.owner !== actor || wish.author || wish.received) return false;
    const later = itemOf(after, wish.id)!;
    const turnsPrivate = Boolean(wish.audience?.length) && later.audience!.length === 0;
    return turnsPrivate || (isShared(before, wish) && !isShared(after, later));
  });
  assert.deepEqual(ids(losses.wishes), ids(unseen));
}
