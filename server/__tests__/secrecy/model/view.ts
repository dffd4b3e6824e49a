import {
  allShares,
  countLeft,
  everyone,
  groupsWith,
  isForOne,
  isGiven,
  isPartGiven,
  knowsOf,
  manages,
  mayBeForgotten,
  mayEdit,
  picksFor,
  purchaseOf,
  quantityOf,
  recordsOf,
  seesList,
  seesNameOn,
  shareOf,
  showsIn,
  type Label,
  type ModelItem,
  type ModelShare,
  type State,
  isGiverTo,
  namesakeAnswer,
} from "./state";

function claimSeen(state: State, viewer: Label, item: ModelItem) {
  const { claim, owner } = item;
  if (!isGiverTo(state, viewer, owner)) return undefined;
  if (!claim) return null;
  const givers = claim.givers.toSorted((a, b) => a.part - b.part);
  const nameOn = (share) => (seesNameOn(state, viewer, item, share) ? share.by : null);
  const own = shareOf(item, viewer);
  const allGiven = givers.every((share) => isPartGiven(item, share));
  const open = isForOne(item) ? claim.open && !allGiven : countLeft(item) > 0;
  return {
    status: own?.status ?? (givers.some(({ status }) => status === "claimed") ? "claimed" : "purchased"),
    anonymous: (own ?? givers[0]).anonymous,
    mine: Boolean(own),
    claimer: nameOn(own ?? givers[0]),
    open,
    given: own ? isGiven(item, own) : allGiven && !open,
    isOld: mayBeForgotten(item),
    note: claim.note,
    givers: givers.map((share) => ({
      mine: share === own,
      count: givers.find(({ part }) => part === share.part) === share ? share.count : 0,
      giver: nameOn(share),
    })),
  };
}

function giftSeen(state: State, item: ModelItem, share: ModelShare) {
  const { id, owner, title, received = false } = item;
  const { givers, open, note } = item.claim!;
  const [inSight, given] = [share.keptTitle === undefined, isGiven(item, share)];
  const isJoint = givers.length > 1 || open || note !== null || !isForOne(item);
  return {
    id,
    owner,
    title: share.keptTitle ?? title,
    status: share.status,
    anonymous: share.anonymous,
    inSight,
    given,
    received,
    paid: share.paid ?? null,
    event: share.event ?? null,
    purchasedAs: purchaseOf(state, id, share.by)?.title ?? null,
    claim: isJoint && inSight && !given ? claimSeen(state, share.by, item) : null,
  };
}

function itemSeen(state: State, viewer: Label, item: ModelItem) {
  const { id, owner, title, author, audience, hasPhoto = false, received = false, edition } = item;
  const chosen = audience && groupsWith(state, viewer).filter((group) => audience.includes(group));
  return {
    id,
    title,
    hasPhoto,
    quantity: quantityOf(item),
    isAvailable: isGiverTo(state, viewer, owner) && countLeft(item) > 0,
    received,
    edition,
    isIdea: Boolean(author),
    canEdit: mayEdit(state, viewer, item),
    audience: !author && manages(state, viewer, owner) ? (chosen?.sort() ?? null) : undefined,
    picks: viewer === owner && item.picks?.length ? item.picks.toSorted() : undefined,
    inOtherGroups:
      (manages(state, viewer, owner) && audience && audience.length > chosen!.length) || undefined,
    claim: claimSeen(state, viewer, item),
  };
}

/** All that the rules let one person know. */
export const viewOf = (state: State, viewer: Label) => ({
  groups: state.groups
    .filter(({ members }) => members.includes(viewer))
    .map(({ id, description = null, members, admins, children, giveTo }) => ({
      id,
      description,
      shows: picksFor(state, viewer, id) ? "picked" : "all",
      giveTo: giveTo?.[viewer]?.toSorted() ?? null,
      wishes: state.items
        .filter((item) => !item.author && !item.received && groupsWith(state, item.owner).includes(id))
        .filter((wish) => showsIn(state, id, wish))
        .map((wish) => wish.id)
        .sort(),
      members,
      admins: admins.toSorted(),
      children: children.toSorted(),
    })),
  lists: everyone(state)
    .filter((owner) => seesList(state, viewer, owner))
    .map((owner) => ({
      owner,
      namesake: isGiverTo(state, viewer, owner) ? undefined : namesakeAnswer(state, viewer, owner),
      items: state.items
        .filter((item) => item.owner === owner && knowsOf(state, viewer, item))
        .map((item) => itemSeen(state, viewer, item)),
    })),
  claims: allShares(state)
    .filter(({ share }) => share.by === viewer)
    .map(({ item, share }) => giftSeen(state, item, share)),
  records: recordsOf(state, viewer).map(({ title, owner = null, given }) => ({ title, owner, given })),
});
