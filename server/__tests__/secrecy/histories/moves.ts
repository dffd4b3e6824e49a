/** How to make up a request to each route. The routes themselves come from the server's table. */
import { ROUTE_TABLE } from "../../../routes";
import { RECORD } from "../model/list-rules";
import { CODE } from "../model/people-rules";
import { groupsWith, type Label, type Step } from "../model/state";
import { aGroup, anyOf, aPerson, ids, type Move, type Scene } from "./choices";
import { LIST_MOVES } from "./list-moves";
import { PEOPLE_MOVES } from "./people-moves";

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

const WRITES: Record<string, Move> = { ...LIST_MOVES, ...PEOPLE_MOVES };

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
