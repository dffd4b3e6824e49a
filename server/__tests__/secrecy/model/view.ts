import {
  everyone,
  groupsWith,
  isParent,
  knowsOf,
  manages,
  mayEdit,
  purchaseOf,
  recordsOf,
  seesList,
  type Label,
  type ModelItem,
  type State,
} from "./state";

function claimSeen(state: State, viewer: Label, { claim, owner }: ModelItem) {
  if (viewer === owner) return undefined;
  if (!claim) return null;
  const { by, anonymous, status } = claim;
  const mine = by === viewer;
  return {
    status,
    anonymous,
    mine,
    claimer: mine || !anonymous || isParent(state, viewer, owner) ? by : null,
  };
}

function itemSeen(state: State, viewer: Label, item: ModelItem) {
  const { id, owner, title, author, audience, hasPhoto = false, received = false, edition } = item;
  const chosen = audience && groupsWith(state, viewer).filter((group) => audience.includes(group));
  return {
    id,
    title,
    hasPhoto,
    received,
    edition,
    isIdea: Boolean(author),
    canEdit: mayEdit(state, viewer, item),
    audience: !author && manages(state, viewer, owner) ? (chosen?.sort() ?? null) : undefined,
    inOtherGroups:
      (manages(state, viewer, owner) && audience && audience.length > chosen!.length) || undefined,
    claim: claimSeen(state, viewer, item),
  };
}

/** All that the rules let one person know. */
export const viewOf = (state: State, viewer: Label) => ({
  groups: state.groups
    .filter(({ members }) => members.includes(viewer))
    .map(({ id, members, admins, children }) => ({
      id,
      members,
      admins: admins.toSorted(),
      children: children.toSorted(),
    })),
  lists: everyone(state)
    .filter((owner) => seesList(state, viewer, owner))
    .map((owner) => ({
      owner,
      items: state.items
        .filter((item) => item.owner === owner && knowsOf(state, viewer, item))
        .map((item) => itemSeen(state, viewer, item)),
    })),
  claims: state.items
    .filter(({ claim }) => claim?.by === viewer)
    .map(({ id, owner, title, author, received = false, claim }) => ({
      id,
      owner,
      title: claim!.keptTitle ?? title,
      status: claim!.status,
      anonymous: claim!.anonymous,
      inSight: claim!.keptTitle === undefined,
      given: received && (Boolean(author) || claim!.status === "purchased"),
      received,
      purchasedAs: purchaseOf(state, id)?.title ?? null,
    })),
  records: recordsOf(state, viewer).map(({ title, owner = null, given }) => ({ title, owner, given })),
});
