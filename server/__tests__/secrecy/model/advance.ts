import { LIST_RULES } from "./list-rules";
import { PEOPLE_RULES } from "./people-rules";
import {
  everyone,
  groupsWith,
  hasSightOf,
  isGiven,
  isPaidFor,
  itemOf,
  purchaseOf,
  seesList,
  type ModelItem,
  type State,
  type Step,
} from "./state";

/** The routes that change who sees what. The others leave the model as it is. */
export const RULES = { ...LIST_RULES, ...PEOPLE_RULES };

export const isAllowed = (state: State, step: Step) =>
  !(step.route in RULES) || Boolean(RULES[step.route](state, step));

function settleClaim(before: State, state: State, item: ModelItem, { route, params, actor, query }: Step) {
  const claim = item.claim!;
  if (!state.users.includes(claim.by)) return delete item.claim;
  if (hasSightOf(state, claim.by, item)) return delete claim.keptTitle;

  const departed = route === "DELETE /groups/:id/members/:userId" && params.userId === claim.by;
  const lostTheList = seesList(before, claim.by, item.owner) && !seesList(state, claim.by, item.owner);
  const choseToRelease = actor === claim.by && query === "purchases=release" && !isGiven(item);
  const wasCutOff = actor !== claim.by && lostTheList;
  const givesUp = departed && (choseToRelease || wasCutOff);
  if (claim.keptTitle === undefined ? givesUp || !isPaidFor(item) : givesUp && lostTheList)
    return delete item.claim;
  claim.keptTitle ??= itemOf(before, item.id)!.title;
}

/** A purchase is recorded with its title of the day, and only its giver takes it back. */
function settlePurchases(state: State) {
  state.purchases = state.purchases.filter((purchase) => {
    const item = itemOf(state, purchase.item);
    if (!everyone(state).includes(purchase.owner!)) delete purchase.owner;
    if (item?.claim) purchase.given = isGiven(item);
    else delete purchase.item;
    return state.users.includes(purchase.by) && (!item?.claim || isPaidFor(item));
  });
  for (const item of state.items.filter((item) => isPaidFor(item) && !purchaseOf(state, item.id))) {
    const { by, keptTitle = item.title } = item.claim!;
    state.purchases.push({ by, item: item.id, owner: item.owner, title: keptTitle, given: isGiven(item) });
  }
}

function tellOfLosses(before: State, state: State, { route }: Step) {
  if (route === "DELETE /items/:id/claim") return;
  for (const item of before.items) {
    if (item.claim && !isGiven(item) && !itemOf(state, item.id)?.claim)
      state.toldOfLoss.push({ user: item.claim.by, title: item.claim.keptTitle ?? item.title });
  }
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
  state.events = state.events.filter(({ birthdayOf }) => !birthdayOf || everyone(state).includes(birthdayOf));
  for (const event of state.events)
    if (event.birthdayOf && !groupsWith(state, event.birthdayOf).includes(event.group))
      delete event.birthdayOf;
  settlePurchases(state);
  tellOfLosses(before, state, step);
}

/** The state after a step. A refused step changes nothing. */
export function advance(before: State, step: Step): State {
  if (!RULES[step.route]?.(before, step)) return before;
  const state = structuredClone(before);
  (RULES[step.route](state, step) as () => void)();
  settle(before, state, step);
  return state;
}
