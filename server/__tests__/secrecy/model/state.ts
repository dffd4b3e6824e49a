/**
 * A small model of who sees what, written from the product's rules. It shares no code with the server, so
 * where the two agree, both follow the rules. Everything in it is named by a label such as `@ann` or `@wish7`.
 */
import type { ModelNews } from "./news-rules";

export type Label = string;

export interface ModelShare {
  by: Label;
  anonymous: boolean;
  /** Givers of one part give the same thing together. */
  part: number;
  count: number;
  status: "claimed" | "purchased";
  /** The same for givers who added one another. */
  team?: string;
  /** Set while a purchase is hidden from this giver. */
  keptTitle?: string;
  markedGiven?: boolean;
  paid?: string;
  /** The event that this giver chose, for as long as they see it. */
  event?: Label;
}

export interface ModelClaim {
  /** In the order of joining. */
  givers: ModelShare[];
  open: boolean;
  note: string | null;
  /** Someone has asked whether it is still being bought. In these worlds every claim is old enough. */
  asked?: boolean;
}

export interface ModelItem {
  id: Label;
  owner: Label;
  title: string;
  /** Only an idea has one. */
  author?: Label;
  /** Null: all of the owner's groups that see all their wishes, and those in `picks`. */
  audience: Label[] | null;
  picks?: Label[];
  /** Unset: one. Null: any number. */
  quantity?: number | null;
  hasPhoto?: boolean;
  received?: boolean;
  /** The step that last changed its words or photo. */
  edition?: number;
  claim?: ModelClaim;
}

/** A gift that was purchased or given, as its giver keeps it. */
export interface ModelPurchase {
  by: Label;
  /** Unset once the claim is gone. */
  item?: Label;
  /** The same, but it stays. */
  boughtFrom?: Label;
  /** Unset once the recipient is deleted. */
  owner?: Label;
  title: string;
  given: boolean;
}

export interface ModelGroup {
  id: Label;
  founder: Label;
  description?: string;
  /** Longest-standing first. */
  members: Label[];
  admins: Label[];
  children: Label[];
  /** The members who show it only picked wishes. */
  picking?: Label[];
  /** By member. Unset or null: everyone. */
  giveTo?: Record<Label, Label[] | null>;
}

export interface State {
  users: Label[];
  /** Each child's parents, longest-standing first. */
  parents: Record<Label, Label[]>;
  groups: ModelGroup[];
  /** In the order of their lists. */
  items: ModelItem[];
  events: { id: Label; group: Label; creator: Label; birthdayOf?: Label; isForAll?: boolean }[];
  nudges: string[];
  /** Oldest first. */
  purchases: ModelPurchase[];
  /** One entry for each notice of a claim that went. */
  toldOfLoss: { user: Label; owner: Label; title: string }[];
  /** One word each. Left out, a person is called after their label. */
  names?: Record<Label, string>;
  /** By the labels of a user and a child, joined. */
  namesakes?: Record<string, "unanswered" | "yes" | "no">;
  links?: { label: Label; child: Label; parent: Label; kind: string }[];
  /** Unset until the first step. */
  news?: ModelNews;
}

/** One request, with labels wherever an id, a code or an address goes. */
export interface Step {
  number: number;
  actor: Label;
  /** A name from the route table. */
  route: string;
  params: Record<string, Label>;
  query?: string;
  body?: any;
  /** The label of what it creates. */
  creates?: Label;
}

export const itemOf = (state: State, id?: Label) => state.items.find((item) => item.id === id);
export const groupOf = (state: State, id?: Label) => state.groups.find((group) => group.id === id);
export const everyone = (state: State) => [...state.users, ...Object.keys(state.parents)];

export const sharesOn = (item?: ModelItem) => item?.claim?.givers ?? [];
export const shareOf = (item: ModelItem | undefined, user: Label) =>
  sharesOn(item).find(({ by }) => by === user);
export const allShares = (state: State) =>
  state.items.flatMap((item) => sharesOn(item).map((share) => ({ item, share })));

export const quantityOf = ({ quantity = 1 }: ModelItem) => quantity;
export const isForOne = (item: ModelItem) => quantityOf(item) === 1;

