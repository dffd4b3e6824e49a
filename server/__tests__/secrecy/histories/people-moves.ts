/** The writes to groups, children, events and accounts. */
import { linkLabel } from "../model/child-rules";
import { CODE } from "../model/people-rules";
import { everyone, isParent, nameOf } from "../model/state";
import { aGroup, anyOf, aPerson, someGroups, someItems, title, type Move, type Scene } from "./choices";

const PASSWORD = "correct horse battery";

const name = ({ number }: Scene) => ({ name: `Name${number}` });
const email = ({ actor }: Scene) => ({ email: `${actor}.email` });
const childName = (scene: Scene) =>
  scene.dice.chance(0.5) ? { name: nameOf(scene.state, anyOf(scene, scene.state.users)) } : name(scene);
const linkKind = ({ dice }: Scene) => dice.pick(["own-account", "co-parent"]);
const linkToken = (scene: Scene) => ({
  token: linkLabel(anyOf(scene, Object.keys(scene.state.parents)), linkKind(scene)),
});

function entryChoices({ dice, state, actor }: Scene) {
  const own = Object.keys(state.parents).filter((child) => isParent(state, actor, child) || dice.chance(0.1));
  return {
    childIds: dice.chance(0.4) ? dice.some(own) : undefined,
    shows: dice.chance(0.3) ? "picked" : undefined,
  };
}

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

export const PEOPLE_MOVES: Record<string, Move> = {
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
