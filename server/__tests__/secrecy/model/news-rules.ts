/** Birthdays, muting and notices. They follow from the other rules and never feed back into them. */
import type { Rule } from "./rule";
import { groupOf, groupsWith, hasSightOf, isParent, itemOf, seesList, wishesListed } from "./state";
import type { Label, State, Step } from "./state";

export interface ModelNews {
  birthdays: Record<Label, { date: string; shared: boolean }>;
  muted: { user: Label; group: Label }[];
  /** Those who switched Group activity off. */
  quiet: Label[];
  /** Every wish added since the cast, oldest first. */
  added: Label[];
  /** The one unread notice of a list's new wishes, by the places of its first and last in `added`. */
  wishNotices: { user: Label; owner: Label; first: number; last: number }[];
  told: { user: Label; kind: string; about?: Label }[];
}

const newsIn = (state: State): ModelNews =>
  state.news ?? { birthdays: {}, muted: [], quiet: [], added: [], wishNotices: [], told: [] };

const nothing = () => {};
const forMembers: Rule = (state, { actor, params }) =>
  groupsWith(state, actor).includes(params.id) && nothing;

/** What they do is in `settleNews`. */
export const NEWS_RULES: Record<string, Rule> = {
  "PUT /groups/:id/mute": forMembers,
  "DELETE /groups/:id/mute": forMembers,
  "PATCH /me": () => nothing,
};

function settleBirthdays({ birthdays }: ModelNews, before: State, state: State, step: Step) {
  const { route, params, body, actor, creates } = step;
  const person = { "PATCH /me": actor, "POST /children": creates, "PATCH /children/:id": params.id }[route];
  if (person) {
    const {
      birthday: date = birthdays[person]?.date,
      shareBirthday: shared = birthdays[person]?.shared ?? false,
    } = body;
    if (date) birthdays[person] = { date, shared };
    else delete birthdays[person];
  }
  const grownUp = Object.keys(before.parents).find((child) => !state.parents[child]);
  if (route === "POST /children/links/accept" && grownUp && birthdays[grownUp])
    birthdays[actor] ??= birthdays[grownUp];
}

function settleSwitches(news: ModelNews, state: State, { route, params, body, actor }: Step) {
  if (route.endsWith("/mute")) {
    news.muted = news.muted.filter(({ user, group }) => user !== actor || group !== params.id);
    if (route.startsWith("PUT")) news.muted.push({ user: actor, group: params.id });
  }
  news.muted = news.muted.filter(({ user, group }) => groupsWith(state, user).includes(group));
  if (route === "PATCH /me" && "notifyActivity" in body)
    news.quiet = [...news.quiet.filter((user) => user !== actor), ...(body.notifyActivity ? [] : [actor])];
}

function announceWish(news: ModelNews, state: State, { creates, actor }: Step) {
  const wish = itemOf(state, creates);
  if (!wish || wish.author) return;
  const last = news.added.push(wish.id) - 1;
  for (const user of state.users.filter((other) => other !== actor && !news.quiet.includes(other))) {
    const groups = state.groups.filter(
      ({ id }) => !news.muted.some((mute) => mute.user === user && mute.group === id),
    );
    if (!hasSightOf({ ...state, groups }, user, wish)) continue;
    const unread = news.wishNotices.find((notice) => notice.user === user && notice.owner === wish.owner);
    if (unread) unread.last = last;
    else news.wishNotices.push({ user, owner: wish.owner, first: last, last });
  }
}

function tellMembers({ told }: ModelNews, before: State, state: State, { route, params, body, actor }: Step) {
  for (const was of before.groups) {
    const now = groupOf(state, was.id);
    for (const user of was.members.filter((member) => member !== actor)) {
      const [wasAdmin, isAdmin] = [was, now].map((group) => group?.admins.includes(user));
      if (!now) told.push({ user, kind: "group_deleted" });
      else if (!now.members.includes(user)) told.push({ user, kind: "member_removed" });
      else if (wasAdmin !== isAdmin)
        told.push({ user, kind: isAdmin ? "member_promoted" : "member_demoted" });
      else if (route === "PATCH /groups/:id" && params.id === was.id && body.name)
        told.push({ user, kind: "group_renamed" });
    }
  }
  if (route === "PUT /children/:id/parents/:userId" && !isParent(before, params.userId, params.id))
    told.push({ user: params.userId, kind: "made_parent", about: params.id });
}

export function settleNews(before: State, state: State, step: Step) {
  const news = (state.news = newsIn(state));
  settleBirthdays(news, before, state, step);
  settleSwitches(news, state, step);
  announceWish(news, state, step);
  tellMembers(news, before, state, step);
}

export function expectedNews(state: State, viewer: Label) {
  const { birthdays, muted, added, wishNotices, told } = newsIn(state);
  return {
    birthdays: Object.entries(birthdays)
      .filter(([, { shared }]) => shared)
      .flatMap(([person, { date }]) =>
        groupsWith(state, viewer, person).map((group) => `${group} ${person} 1904${date.slice(4)}`),
      )
      .sort(),
    muted: muted.flatMap(({ user, group }) => (user === viewer ? group : [])).sort(),
    newWishes: wishNotices
      .filter(({ user }) => user === viewer)
      .flatMap(({ owner, first, last }) => {
        const { length } = wishesListed(state, viewer, owner).filter(({ id }) =>
          added.slice(first, last + 1).includes(id),
        );
        return length > 0 ? `${owner} ${length}` : [];
      })
      .sort(),
    told: told
      .filter(({ user, about }) => user === viewer && (!about || seesList(state, viewer, about)))
      .map(({ kind }) => kind)
      .sort(),
  };
}

/** The same from the server's events and all of its notices. */
export const servedNews = (events, notices, mutedGroupIds) => ({
  birthdays: events
    .flatMap(({ fromProfile, groupId, personId, date }) =>
      fromProfile ? `${groupId} ${personId} ${date}` : [],
    )
    .sort(),
  muted: mutedGroupIds.toSorted(),
  newWishes: notices
    .filter(({ kind }) => kind === "item_added")
    .map(({ listOwnerId, message }) => `${listOwnerId} ${/(\d+)( new)? wishes\.$/.exec(message)?.[1] ?? 1}`)
    .sort(),
  told: notices
    .map(({ kind }) => kind)
    .filter((kind) => /^(group_|made_parent|member_(?!joined))/.test(kind))
    .sort(),
});
