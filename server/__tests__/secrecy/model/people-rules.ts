import { allAmong, including, without, type Rule } from "./rule";
import {
  groupOf,
  groupsWith,
  isParent,
  picksFor,
  type Label,
  type ModelGroup,
  type State,
  type Step,
  isGiverTo,
} from "./state";

/** The label of a group's current invite code is the group's own with this ending. */
export const CODE = ".code";
export const groupOfCode = (code: Label) => code.slice(0, -CODE.length);

const childrenOf = (state: State, user: Label) =>
  Object.keys(state.parents).filter((child) => isParent(state, user, child));

const governed = (state: State, { actor, params }: Step) =>
  state.groups.find(({ id, admins }) => id === params.id && admins.includes(actor));

const hasOtherAdmin = ({ admins }: ModelGroup, user: Label) => admins.some((admin) => admin !== user);

const childrenBrought = (state: State, user: Label, { childIds, shows }): Label[] =>
  childIds ?? (shows === "picked" ? [] : childrenOf(state, user));

function showChildIn(state: State, parent: Label, child: Label, groupIds?: Label[]) {
  const chosen = groupIds ?? groupsWith(state, parent).filter((group) => !picksFor(state, parent, group));
  for (const group of state.groups.filter(({ members }) => members.includes(parent))) {
    group.children = chosen.includes(group.id)
      ? including(group.children, [child])
      : without(group.children, child);
  }
}

function leave(group: ModelGroup, user: Label) {
  group.members = without(group.members, user);
  group.admins = without(group.admins, user);
}

function deleteAccount(state: State, user: Label) {
  state.users = without(state.users, user);
  for (const child of childrenOf(state, user)) {
    state.parents[child] = without(state.parents[child], user);
    if (state.parents[child].length === 0) delete state.parents[child];
  }
  for (const group of state.groups) {
    leave(group, user);
    if (group.admins.length === 0) group.admins = group.members.slice(0, 1);
  }
  state.groups = state.groups.filter(({ members }) => members.length > 0);
}

function editableEvent(state: State, { actor, params }: Step) {
  const event = state.events.find(({ id }) => id === params.id);
  const group = groupOf(state, event?.group);
  const may = group?.members.includes(actor) && (event!.creator === actor || group.admins.includes(actor));
  return may ? event : undefined;
}

const nothing = () => {};

export const PEOPLE_RULES: Record<string, Rule> = {
  "POST /groups": (state, { actor, body, creates }) =>
    allAmong(childrenOf(state, actor), body.childIds) &&
    (() => {
      const children = childrenBrought(state, actor, body);
      const picking = body.shows === "picked" ? [actor] : [];
      state.groups.push({
        id: creates!,
        founder: actor,
        members: [actor],
        admins: [actor],
        children,
        picking,
      });
    }),

  "POST /groups/join": (state, { actor, body }) => {
    const group = groupOf(state, groupOfCode(body.code));
    if (!group || group.members.includes(actor) || !allAmong(childrenOf(state, actor), body.childIds)) return;
    return () => {
      group.members.push(actor);
      group.children = including(group.children, childrenBrought(state, actor, body));
      if (body.shows === "picked") group.picking = including(group.picking ?? [], [actor]);
    };
  },

  "PATCH /groups/:id": (state, step) => {
    const group = governed(state, step);
    return group && (() => (group.description = step.body.description ?? group.description));
  },
  "POST /groups/:id/invite-code": (state, step) => governed(state, step) && nothing,
  "DELETE /groups/:id": (state, step) => {
    const group = governed(state, step);
    if (step.query === "ifAlone=true" && group?.members.length !== 1) return;
    return group && (() => (state.groups = without(state.groups, group)));
  },

  "PATCH /groups/:id/members/:userId": (state, step) => {
    const { userId } = step.params;
    const group = governed(state, step);
    if (!group?.members.includes(userId)) return;
    if (step.body.role === "admin") return () => (group.admins = including(group.admins, [userId]));
    return hasOtherAdmin(group, userId) && (() => (group.admins = without(group.admins, userId)));
  },

  "DELETE /groups/:id/members/:userId": (state, step) => {
    const { id, userId } = step.params;
    const group = userId === step.actor ? groupOf(state, id) : governed(state, step);
    return group?.members.includes(userId) && hasOtherAdmin(group, userId) && (() => leave(group, userId));
  },

  "POST /children": (state, { actor, body, creates }) =>
    allAmong(groupsWith(state, actor), body.groupIds) &&
    (() => {
      state.parents[creates!] = [actor];
      showChildIn(state, actor, creates!, body.groupIds);
    }),

  "PATCH /children/:id": (state, { actor, params, body }) =>
    isParent(state, actor, params.id) &&
    allAmong(groupsWith(state, actor), body.groupIds) &&
    (() => body.groupIds && showChildIn(state, actor, params.id, body.groupIds)),

  "DELETE /children/:id": (state, { actor, params }) =>
    isParent(state, actor, params.id) && (() => delete state.parents[params.id]),

  "PUT /children/:id/parents/:userId": (state, { actor, params: { id, userId } }) =>
    isParent(state, actor, id) &&
    state.users.includes(userId) &&
    isGiverTo(state, userId, id) &&
    (isParent(state, userId, id) || groupsWith(state, actor, userId).length > 0) &&
    (() => (state.parents[id] = including(state.parents[id], [userId]))),

  "DELETE /children/:id/parents/:userId": (state, { actor, params: { id, userId } }) =>
    isParent(state, userId, id) &&
    state.parents[id].length > 1 &&
    (actor === userId || actor === state.parents[id][0]) &&
    (() => (state.parents[id] = without(state.parents[id], userId))),

  "DELETE /me": (state, { actor }) => {
    return () => deleteAccount(state, actor);
  },

  "POST /events": (state, { actor, body, creates }) =>
    groupsWith(state, actor, body.personId ?? actor).includes(body.groupId) &&
    (() => {
      const birthdayOf = body.type === "birthday" ? body.personId : undefined;
      state.events.push({ id: creates!, group: body.groupId, creator: actor, birthdayOf });
    }),
  "PATCH /events/:id": (state, step) => editableEvent(state, step) && nothing,
  "DELETE /events/:id": (state, step) => {
    const event = editableEvent(state, step);
    return event && (() => (state.events = without(state.events, event)));
  },
};