export function countLeft(item: ModelItem) {
  const parts = new Map(sharesOn(item).map(({ part, count }) => [part, count]));
  return [...parts.values()].reduce((left, count) => left - count, quantityOf(item) ?? Infinity);
}

export function seesNameOn(
  state: State,
  viewer: Label,
  item: ModelItem,
  { by, anonymous, team }: ModelShare,
) {
  const isTeammate = team !== undefined && team === shareOf(item, viewer)?.team;
  return by === viewer || !anonymous || isTeammate || isParent(state, viewer, item.owner);
}

export const groupsWith = (state: State, ...people: Label[]) =>
  state.groups
    .filter(({ members, children }) => people.every((who) => members.includes(who) || children.includes(who)))
    .map(({ id }) => id);

export const isParent = (state: State, user: Label, child: Label) =>
  state.parents[child]?.includes(user) ?? false;

export const nameOf = (state: State, who: Label) => state.names?.[who] ?? who.slice(1);

export const namesakeAnswer = (state: State, user: Label, child: Label) => state.namesakes?.[user + child];

/** False where the list is, or may be, the viewer's own. */
export const isGiverTo = (state: State, viewer: Label, owner: Label) =>
  viewer !== owner && (namesakeAnswer(state, viewer, owner) ?? "no") === "no";

export const manages = (state: State, user: Label, owner: Label) =>
  user === owner || isParent(state, user, owner);

export const seesList = (state: State, viewer: Label, owner: Label) =>
  manages(state, viewer, owner) || groupsWith(state, viewer, owner).length > 0;

export const picksFor = (state: State, user: Label, group: Label) =>
  groupOf(state, group)?.picking?.includes(user) ?? false;

/** For a wish and a group that its owner is in. */
export const showsIn = (state: State, group: Label, { owner, audience, picks = [] }: ModelItem) =>
  audience?.includes(group) ?? (picks.includes(group) || !picksFor(state, owner, group));

export function hasSightOf(state: State, viewer: Label, item: ModelItem) {
  const { owner, author } = item;
  if (author) return isGiverTo(state, viewer, owner) && seesList(state, viewer, owner);
  if (manages(state, viewer, owner)) return true;
  return groupsWith(state, viewer, owner).some((group) => showsIn(state, group, item));
}

/** A received item has left the list. It still exists for those who manage the list, and for its givers. */
export const knowsOf = (state: State, viewer: Label, item: ModelItem) =>
  hasSightOf(state, viewer, item) &&
  (!item.received || manages(state, viewer, item.owner) || Boolean(shareOf(item, viewer)));

export function mayEdit(state: State, user: Label, item: ModelItem) {
  if (!knowsOf(state, user, item)) return false;
  if (!item.author) return manages(state, user, item.owner);
  return (
    isParent(state, user, item.owner) || (item.claim ? Boolean(shareOf(item, user)) : user === item.author)
  );
}

export const isGiven = ({ received, author }: ModelItem, share: ModelShare) =>
  Boolean(share.markedGiven || (received && (author || share.status === "purchased")));

export const isPartGiven = (item: ModelItem, { part }: ModelShare) =>
  sharesOn(item).some((share) => share.part === part && isGiven(item, share));

export const mayBeForgotten = (item: ModelItem) =>
  sharesOn(item).some((share) => share.status === "claimed" && !isPartGiven(item, share));

/** A later date of the yearly events than any that a claim starts with, so that a choice can be told apart. */
export const CHOSEN_DATE = "2099-12-24";

export const seesEvent = (state: State, viewer: Label, event: Label) =>
  state.events.some(({ id, group }) => id === event && groupsWith(state, viewer).includes(group));

export const isPaidFor = (item: ModelItem, share: ModelShare) =>
  share.status === "purchased" || isGiven(item, share);

export const purchaseOf = (state: State, item: Label, user: Label) =>
  state.purchases.find((purchase) => purchase.item === item && purchase.by === user);

/** A user's purchases whose claim is gone. */
export const recordsOf = (state: State, user: Label) =>
  state.purchases.filter(({ by, item }) => by === user && !item);

export const wishesListed = (state: State, viewer: Label, owner: Label) =>
  state.items.filter(
    (item) => item.owner === owner && !item.author && !item.received && hasSightOf(state, viewer, item),
  );
