/** Child links, the move of a child's list to an account, and the question to someone of the child's first name. */
import { including, without, type Rule } from "./rule";
import {
  isGiverTo,
  isParent,
  nameOf,
  namesakeAnswer,
  seesList,
  shareOf,
  type Label,
  type State,
  type Step,
  groupsWith,
} from "./state";

/** The label of the newest link of a kind. */
export const linkLabel = (child: Label, kind: string) =>
  `${child}.${kind === "co-parent" ? "co" : "own"}.link`;

const setAnswer = (state: State, user: Label, child: Label, answer) =>
  (state.namesakes = { ...state.namesakes, [user + child]: answer });

function growUp(state: State, child: Label, user: Label) {
  const moved = state.items.filter(({ owner }) => owner === child);
  for (const item of moved) {
    item.owner = user;
    // `settleChoices` keeps those that see only picked wishes.
    if (!item.author && !item.audience) item.picks = groupsWith(state, child);
    if (item.claim) item.claim.givers = without(item.claim.givers, shareOf(item, user)!);
  }
  state.items = [...state.items.filter((item) => !moved.includes(item)), ...moved];
  for (const group of state.groups.filter(({ children }) => children.includes(child))) {
    group.members = including(group.members, [user]);
    for (const chosen of Object.values(group.giveTo ?? {})) if (chosen?.includes(child)) chosen.push(user);
  }
  for (const event of state.events) if (event.birthdayOf === child) event.birthdayOf = user;
  for (const purchase of state.purchases) if (purchase.owner === child) purchase.owner = user;
  state.toldOfLoss = state.toldOfLoss.filter((told) => told.user !== user || told.owner !== child);
  for (const told of state.toldOfLoss) if (told.owner === child) told.owner = user;
  delete state.parents[child];
}

const usableLink = (state: State, { actor, body }: Step) =>
  state.links?.find(({ label, child }) => label === body.token && !isParent(state, actor, child));

export const CHILD_RULES: Record<string, Rule> = {
  "POST /children/:id/links": (state, { actor: parent, params: { id: child }, body: { kind } }) =>
    isParent(state, parent, child) &&
    (() => {
      const label = linkLabel(child, kind);
      const others = (state.links ?? []).filter((link) => link.label !== label);
      state.links = [...others, { label, child, parent, kind }];
    }),

  "DELETE /children/:id/links": (state, { actor, params }) =>
    isParent(state, actor, params.id) &&
    (() => (state.links = state.links?.filter(({ child }) => child !== params.id))),

  "POST /children/links/preview": (state, step) => usableLink(state, step) && (() => {}),

  "POST /children/links/accept": (state, step) => {
    const link = usableLink(state, step);
    if (!link || (link.kind === "co-parent" && !isGiverTo(state, step.actor, link.child))) return;
    return () => {
      state.links = without(state.links!, link);
      if (link.kind === "co-parent") state.parents[link.child].push(step.actor);
      else growUp(state, link.child, step.actor);
    };
  },

  "PUT /children/:id/namesakes/:userId": (state, { actor, params: { id, userId }, body: { answer } }) => {
    const earlier = namesakeAnswer(state, userId, id);
    const mayAnswer =
      (actor === userId && (earlier === "unanswered" || earlier === answer)) ||
      (isParent(state, actor, id) && answer === "no");
    const isAsked = earlier && state.users.includes(userId) && id in state.parents;
    return isAsked && seesList(state, actor, id) && mayAnswer && (() => setAnswer(state, userId, id, answer));
  },
};

function noteName(state: State, { route, actor, params, body, creates }: Step) {
  const who = { "PATCH /me": actor, "POST /children": creates, "PATCH /children/:id": params.id }[route];
  const name = body?.displayName ?? body?.name;
  if (who && name) state.names = { ...state.names, [who]: name };
}

/** Whoever comes to share a group with a child of their name is asked, unless a parent or a giver already. */
function askNamesakes(before: State, state: State) {
  for (const { id, members, children } of state.groups) {
    const earlier = before.groups.find((group) => group.id === id);
    for (const [user, child] of members.flatMap((user) => children.map((child) => [user, child]))) {
      if (nameOf(state, user) !== nameOf(state, child) || namesakeAnswer(state, user, child)) continue;
      const isNew = !earlier?.members.includes(user) || !earlier.children.includes(child);
      const gives = state.items.some(
        (item) => item.owner === child && (item.author === user || shareOf(item, user)),
      );
      if (isNew && !gives && !isParent(state, user, child)) setAnswer(state, user, child, "unanswered");
    }
  }
}

export function settleChildren(before: State, state: State, step: Step) {
  noteName(state, step);
  askNamesakes(before, state);
  state.links &&= state.links.filter(({ parent, child }) => isParent(state, parent, child));
}
