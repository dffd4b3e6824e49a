import { chooseAudience, mayChooseAudience } from "./audience-rules";
import { newClaim } from "./claim-rules";
import { onItem, without, type Rule } from "./rule";
import {
  groupsWith,
  knowsOf,
  manages,
  mayEdit,
  purchaseOf,
  quantityOf,
  recordsOf,
  seesList,
  shareOf,
  wishesListed,
  type ModelItem,
  type ModelPurchase,
  type State,
  type Step,
  isGiverTo,
} from "./state";

/** The label of a user's oldest record is the user's own with this ending. */
export const RECORD = ".record";

const onRecord =
  (effect: (record: ModelPurchase, step: Step, state: State) => unknown): Rule =>
  (state, step) => {
    const [record] = recordsOf(state, step.actor);
    return step.params.id === step.actor + RECORD && record && (() => effect(record, step, state));
  };

const edits = (state: State, { actor }: Step, item: ModelItem) => mayEdit(state, actor, item);
const marks = (state: State, { actor }: Step, item: ModelItem) =>
  knowsOf(state, actor, item) && (item.author ? shareOf(item, actor) : manages(state, actor, item.owner));

export const LIST_RULES: Record<string, Rule> = {
  "POST /lists/:ownerId/items": (state, { actor, params: { ownerId: owner }, body, creates }) =>
    manages(state, actor, owner) &&
    mayChooseAudience(state, actor, owner, body) &&
    (() =>
      state.items.push({
        id: creates!,
        owner,
        title: body.title,
        quantity: body.quantity,
        audience: body.groupIds ?? null,
        picks: body.groupIds ? [] : body.alsoGroupIds,
      })),

  "POST /lists/:ownerId/imports": (state, { actor, params: { ownerId: owner }, body, creates }) =>
    manages(state, actor, owner) &&
    (() => {
      const [{ title, quantity, private: isPrivate }] = body.wishes;
      state.items.push({ id: creates!, owner, title, quantity, audience: isPrivate ? [] : null });
    }),

  "POST /lists/:ownerId/ideas": (state, { actor, params: { ownerId: owner }, body, creates }) =>
    isGiverTo(state, actor, owner) &&
    seesList(state, actor, owner) &&
    (() => {
      const claim = body.claim && newClaim(actor, body.claim);
      state.items.push({ id: creates!, owner, title: body.title, author: actor, audience: null, claim });
    }),

  "PUT /lists/:ownerId/order": (state, { actor, params: { ownerId }, body: { itemIds } }) =>
    manages(state, actor, ownerId) &&
    (() => {
      const open = wishesListed(state, actor, ownerId);
      const place = ({ id }: ModelItem) => (itemIds.includes(id) ? itemIds.indexOf(id) : itemIds.length);
      const ordered = open.toSorted((a, b) => place(a) - place(b));
      state.items = state.items.map((item) => (open.includes(item) ? ordered.shift()! : item));
    }),

  "PUT /lists/:ownerId/received": (state, { actor, params: { ownerId }, body }) =>
    manages(state, actor, ownerId) &&
    (() => {
      for (const wish of wishesListed(state, actor, ownerId)) wish.received = body.itemIds.includes(wish.id);
    }),

  "PUT /lists/:ownerId/about": (state, { actor, params }) =>
    manages(state, actor, params.ownerId) && (() => {}),

  "POST /lists/:ownerId/nudge": (state, { actor, params: { ownerId }, body }) =>
    actor !== ownerId &&
    groupsWith(state, actor, ownerId).includes(body.groupId) &&
    wishesListed(state, actor, ownerId).length < 3 &&
    !state.nudges.includes(actor + ownerId) &&
    (() => state.nudges.push(actor + ownerId)),

  "PATCH /items/:id": onItem(
    (state, { actor, body }, item) =>
      mayEdit(state, actor, item) &&
      (item.author
        ? !body.groupIds && [undefined, 1].includes(body.quantity)
        : mayChooseAudience(state, actor, item.owner, body)),
    (item, { actor, body, number }, state) => {
      const { title, quantity } = body;
      if (title) Object.assign(item, { title, edition: number });
      if (quantity !== undefined && quantity !== quantityOf(item))
        Object.assign(item, { quantity, edition: number });
      const ownPurchase = item.author && purchaseOf(state, item.id, actor);
      if (title && ownPurchase) ownPurchase.title = title;
      if (body.groupIds !== undefined && !item.author) chooseAudience(state, actor, item, body);
    },
  ),
  "DELETE /items/:id": onItem(edits, (item, _, state) => (state.items = without(state.items, item))),
  // No item of a history has that link, so none is filled in.
  "PUT /items/:id/link-details": onItem(edits, () => {}),
  "PUT /items/:id/photo": onItem(edits, (item, { number }) =>
    Object.assign(item, { hasPhoto: true, edition: number }),
  ),
  "DELETE /items/:id/photo": onItem(
    edits,
    (item, { number }) => item.hasPhoto && Object.assign(item, { hasPhoto: false, edition: number }),
  ),
  "PUT /items/:id/received": onItem(marks, (item) => (item.received = true)),
  "DELETE /items/:id/received": onItem(marks, (item) => (item.received = false)),
  "POST /items/:id/wish-again": onItem(
    (state, { actor }, item) => item.received && !item.author && manages(state, actor, item.owner),
    ({ owner, title, quantity, audience, picks, hasPhoto }, { creates }, state) =>
      state.items.push({ id: creates!, owner, title, quantity, audience, picks, hasPhoto }),
  ),

  "PATCH /records/:id": onRecord((record, { body }) => (record.given = body.given)),
  "DELETE /records/:id": onRecord((record, _, state) => (state.purchases = without(state.purchases, record))),
};
