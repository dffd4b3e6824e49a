/** How to make up a request to each route. The routes themselves come from the server's table. */
import { ROUTE_TABLE } from "../../../routes";
import { linkLabel } from "../model/child-rules";
import { RECORD } from "../model/list-rules";
import { CODE } from "../model/people-rules";
import {
  CHOSEN_DATE,
  everyone,
  groupsWith,
  isParent,
  type Label,
  type State,
  type Step,
  nameOf,
} from "../model/state";
import type { Dice } from "./dice";

export interface Scene {
  state: State;
  dice: Dice;
  number: number;
  actor: Label;
  /** The list that most steps are about. */
  focus: Label;
}

const LINK = { url: "https://shop.example/mug" };
const NOBODY = "@unknown";
const PASSWORD = "correct horse battery";

const anyOf = ({ dice }: Scene, labels: Label[]) => dice.pick(labels) ?? NOBODY;
const ids = (rows: { id: Label }[]) => rows.map(({ id }) => id);

const aPerson = (scene: Scene) =>
  anyOf(
    scene,
    scene.dice.favour(everyone(scene.state), (person) => person === scene.focus, 0.6),
  );
const aGroup = (scene: Scene) => anyOf(scene, ids(scene.state.groups));

function anItem(scene: Scene) {
  const { dice, state, focus } = scene;
  const onList = dice.favour(state.items, ({ owner }) => owner === focus);
  return anyOf(scene, ids(dice.favour(onList, ({ claim, author }) => claim || author, 0.5)));
}

/** By what stands before the id in a path. */
const PARAMETERS: Record<string, (scene: Scene) => Label> = {
  lists: aPerson,
  people: aPerson,
  groups: aGroup,
  // A code names its group to anyone who holds it, so people try only their own.
  invitations: (scene) => anyOf(scene, groupsWith(scene.state, scene.actor)) + CODE,
  items: anItem,
  records: (scene) => (scene.dice.chance(0.8) ? scene.actor : anyOf(scene, scene.state.users)) + RECORD,
  givers: (scene) => anyOf(scene, scene.state.users),
  members: (scene) => anyOf(scene, scene.state.users),
  namesakes: (scene) => anyOf(scene, scene.state.users),
  parents: (scene) => anyOf(scene, scene.state.users),
  children: (scene) => anyOf(scene, Object.keys(scene.state.parents)),
  events: (scene) => anyOf(scene, ids(scene.state.events)),
};

const title = ({ number }: Scene) => ({ title: `Title ${number}` });
const name = ({ number }: Scene) => ({ name: `Name${number}` });
const email = ({ actor }: Scene) => ({ email: `${actor}.email` });
const childName = (scene: Scene) =>
  scene.dice.chance(0.5) ? { name: nameOf(scene.state, anyOf(scene, scene.state.users)) } : name(scene);
const linkKind = ({ dice }: Scene) => dice.pick(["own-account", "co-parent"]);
const linkToken = (scene: Scene) => ({
  token: linkLabel(anyOf(scene, Object.keys(scene.state.parents)), linkKind(scene)),
});
const someGroups = ({ dice, state, actor }: Scene) =>
  dice.some(dice.chance(0.9) ? groupsWith(state, actor) : ids(state.groups));
const someItems = ({ dice, state }: Scene, odds: number) => dice.shuffle(dice.some(ids(state.items), odds));
const aQuantity = ({ dice }: Scene) => ({ quantity: dice.pick([1, 2, 4, null]) });
const aCount = ({ dice }: Scene) => (dice.chance(0.25) ? 2 : undefined);
const aStatus = ({ dice }: Scene) => dice.pick(["purchased", "purchased", "claimed"]);

function entryChoices({ dice, state, actor }: Scene) {
  const own = Object.keys(state.parents).filter((child) => isParent(state, actor, child) || dice.chance(0.1));
  return {
    childIds: dice.chance(0.4) ? dice.some(own) : undefined,
    shows: dice.chance(0.3) ? "picked" : undefined,
  };
}

const anAudience = (scene: Scene) => ({
  groupIds: scene.dice.chance(0.35) ? null : someGroups(scene),
  alsoGroupIds: scene.dice.chance(0.5) ? someGroups(scene) : undefined,
  inOtherGroups: scene.dice.pick([undefined, undefined, true, false]),
});

function membershipChoices(scene: Scene) {
  const { dice, state } = scene;
  const shows = dice.pick(["picked", "picked", "all"]);
  const picks = { pickIds: someItems(scene, 0.4), unpickIds: someItems(scene, 0.3) };
  const giveToIds = dice.chance(0.2) ? null : dice.some(everyone(state));
  return dice.pick([{ shows }, { shows, ...picks }, picks, { giveToIds }]);
}

const birthday = ({ dice }: Scene) => ({
  birthday: dice.pick(["2016-02-29", "2016-02-29", "1990-03-14", "1991-03-14", null, undefined]),
  shareBirthday: dice.chance(0.8),
});

const sometimes =
  (query: string) =>
  ({ dice }: Scene) =>
    dice.chance(0.4) ? query : undefined;

interface Move {
  /** How often a history draws it. Zero: only the tour of every route makes it. */
  weight: number;
  body?: (scene: Scene) => unknown;
  query?: (scene: Scene) => string | undefined;
  /** The stem of the label of what it creates. */
  creates?: string;
}

