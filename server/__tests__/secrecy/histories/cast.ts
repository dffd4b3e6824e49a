import { groupsWith, picksFor, type Label, type State } from "../model/state";
import type { Dice } from "./dice";

export const [ANN, BO, CY, DI, WES, KIT] = ["@ann", "@bo", "@cy", "@di", "@wes", "@kit"];
export const [FAMILY, WORK, CLUB] = ["@family", "@work", "@club"];

/**
 * Where a history begins. Ann is in Family and at Work, Bo, Cy and Di are in Family, and Wes is only at Work.
 * The rest is drawn: who else is where, the admins, the child Kit's parents and groups, the first wishes,
 * and who shows a group only picked ones.
 */
export function drawCast(dice: Dice, focus: Label): State {
  const relatives = [BO, CY, DI];
  const parents = dice.shuffle([ANN, BO, DI]).slice(0, dice.pick([1, 2]));
  const rosters = {
    [FAMILY]: [ANN, ...relatives],
    [WORK]: [ANN, WES, ...dice.some(relatives, 0.4)],
    [CLUB]: dice.some([ANN, ...relatives], 0.4),
  };
  const state: State = {
    users: [ANN, ...relatives, WES],
    parents: { [KIT]: parents },
    groups: [],
    items: [],
    events: [],
    nudges: [],
    purchases: [],
    toldOfLoss: [],
  };

  for (const [id, roster] of Object.entries(rosters).filter(([, roster]) => roster.length > 0)) {
    const members = dice.shuffle(roster);
    const [founder, ...joiners] = members;
    const showsKit = members.some((member) => parents.includes(member)) && dice.chance(0.85);
    const admins = [founder, ...dice.some(joiners, 0.3)];
    state.groups.push({ id, founder, members, admins, children: showsKit ? [KIT] : [] });
    state.events.push({ id: `${id}Day`, group: id, creator: founder, isForAll: true });
  }

  const owners = [focus, focus, ...dice.some([focus, focus, KIT, ...state.users], 0.4)];
  state.items = owners.map((owner, index) => ({
    id: `@first${index}`,
    owner,
    title: `First wish ${index}`,
    quantity: index === 1 ? 3 : 1,
    audience: dice.chance(0.25) ? dice.some(groupsWith(state, owner), 0.6) : null,
  }));
  for (const group of state.groups) group.picking = dice.some(group.members, group.id === FAMILY ? 0.1 : 0.3);
  for (const item of state.items.filter(({ audience }) => !audience))
    item.picks = dice.some(
      groupsWith(state, item.owner).filter((group) => picksFor(state, item.owner, group)),
      0.6,
    );
  return state;
}

/** For histories that a test writes out. Di is in no group. */
export const SMALL_FAMILY: State = {
  users: [ANN, BO, CY, DI],
  parents: { [KIT]: [ANN, CY] },
  groups: [
    {
      id: FAMILY,
      founder: ANN,
      members: [ANN, BO, CY],
      admins: [ANN, CY],
      children: [KIT],
    },
  ],
  items: [
    { id: "@boots", owner: ANN, title: "Boots", audience: null },
    { id: "@kite", owner: KIT, title: "Kite", audience: null },
  ],
  events: [],
  nudges: [],
  purchases: [],
  toldOfLoss: [],
};
