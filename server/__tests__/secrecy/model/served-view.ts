/** A person's view in one form from two sources: as the server's replies give it, and as the model expects it. */
import assert from "node:assert/strict";
import type { World } from "../worlds/world";
import { countToCover, EVENT_DAY } from "./coverage";
import { expectedNews, servedNews } from "./news-rules";
import { CHOSEN_DATE, itemOf, type Label, type State } from "./state";
import { viewOf } from "./view";

const keyedBy = <Row>(rows: Row[], entry: (row: Row) => [string, unknown]) =>
  Object.fromEntries(rows.map(entry));

export function expectedView(state: State, viewer: Label) {
  const { groups, lists, claims, records } = viewOf(state, viewer);
  const open = (items, ideas: boolean) => items.filter((item) => !item.received && item.isIdea === ideas);
  const row = (
    { id, title, quantity, hasPhoto, claim, audience, picks, inOtherGroups, isIdea, canEdit },
    position: number,
  ) => {
    return {
      id,
      title,
      quantity,
      position,
      hasPhoto,
      claim,
      audience,
      picks,
      inOtherGroups,
      canEdit: isIdea ? canEdit : undefined,
    };
  };
  return {
    groups: keyedBy(groups, ({ id, wishes, ...roster }) => {
      const ownWishes = wishes.filter((wish) => itemOf(state, wish)!.owner === viewer);
      const recipientCount = countToCover(state, viewer, id, roster.giveTo);
      return [id, { ...roster, ownWishes, recipientCount }];
    }),
    people: keyedBy(
      lists.filter(({ owner }) => owner !== viewer),
      ({ owner, namesake, items }) => [
        owner,
        {
          itemCount: open(items, false).length,
          availableCount: namesake
            ? undefined
            : open(items, false).filter(({ isAvailable }) => isAvailable).length,
          myClaimCount: namesake
            ? undefined
            : claims.filter((claim) => claim.owner === owner && !claim.received && !claim.given).length,
        },
      ],
    ),
    lists: keyedBy(lists, ({ owner, namesake, items }) => {
      // A namesake's list has the owner's shape, and is empty until they answer.
      const shown = namesake
        ? items.flatMap((item) => (namesake === "yes" ? { ...item, audience: null } : []))
        : items;
      return [owner, { namesake, wishes: open(shown, false).map(row), ideas: open(shown, true).map(row) }];
    }),
    claims: keyedBy(claims, ({ id, ...claim }) => [id, claim]),
    records,
    lossNotices: state.toldOfLoss.flatMap(({ user, title }) => (user === viewer ? title : [])).sort(),
    news: expectedNews(state, viewer),
  };
}

function byLabels(served) {
  if (!served) return served;
  const { given = false, oldSince, ...claim } = served;
  return {
    ...claim,
    given,
    isOld: oldSince !== undefined,
    claimer: claim.claimer?.id ?? null,
    givers: claim.givers.map((giver) => ({ ...giver, giver: giver.giver?.id ?? null })),
  };
}

export async function servedView(world: World, viewer: Label) {
  const read = async (route: string, params = {}, query?: string) => {
    const { text } = await world.perform({ number: 0, actor: viewer, route, params, query });
    return { ...JSON.parse(world.names.blank(text)), nextCursor: JSON.parse(text).nextCursor };
  };
  const row = ({
    id,
    title,
    quantity,
    position,
    photoUrl,
    claim,
    groupIds,
    alsoGroupIds,
    inOtherGroups,
    canEdit,
  }) => ({
    ...{ id, title, quantity, position, hasPhoto: photoUrl !== null, inOtherGroups, canEdit },
    claim: byLabels(claim),
    audience: groupIds && groupIds.sort(),
    picks: alsoGroupIds?.sort(),
  });

  async function readList(ownerId: Label) {
    const { namesake, items, ideas = [] } = await read("GET /lists/:ownerId", { ownerId });
    return [ownerId, { namesake, wishes: items.map(row), ideas: ideas.map(row) }];
  }

  async function readRoster({ id, coverage }) {
    const [{ members, description, shows, giveToIds }, { items }] = await Promise.all([
      read("GET /groups/:id", { id }),
      read("GET /groups/:id/lists/:ownerId", { id, ownerId: viewer }),
    ]);
    const choices = { shows, giveTo: giveToIds && giveToIds.sort(), recipientCount: coverage.total };
    const ids = (people) => [...new Set(people.map((person) => person.id))];
    const admins = ids(members.filter(({ role }) => role === "admin")).sort();
    return [
      id,
      {
        ...choices,
        description,
        ownWishes: ids(items).sort(),
        members: ids(members),
        admins,
        children: ids(members.flatMap((member) => member.children)).sort(),
      },
    ];
  }

  async function readNotices(cursor?: string) {
    const page = await read("GET /notices", {}, cursor && `cursor=${cursor}`);
    const older = page.nextCursor ? (await readNotices(page.nextCursor)).notices : [];
    return { ...page, notices: [...page.notices, ...older] };
  }

  const [{ groups }, { people }, { claims, records }, { events }, { notices, mutedGroupIds }] =
    await Promise.all([
      ...["GET /groups", "GET /people", "GET /claims", "GET /events"].map((route) =>
        read(route, {}, `today=${EVENT_DAY}`),
      ),
      readNotices(),
    ]);
  const lossNotices = notices
    .filter(({ kind }) => ["claim_released", "claimed_item_removed", "claim_removed_you"].includes(kind))
    .map(({ itemTitle }) => itemTitle)
    .sort();
  return {
    groups: Object.fromEntries(await Promise.all(groups.map(readRoster))),
    people: keyedBy<any>(people, ({ id, itemCount, availableCount, myClaimCount }) => [
      id,
      { itemCount, availableCount, myClaimCount },
    ]),
    lists: Object.fromEntries(await Promise.all([viewer, ...people.map(({ id }) => id)].map(readList))),
    claims: keyedBy<any>(
      claims,
      ({
        item,
        recipient,
        status,
        anonymous,
        inSight,
        given,
        received,
        paid,
        occasion,
        purchasedAs,
        claim,
      }) => [
        item.id,
        {
          owner: recipient.id,
          title: item.title,
          status,
          anonymous,
          inSight,
          given,
          received,
          paid,
          event: occasion?.date === CHOSEN_DATE ? occasion.eventId : null,
          purchasedAs,
          claim: byLabels(claim),
        },
      ],
    ),
    records: records.map(({ title, recipientId, recipientName, given }) => {
      assert.equal(recipientName === null, recipientId === null);
      return { title, owner: recipientId, given };
    }),
    lossNotices,
    news: servedNews(events, notices, mutedGroupIds),
  };
}
