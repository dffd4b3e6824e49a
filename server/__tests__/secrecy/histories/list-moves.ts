/** The writes to lists, wishes and claims. */
import { CHOSEN_DATE } from "../model/state";
import { aGroup, anyOf, ids, someGroups, someItems, title, type Move, type Scene } from "./choices";

const LINK = { url: "https://shop.example/mug" };

const aQuantity = ({ dice }: Scene) => ({ quantity: dice.pick([1, 2, 4, null]) });
const aCount = ({ dice }: Scene) => (dice.chance(0.25) ? 2 : undefined);
const aStatus = ({ dice }: Scene) => dice.pick(["purchased", "purchased", "claimed"]);

const anAudience = (scene: Scene) => ({
  groupIds: scene.dice.chance(0.35) ? null : someGroups(scene),
  alsoGroupIds: scene.dice.chance(0.5) ? someGroups(scene) : undefined,
  inOtherGroups: scene.dice.pick([undefined, undefined, true, false]),
});

export const LIST_MOVES: Record<string, Move> = {
  "POST /lists/:ownerId/items": {
    weight: 5,
    creates: "wish",
    body: (scene) => ({
      ...title(scene),
      ...(scene.dice.chance(0.3) && aQuantity(scene)),
      ...(scene.dice.chance(0.6) && anAudience(scene)),
    }),
  },
  "POST /drafts": { weight: 0.3, body: ({ number }) => ({ text: `- Title ${number}\n- Mug £8` }) },
  "POST /lists/:ownerId/imports": {
    weight: 1,
    creates: "wish",
    body: (scene) => ({
      wishes: [{ ...title(scene), ...aQuantity(scene), private: scene.dice.chance(0.3) }],
    }),
  },
  "POST /lists/:ownerId/ideas": {
    weight: 2,
    creates: "idea",
    body(scene) {
      const claim = { anonymous: scene.dice.chance(0.6), status: aStatus(scene) };
      return { ...title(scene), claim: scene.dice.chance(0.6) ? claim : undefined };
    },
  },
  "PUT /lists/:ownerId/order": { weight: 3, body: (scene) => ({ itemIds: someItems(scene, 0.7) }) },
  "PUT /lists/:ownerId/received": { weight: 2, body: (scene) => ({ itemIds: someItems(scene, 0.3) }) },
  "PUT /lists/:ownerId/audience": {
    weight: 3,
    body: (scene) => ({ itemIds: someItems(scene, 0.5), ...anAudience(scene) }),
  },
  "PUT /lists/:ownerId/about": { weight: 0.5, body: ({ number }) => ({ about: `About ${number}` }) },
  "POST /lists/:ownerId/nudge": { weight: 2, body: (scene) => ({ groupId: aGroup(scene) }) },

  "POST /items/:id/claim": {
    weight: 4,
    body: (scene) => ({
      anonymous: scene.dice.chance(0.6),
      open: scene.dice.chance(0.4),
      count: aCount(scene),
    }),
  },
  "PUT /items/:id/claim/share": {
    weight: 2,
    body: (scene) => ({ anonymous: scene.dice.chance(0.6), count: aCount(scene) }),
  },
  "PUT /items/:id/claim/givers/:userId": { weight: 2 },
  "DELETE /items/:id/claim/givers/:userId": { weight: 0.5 },
  "PATCH /items/:id/claim": {
    weight: 3,
    body(scene) {
      const status = aStatus(scene);
      return scene.dice.pick([
        { status },
        { status },
        { anonymous: scene.dice.chance(0.5) },
        { changeSeen: true },
        scene.dice.pick([
          { given: scene.dice.chance(0.7) },
          { paid: `£${scene.number}` },
          { occasion: { eventId: anyOf(scene, ids(scene.state.events)), date: CHOSEN_DATE } },
        ]),
        scene.dice.pick([
          { open: scene.dice.chance(0.7) },
          { note: `Note ${scene.number}` },
          { count: aCount(scene) ?? 1 },
        ]),
      ]);
    },
  },
  "POST /items/:id/claim/ask": { weight: 1.5 },
  "DELETE /items/:id/claim": { weight: 2 },
  "PATCH /records/:id": { weight: 0.5, body: ({ dice }) => ({ given: dice.chance(0.7) }) },
  "DELETE /records/:id": { weight: 0.5 },

  "PATCH /items/:id": {
    weight: 9,
    body(scene) {
      const audience = anAudience(scene);
      return scene.dice.pick([title(scene), aQuantity(scene), audience, { ...title(scene), ...audience }]);
    },
  },
  "DELETE /items/:id": { weight: 3 },
  "POST /link-previews": { weight: 0.2, body: () => LINK },
  "PUT /items/:id/link-details": { weight: 0.5, body: (scene) => ({ ...LINK, ...title(scene) }) },
  "PUT /items/:id/photo": { weight: 1 },
  "DELETE /items/:id/photo": { weight: 1 },
  "PUT /items/:id/received": { weight: 3 },
  "DELETE /items/:id/received": { weight: 3 },
  "POST /items/:id/wish-again": { weight: 2, creates: "wish" },
};
