/** What fast-check generates, and how each turn of it becomes a request that is likely to succeed. */
import fc from "fast-check";
import { isAllowed } from "../model/advance";
import { allShares, itemOf, type Label, type State, type Step } from "../model/state";
import { diceFrom, type Dice } from "./dice";
import { DRAWN_ROUTES, drawStep, WEIGHTS } from "./moves";

export interface Turn {
  /**
   * A giver works on the list in focus. The observer, and anyone, may do anything. Prying is the observer
   * trying any route on a claimed wish or an idea of that list. Shifting is anyone changing who sees what.
   */
  role: "giver" | "observer" | "prying" | "shifting" | "anyone";
  seed: number;
  /** Drawn by weight when it is left out. */
  route?: string;
}

export interface History {
  castSeed: number;
  turns: Turn[];
}

const seed = fc.noShrink(fc.integer());

function turn(weights: Partial<Record<Turn["role"], number>>) {
  const roles = Object.entries(weights).flatMap(([role, weight]) => Array(weight).fill(role));
  return fc.record({ role: fc.noShrink(fc.constantFrom(...roles)), seed });
}

export const histories = (mix: Parameters<typeof turn>[0], maxLength: number): fc.Arbitrary<History> =>
  fc.record({ castSeed: seed, turns: fc.array(turn(mix), { maxLength, size: "max" }) }).map((history) => ({
    ...history,
    // However short a history is, it starts with something to hide.
    turns: [
      ...[1, 2, 3].map((n) => ({ role: "giver" as const, seed: history.castSeed + n })),
      ...history.turns,
    ],
  }));

/** In every third history, someone is added to one of the first claims and taken off again a little later. */
export function withGiverAdded({ castSeed, turns }: History): History {
  if (castSeed % 3 !== 0) return { castSeed, turns };
  const [adding, takingOff] = ["PUT", "DELETE"].map((method, index) => ({
    role: "giver" as const,
    route: `${method} /items/:id/claim/givers/:userId`,
    seed: castSeed - index - 1,
  }));
  return {
    castSeed,
    turns: [...turns.slice(0, 3), adding, ...turns.slice(3, 5), takingOff, ...turns.slice(5)],
  };
}

/** Long histories in which the observer calls every route, in any order, with others acting in between. */
export const tours: fc.Arbitrary<History> = seed.map((castSeed) => {
  const dice = diceFrom(castSeed);
  const routes = [...dice.shuffle(DRAWN_ROUTES.filter((route) => route !== "DELETE /me")), "DELETE /me"];
  const roles = () => ["giver", ...dice.some(["anyone", "prying"], 0.4)].map((role) => ({ role }));
  const turns = routes.flatMap((route) => [...roles(), { role: "observer", route }]);
  return { castSeed, turns: turns.map((turn, index) => ({ ...turn, seed: castSeed + index + 1 }) as Turn) };
});

const GIVING = {
  "POST /items/:id/claim": 9,
  "PATCH /items/:id/claim": 5,
  "DELETE /items/:id/claim": 1.5,
  "POST /items/:id/claim/ask": 1,
  "PUT /items/:id/claim/share": 3,
  "PUT /items/:id/claim/givers/:userId": 3,
  "DELETE /items/:id/claim/givers/:userId": 3,
  "POST /lists/:ownerId/ideas": 4,
  "PATCH /items/:id": 1.5,
  "PUT /items/:id/photo": 0.7,
  "DELETE /items/:id/photo": 0.3,
  "PUT /items/:id/received": 1,
  "DELETE /items/:id/received": 0.7,
  "DELETE /items/:id": 0.5,
  "GET /lists/:ownerId": 0.5,
};