const WRITES: Record<string, Move> = {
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

  "POST /groups": {
    weight: 1,
    creates: "group",
    body: (scene) => ({ ...name(scene), ...entryChoices(scene) }),
  },
  "POST /groups/join": {
    weight: 3,
    body: (scene) => ({ code: aGroup(scene) + CODE, ...entryChoices(scene) }),
  },
  "PATCH /groups/:id": {
    weight: 1,
    body: (scene) => scene.dice.pick([name(scene), { description: `Rule ${scene.number}` }]),
  },
  "PATCH /groups/:id/membership": { weight: 5, body: membershipChoices },
  "DELETE /groups/:id": { weight: 0.7, query: sometimes("ifAlone=true") },
  "POST /groups/:id/invite-code": { weight: 0.5 },
  "PATCH /groups/:id/members/:userId": {
    weight: 1.5,
    body: ({ dice }) => ({ role: dice.pick(["admin", "member"]) }),
  },
  "DELETE /groups/:id/members/:userId": { weight: 4, query: sometimes("purchases=release") },

  "POST /children": {
    weight: 1,
    creates: "child",
    body: (scene) => ({
      ...childName(scene),
      ...birthday(scene),
      groupIds: scene.dice.chance(0.5) ? someGroups(scene) : undefined,
    }),
  },
  "PATCH /children/:id": {
    weight: 2,
    body: (scene) =>
      scene.dice.chance(0.7) ? { groupIds: someGroups(scene) } : scene.dice.pick([name, birthday])(scene),
  },
  "POST /children/:id/links": { weight: 1, body: (scene) => ({ kind: linkKind(scene) }) },
  "DELETE /children/:id/links": { weight: 0.2 },
  "POST /children/links/preview": { weight: 0.2, body: linkToken },
  "POST /children/links/accept": { weight: 1, body: linkToken },
  "PUT /children/:id/namesakes/:userId": {
    weight: 1,
    body: ({ dice }) => ({ answer: dice.pick(["yes", "no"]) }),
  },
  "DELETE /children/:id": { weight: 0.4 },
  "PUT /children/:id/parents/:userId": { weight: 1.5 },
  "DELETE /children/:id/parents/:userId": { weight: 1.5 },

  "POST /events": {
    weight: 1,
    creates: "event",
    body: (scene) => ({
      ...title(scene),
      ...{ groupId: aGroup(scene), personId: aPerson(scene) },
      ...{ date: "2030-12-24", type: "birthday", yearly: true },
    }),
  },
  "PATCH /events/:id": { weight: 0.4, body: title },
  "DELETE /events/:id": { weight: 0.3 },
  "PUT /notices/read": { weight: 0.5, body: ({ actor }) => ({ upToId: `${actor}.notice` }) },
  "PUT /groups/:id/mute": { weight: 1 },
  "DELETE /groups/:id/mute": { weight: 0.4 },

  "PATCH /me": {
    weight: 2,
    body(scene) {
      const [renaming, sharing] = [{ displayName: `Name${scene.number}` }, birthday(scene)];
      return scene.dice.pick([
        renaming,
        renaming,
        sharing,
        sharing,
        { notifyActivity: scene.dice.chance(0.5) },
      ]);
    },
  },
  "DELETE /me": { weight: 0.7 },
  "PUT /me/avatar": { weight: 0.2 },
  "DELETE /me/avatar": { weight: 0.2 },
  "POST /auth/sign-out": { weight: 0.2 },
  "POST /auth/revoke": { weight: 0.1, body: () => ({ tokenHash: "0".repeat(64) }) },
  "PUT /auth/recovery": { weight: 0 },
  "POST /auth/recovery": { weight: 0 },
  "POST /auth/magic-link": { weight: 0.2, body: email },
  "POST /auth/magic-link/redeem": {
    weight: 0.2,
    body: ({ actor }) => ({ token: `${actor}.link`, existing: "mine" }),
  },
  // Hashing a password takes as long as a whole history.
  "POST /auth/sign-up": { weight: 0, body: (scene) => ({ ...email(scene), password: PASSWORD }) },
  "POST /auth/sign-in": { weight: 0, body: (scene) => ({ ...email(scene), password: PASSWORD }) },
  "PUT /me/email": { weight: 0, body: (scene) => ({ ...email(scene), currentPassword: PASSWORD }) },
  "POST /children/:id/hand-over": { weight: 0, body: () => ({ pin: "2412" }) },
  "POST /auth/take-back": { weight: 0, body: () => ({ pin: "2412" }) },
  "PUT /me/password": { weight: 0, body: () => ({ password: PASSWORD, currentPassword: PASSWORD }) },
};

/** What a curious person might add to an address. */
const QUERIES = [
  "",
  "",
  "view=owner",
  "view=giver&filter=claimed&sort=claimed",
  "size=thumb",
  "given=true",
  "from=2031-01-01",
];

export const READS = ROUTE_TABLE.filter(({ method }) => method === "GET").map(({ name }) => name);
export const DRAWN_ROUTES = [...READS, ...Object.keys(WRITES)];
export const WEIGHTS = Object.fromEntries(DRAWN_ROUTES.map((route) => [route, WRITES[route]?.weight ?? 0.5]));

/** The ids in a route's path, each with the segment before it. */
export const parametersOf = (route: string) =>
  [...route.matchAll(/(\w+)\/:(\w+)/g)].map(([, kind, parameter]) => ({ kind, parameter }));

export function drawStep(route: string, scene: Scene): Step {
  const { actor, number, dice } = scene;
  const params = Object.fromEntries(
    parametersOf(route).map(({ kind, parameter }) => [parameter, PARAMETERS[kind](scene)]),
  );
  const move = WRITES[route];
  if (!move) return { number, actor, route, params, query: dice.pick(QUERIES) };
  const creates = move.creates && `@${move.creates}${number}`;
  return { number, actor, route, params, query: move.query?.(scene), body: move.body?.(scene), creates };
}
