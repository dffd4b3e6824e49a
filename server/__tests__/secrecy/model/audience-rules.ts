import { allAmong, including, without, type Rule } from "./rule";
import {
  groupOf,
  groupsWith,
  manages,
  picksFor,
  wishesListed,
  type Label,
  type ModelItem,
  type State,
} from "./state";

export const mayChooseAudience = (state: State, actor: Label, owner: Label, { groupIds, alsoGroupIds }) =>
  allAmong(groupsWith(state, actor, owner), groupIds ?? alsoGroupIds);

export function chooseAudience(state: State, actor: Label, item: ModelItem, body) {
  const { groupIds = null, alsoGroupIds, inOtherGroups = groupIds?.length > 0 } = body;
  const chosen = item.audience ?? item.picks ?? [];
  // Short of Private, a parent leaves alone the groups that only the other parent is in.
  const others = chosen.filter((group) => !groupsWith(state, actor).includes(group));
  item.audience = groupIds && [...(inOtherGroups ? others : []), ...groupIds];
  item.picks = groupIds ? [] : (alsoGroupIds ?? chosen);
}

export const AUDIENCE_RULES: Record<string, Rule> = {
  "PUT /lists/:ownerId/audience": (state, { actor, params: { ownerId }, body }) =>
    manages(state, actor, ownerId) &&
    mayChooseAudience(state, actor, ownerId, body) &&
    (() => {
      for (const wish of wishesListed(state, actor, ownerId))
        if (body.itemIds.includes(wish.id)) chooseAudience(state, actor, wish, body);
    }),

  "PATCH /groups/:id/membership": (state, { actor, params: { id }, body }) => {
    const group = groupOf(state, id);
    if (!group?.members.includes(actor)) return;
    return () => {
      const others = without(group.picking ?? [], actor);
      if (body.shows) group.picking = body.shows === "picked" ? [...others, actor] : others;
      for (const wish of state.items.filter(({ owner, author }) => owner === actor && !author)) {
        const field = wish.audience ? "audience" : "picks";
        if (body.unpickIds?.includes(wish.id)) wish[field] = without(wish[field] ?? [], id);
        if (body.pickIds?.includes(wish.id) && !wish.received)
          wish[field] = including(wish[field] ?? [], [id]);
      }
      if (body.giveToIds !== undefined) group.giveTo = { ...group.giveTo, [actor]: body.giveToIds };
    };
  },
};

/** Choices go with the membership that they were made for, and picks with the need for them. */
export function settleChoices(state: State) {
  for (const group of state.groups) {
    const { members, children, picking = [], giveTo = {} } = group;
    group.picking = picking.filter((member) => members.includes(member));
    const othersAmong = (ids: Label[], giver: Label) =>
      [...members, ...children].filter((who) => who !== giver && ids.includes(who));
    group.giveTo = Object.fromEntries(
      members.map((giver) => [giver, giveTo[giver] ? othersAmong(giveTo[giver], giver) : null]),
    );
  }
  for (const item of state.items)
    item.picks &&= item.picks.filter((group) => picksFor(state, item.owner, group));
}