const PRYING = Object.fromEntries(
  DRAWN_ROUTES.filter((route) => route.includes("/items/:id")).map((route) => [route, 1]),
);
const SHIFTING = {
  "PATCH /groups/:id/membership": 4,
  "PUT /lists/:ownerId/audience": 2,
  "PATCH /items/:id": 5,
  "DELETE /groups/:id/members/:userId": 5,
  "POST /groups/join": 5,
  "PATCH /children/:id": 3,
  "PUT /children/:id/parents/:userId": 1.5,
  "DELETE /children/:id/parents/:userId": 1.5,
  "POST /children": 0.7,
  "POST /children/:id/links": 1.5,
  "POST /children/links/accept": 1.5,
  "PUT /children/:id/namesakes/:userId": 1,
  "DELETE /groups/:id": 1,
  "POST /groups": 1,
  "DELETE /items/:id": 1,
  "DELETE /me": 0.7,
};
const ROUTE_WEIGHTS = {
  giver: GIVING,
  prying: PRYING,
  shifting: SHIFTING,
  observer: WEIGHTS,
  anyone: WEIGHTS,
};

/** Whether a step is one of those that the list's owner must never learn of, whoever makes it. */
export function isGivingOn(owner: Label, state: State, { route, params, actor }: Step) {
  if (actor === owner) return false;
  if (route === "POST /lists/:ownerId/ideas" || route === "GET /lists/:ownerId")
    return params.ownerId === owner;
  const item = route.includes("/items/:id") ? itemOf(state, params.id) : undefined;
  return item !== undefined && item.owner === owner && (Boolean(item.author) || route.includes("/claim"));
}

export interface Setting {
  state: State;
  number: number;
  observer: Label;
  /** The list that most steps are about. */
  focus: Label;
  /** Those who do most of the giving. Default: all but the owner. */
  givers?: Label[];
}

const ROUTES_TRIED = 6;
const DRAWS_PER_ROUTE = 12;
const PROBING_ODDS = { giver: 0.05, anyone: 0.1, shifting: 0.1, observer: 0.25, prying: 1 };

function drawActor(
  role: Turn["role"],
  route: string,
  { state, observer, focus, givers }: Setting,
  dice: Dice,
) {
  if (role === "observer" || role === "prying") return observer;
  // Nobody else ends the observer's or the owner's part in a history.
  const spared = route === "DELETE /me" ? [observer, focus] : role === "giver" ? [focus] : [];
  const users = state.users.filter((user) => !spared.includes(user));
  return dice.pick(dice.favour(users, (user) => givers?.includes(user), role === "giver" ? 0.75 : 0.4));
}

const isWorthwhile = (state: State, step: Step) =>
  isAllowed(state, step) && !(step.route === "POST /items/:id/claim" && itemOf(state, step.params.id)!.claim);

/** Few pairs of a wish and a person can be taken off it, so that route is pointed at one who was added. */
function aimed(step: Step, state: State): Step {
  if (step.route !== "DELETE /items/:id/claim/givers/:userId") return step;
  const added = allShares(state).findLast(({ share }) => share.team);
  return added ? { ...step, params: { id: added.item.id, userId: added.share.by } } : step;
}

function fitsRole(role: Turn["role"], step: Step, { state, focus }: Setting) {
  if (role === "giver") return isGivingOn(focus, state, step);
  const item = itemOf(state, step.params.id);
  return role !== "prying" || (item?.owner === focus && Boolean(item.claim ?? item.author));
}

/** Steps that could fill a turn. Most turns want one that the rules allow; the others probe blindly. */
export function* candidatesFor({ role, seed, route: given }: Turn, setting: Setting): Generator<Step> {
  const dice = diceFrom(seed);
  for (let tried = 0; tried < ROUTES_TRIED; tried++) {
    const route = given ?? dice.weighted(ROUTE_WEIGHTS[role]);
    const probes = dice.chance(PROBING_ODDS[role]) || tried === ROUTES_TRIED - 1;
    for (let draw = 0; draw < DRAWS_PER_ROUTE; draw++) {
      const actor = drawActor(role, route, setting, dice);
      if (!actor) break;
      const step = aimed(drawStep(route, { ...setting, dice, actor }), setting.state);
      if (fitsRole(role, step, setting) && (probes || isWorthwhile(setting.state, step))) yield step;
    }
  }
}
