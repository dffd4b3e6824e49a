import { LIST_RULES } from "./list-rules";
import { PEOPLE_RULES } from "./people-rules";
import {
  everyone,
  groupsWith,
  hasSightOf,
  itemOf,
  seesList,
  type ModelItem,
  type State,
  type Step,
} from "./state";

/** The routes that change who sees what. The others leave the model as it is. */
export const RULES = { ...LIST_RULES, ...PEOPLE_RULES };

export const isAllowed = (state: State, step: Step) =>
  !(step.route in RULES) || Boolean(RULES[step.route](state, step));

function settleClaim(before: State, state: State, item: ModelItem, { route, params, actor }: Step) {
  const claim = item.claim!;
  if (!state.users.includes(claim.by)) return delete item.claim;
  if (hasSightOf(state, claim.by, item)) return delete claim.keptTitle;

  const departed = route === "DELETE /groups/:id/members/:userId" && params.userId === claim.by;
  const lostTheList = seesList(before, claim.by, item.owner) && !seesList(state, claim.by, item.owner);
  const stays =
    claim.keptTitle === undefined ? claim.status === "purchased" && !departed : !(departed && lostTheList);
  if (stays) return (claim.keptTitle ??= itemOf(before, item.id)!.title);
  if (claim.by !== actor) state.toldOfRelease.push(claim.by);
  return delete item.claim;
}

/** What must hold after every step. It is applied to everything, where the server works out what was touched. */
function settle(before: State, state: State, step: Step) {
  for (const group of state.groups) {
    const hasParentHere = (child) => state.parents[child]?.some((parent) => group.members.includes(parent));
    group.children = group.children.filter(hasParentHere);
  }
  state.items = state.items.filter(({ owner }) => everyone(state).includes(owner));
  for (const item of state.items) {
    item.audience &&= item.audience.filter((group) => groupsWith(state, item.owner).includes(group));
    if (item.claim) settleClaim(before, state, item, step);
  }
  state.items = state.items.filter(
    ({ author, owner, claim, received }) => !author || claim || (!received && seesList(state, author, owner)),
  );
}

/** The state after a step. A refused step changes nothing. */
export function advance(before: State, step: Step): State {
  if (!RULES[step.route]?.(before, step)) return before;
  const state = structuredClone(before);
  (RULES[step.route](state, step) as () => void)();
  settle(before, state, step);
  return state;
}
