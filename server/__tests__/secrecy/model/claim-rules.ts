import { onItem, without, type Rule } from "./rule";
import {
  countLeft,
  groupsWith,
  isForOne,
  isGiven,
  knowsOf,
  mayBeForgotten,
  seesEvent,
  seesNameOn,
  shareOf,
  sharesOn,
  type Label,
  type ModelClaim,
  type ModelItem,
  type State,
  type Step,
  isGiverTo,
} from "./state";

export const newClaim = (by: Label, body): ModelClaim => {
  const { anonymous, status = "claimed", count = 1, open = false, note = null } = body;
  return { givers: [{ by, anonymous, status, count, part: 0 }], open, note };
};

const mayGive = (state: State, user: Label, item: ModelItem) =>
  state.users.includes(user) &&
  isGiverTo(state, user, item.owner) &&
  !item.received &&
  knowsOf(state, user, item);

const hasEnoughLeft = (item: ModelItem, count = 1) => count <= countLeft(item);

/** Everyone in the user's part, the user too. */
const partOf = (item: ModelItem, user: Label) =>
  sharesOn(item).filter(({ part }) => part === shareOf(item, user)?.part);

const holdsVisibly = (item: ModelItem, user: Label) => shareOf(item, user) && !shareOf(item, user)!.keptTitle;

function mayRevise(state: State, { actor, body }: Step, item: ModelItem) {
  const own = shareOf(item, actor);
  if (!own || (body.occasion && !seesEvent(state, actor, body.occasion.eventId))) return false;
  const more = (body.count ?? own.count) - own.count;
  if (own.keptTitle) return more === 0 && body.open === undefined && body.note === undefined;
  return more <= 0 || (!item.received && hasEnoughLeft(item, more));
}

function revise(item: ModelItem, { actor, body }: Step) {
  const [claim, own] = [item.claim!, shareOf(item, actor)!];
  const { status = own.status, count = own.count, open = claim.open, note = claim.note } = body;
  own.anonymous = body.anonymous ?? own.anonymous;
  own.markedGiven = body.given ?? own.markedGiven;
  own.paid = body.paid ?? own.paid;
  if (body.occasion !== undefined) own.event = body.occasion?.eventId;
  for (const share of partOf(item, actor)) Object.assign(share, { status, count });
  Object.assign(claim, { open, note });
}

function mayJoin(state: State, step: Step, item: ModelItem) {
  const { actor, body } = step;
  if (shareOf(item, actor)) return mayRevise(state, step, item);
  if (!mayGive(state, actor, item)) return false;
  const isOpen = item.claim?.open && !sharesOn(item).some((share) => isGiven(item, share));
  return isForOne(item) ? isOpen && (body.count ?? 1) === 1 : hasEnoughLeft(item, body.count);
}

function join(item: ModelItem, step: Step) {
  const { actor: by, body } = step;
  if (shareOf(item, by)) return revise(item, step);
  if (!item.claim) return (item.claim = newClaim(by, body));
  const ordered = sharesOn(item).toSorted((a, b) => a.part - b.part);
  const ownPart = { part: ordered.at(-1)!.part + 1, count: body.count ?? 1, status: "claimed" as const };
  const { part, count, status } = isForOne(item) ? ordered[0] : ownPart;
  item.claim.givers.push({ by, anonymous: body.anonymous, part, count, status });
}

function mayAdd(state: State, { actor, params: { userId } }: Step, item: ModelItem) {
  const isKnown = userId !== actor && groupsWith(state, actor, userId).length > 0;
  if (!holdsVisibly(item, actor) || !isKnown || !mayGive(state, userId, item)) return false;
  if (isGiven(item, shareOf(item, actor)!)) return false;
  const present = shareOf(item, userId);
  if (present) return seesNameOn(state, actor, item, present) && partOf(item, actor).includes(present);
  return sharesOn(item).every((share) => seesNameOn(state, actor, item, share));
}

function add(item: ModelItem, { actor, params: { userId } }: Step) {
  if (shareOf(item, userId)) return;
  const own = shareOf(item, actor)!;
  own.team ??= crypto.randomUUID();
  const { part, count, status, team } = own;
  item.claim!.givers.push({ part, count, status, team, by: userId, anonymous: true });
}

function mayTakeOff(_: State, { actor, params: { userId } }: Step, item: ModelItem) {
  const [own, added] = [shareOf(item, actor)!, shareOf(item, userId)!];
  const cameLater = sharesOn(item).indexOf(added) > sharesOn(item).indexOf(own);
  return holdsVisibly(item, actor) && cameLater && own.team && own.team === added.team;
}

const takeOff = (item: ModelItem, user: Label) =>
  (item.claim!.givers = without(sharesOn(item), shareOf(item, user)!));

export const CLAIM_RULES: Record<string, Rule> = {
  "POST /items/:id/claim": onItem(
    (state, { actor, body }, item) =>
      item.claim ? shareOf(item, actor) : mayGive(state, actor, item) && hasEnoughLeft(item, body.count),
    (item, { actor, body }) => (item.claim ??= newClaim(actor, body)),
  ),
  "PATCH /items/:id/claim": onItem(mayRevise, revise),
  "DELETE /items/:id/claim": onItem(
    (_, { actor }, item) => shareOf(item, actor)?.status === "claimed" || partOf(item, actor).length > 1,
    (item, { actor }) => takeOff(item, actor),
  ),
  "POST /items/:id/claim/ask": onItem(
    (state, { actor }, item) =>
      mayGive(state, actor, item) && !shareOf(item, actor) && mayBeForgotten(item) && !item.claim!.asked,
    (item) => (item.claim!.asked = true),
  ),
  "PUT /items/:id/claim/share": onItem(mayJoin, join),
  "PUT /items/:id/claim/givers/:userId": onItem(mayAdd, add),
  "DELETE /items/:id/claim/givers/:userId": onItem(mayTakeOff, (item, { params }) =>
    takeOff(item, params.userId),
  ),
};
