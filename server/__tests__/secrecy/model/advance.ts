import { AUDIENCE_RULES, settleChoices } from "./audience-rules";
import { CHILD_RULES, settleChildren } from "./child-rules";
import { CLAIM_RULES } from "./claim-rules";
import { LIST_RULES } from "./list-rules";
import { NEWS_RULES, settleNews } from "./news-rules";
import { PEOPLE_RULES } from "./people-rules";
import {
  allShares,
  everyone,
  groupsWith,
  hasSightOf,
  isGiven,
  isPaidFor,
  itemOf,
  purchaseOf,
  seesEvent,
  seesList,
  shareOf,
  sharesOn,
  type ModelItem,
  type ModelShare,
  type State,
  type Step,
} from "./state";

/** The routes that change who sees what. The others leave the model as it is. */
export const RULES = {
  ...CHILD_RULES,
  ...LIST_RULES,
  ...AUDIENCE_RULES,
  ...CLAIM_RULES,
  ...PEOPLE_RULES,
  ...NEWS_RULES,
};

export const isAllowed = (state: State, step: Step) =>
  !(step.route in RULES) || Boolean(RULES[step.route](state, step));

/** Gives whether the giver stays in the claim. */
function settleShare(before: State, state: State, item: ModelItem, share: ModelShare, step: Step) {
  const { route, params, actor, query } = step;
  if (!state.users.includes(share.by)) return false;
  if (hasSightOf(state, share.by, item)) return delete share.keptTitle;

  const wasPurchased = shareOf(itemOf(before, item.id), share.by)?.status === "purchased";
  if (wasPurchased && !isPaidFor(item, share) && actor !== share.by) {
    // Another giver unticked it, and the record goes as it does for them.
    state.purchases = state.purchases.filter((purchase) => purchase !== purchaseOf(state, item.id, share.by));
    return false;
  }

  const departed = route === "DELETE /groups/:id/members/:userId" && params.userId === share.by;
  const lostTheList = seesList(before, share.by, item.owner) && !seesList(state, share.by, item.owner);
  const choseToRelease = actor === share.by && query === "purchases=release" && !isGiven(item, share);
  const wasCutOff = actor !== share.by && lostTheList;
  const givesUp = departed && (choseToRelease || wasCutOff);
  if (share.keptTitle === undefined ? givesUp || !isPaidFor(item, share) : givesUp && lostTheList)
    return false;
  share.keptTitle ??= itemOf(before, item.id)!.title;
  return true;
}

function settleClaim(before: State, state: State, item: ModelItem, step: Step) {
  const givers = sharesOn(item).filter((share) => settleShare(before, state, item, share, step));
  if (givers.length > 0) item.claim!.givers = givers;
  else delete item.claim;
}

/** Whoever returns to a gift has it once. */
function takeBackRecords(before: State, state: State) {
  state.purchases = state.purchases.filter(({ by, boughtFrom, given }) => {
    const [was, is] = [before, state].map((moment) => shareOf(itemOf(moment, boughtFrom), by));
    return was || !is || (given && is.status !== "purchased");
  });
}

/** A purchase is recorded with its title of the day, and only its givers take it back. */
function settlePurchases(state: State) {
  state.purchases = state.purchases.filter((purchase) => {
    const item = itemOf(state, purchase.item)!;
    const share = shareOf(item, purchase.by);
    if (!everyone(state).includes(purchase.owner!)) delete purchase.owner;
    if (share) purchase.given = isGiven(item, share);
    else delete purchase.item;
    return state.users.includes(purchase.by) && (!share || isPaidFor(item, share));
  });
  for (const { item, share } of allShares(state)) {
    const { by, keptTitle: title = item.title } = share;
    if (isPaidFor(item, share) && !purchaseOf(state, item.id, by))
      state.purchases.push({
        by,
        item: item.id,
        boughtFrom: item.id,
        owner: item.owner,
        title,
        given: isGiven(item, share),
      });
  }
}

function tellOfLosses(before: State, state: State, { route }: Step) {
  if (route === "DELETE /items/:id/claim") return;
  for (const { item, share } of allShares(before)) {
    if (!isGiven(item, share) && !shareOf(itemOf(state, item.id), share.by))
      state.toldOfLoss.push({
        user: share.by,
        owner: (itemOf(state, item.id) ?? item).owner,
        title: share.keptTitle ?? item.title,
      });
  }
}

/** What must hold after every step. It is applied to everything, where the server works out what was touched. */
function settle(before: State, state: State, step: Step) {
  settleChildren(before, state, step);
  for (const group of state.groups) {
    const hasParentHere = (child) => state.parents[child]?.some((parent) => group.members.includes(parent));
    group.children = group.children.filter(hasParentHere);
  }
  settleChoices(state);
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
  for (const { share } of allShares(state)) if (!seesEvent(state, share.by, share.event!)) delete share.event;
  takeBackRecords(before, state);
  settlePurchases(state);
  tellOfLosses(before, state, step);
  settleNews(before, state, step);
}

/** The state after a step. A refused step changes nothing. */
export function advance(before: State, step: Step): State {
  if (!RULES[step.route]?.(before, step)) return before;
  const state = structuredClone(before);
  (RULES[step.route](state, step) as () => void)();
  settle(before, state, step);
  return state;
}
