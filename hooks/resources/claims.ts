import {
  CHANGES,
  isGiverList,
  type Claim,
  type ClaimChanges,
  type ClaimInput,
  type ClaimsReply,
  type MyClaim,
} from "@shared/api";
import { fullClaimOf, withoutViewer, withOwnCount } from "@shared/claim-parts";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { appQueryClient } from "@/lib/api/queryCache";
import { successHaptic } from "@/lib/device/haptics";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useUndoChain } from "../mutations/useUndoChain";
import { localToday } from "../ui/useToday";
import { editCachedList } from "./lists";
import type { WishRef } from "./wishes";

const CLAIMS_KEY = ["claims"];

const MY_GIFTS = queryOptions({
  queryKey: CLAIMS_KEY,
  queryFn: ({ signal }) => callApi("GET /claims", { query: { from: localToday() }, signal }),
});

/** Claims, and the records of purchases whose claim is gone, without the history of what is given. */
export const useMyGifts = (): UseQueryResult<ClaimsReply> => useQuery(MY_GIFTS);

export const useMyClaims = (): UseQueryResult<MyClaim[]> =>
  useQuery({ ...MY_GIFTS, select: ({ claims }) => claims });

function editClaimOnList({ ownerId, itemId }: WishRef, edit: (claim: Claim | null) => Claim | null): void {
  const editRow = <Row extends { id: string; claim: Claim | null }>(row: Row): Row =>
    row.id === itemId ? { ...row, claim: edit(row.claim) } : row;
  editCachedList(ownerId, (list) =>
    isGiverList(list) ? { ...list, items: list.items.map(editRow), ideas: list.ideas.map(editRow) } : list,
  );
}

export function editMyGifts(edit: (gifts: ClaimsReply) => ClaimsReply): void {
  void appQueryClient.cancelQueries({ queryKey: CLAIMS_KEY });
  appQueryClient.setQueriesData<ClaimsReply>({ queryKey: CLAIMS_KEY }, (gifts) => gifts && edit(gifts));
}

const editMyClaims = (edit: (rows: MyClaim[]) => MyClaim[]): void =>
  editMyGifts((gifts) => ({ ...gifts, claims: edit(gifts.claims) }));

const editMyClaim = ({ itemId }: WishRef, edit: (row: MyClaim) => MyClaim): void =>
  editMyClaims((rows) => rows.map((row) => (row.item.id === itemId ? edit(row) : row)));

function editClaimEverywhere(wish: WishRef, edit: (claim: Claim) => Claim): void {
  editClaimOnList(wish, (claim) => claim && edit(claim));
  editMyClaim(wish, (row) => ({ ...row, claim: edit(fullClaimOf(row)) }));
}

/** Shows a change on the list and in My claims at once, and returns what undoes it in both. */
function showClaimChange({
  status,
  anonymous,
  open,
  count,
  changeSeen,
  ...wish
}: WishRef & ClaimChanges): () => void {
  const changed = <Held extends Claim | MyClaim>(held: Held): Held => ({
    ...held,
    status: status ?? held.status,
    anonymous: anonymous ?? held.anonymous,
  });
  const editRow = (edit: (row: MyClaim) => MyClaim): void => editMyClaim(wish, edit);

  let claimBefore: Claim | null = null;
  let rowBefore: MyClaim | undefined;
  editClaimOnList(wish, (claim) => {
    claimBefore = claim;
    return claim && changed(claim);
  });
  editRow((row) => {
    rowBefore = row;
    return { ...changed(row), changed: row.changed && !changeSeen };
  });
  if (open !== undefined) editClaimEverywhere(wish, (claim) => ({ ...claim, open }));
  if (count) editClaimEverywhere(wish, (claim) => ({ ...claim, givers: withOwnCount(claim, count) }));
  return () => {
    editClaimOnList(wish, (claim) => claimBefore ?? claim);
    editRow((row) => rowBefore ?? row);
  };
}

/** Waits for the server, since someone else may be first. Then it says "Already claimed" and the list refreshes. */
export function useClaimWish(): ApiMutation<WishRef & ClaimInput & { asShare: boolean }, Claim> {
  return useApiMutation({
    // No idempotency key: repeating one's own claim already changes nothing.
    request: ({ itemId: id, asShare, anonymous, count, occasion, paid, open, note }) => {
      const share = { anonymous, count, occasion, paid, today: localToday() };
      return asShare
        ? callApi("PUT /items/:id/claim/share", { params: { id }, body: share })
        : callApi("POST /items/:id/claim", { params: { id }, body: { ...share, open, note } });
    },
    onDone: (claim, wish) => {
      editClaimOnList(wish, () => claim);
      successHaptic();
    },
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}

/** Any change to one's own share, or to what its givers have in common. */
export function useChangeClaim(): ApiMutation<WishRef & ClaimChanges, Claim> {
  const chain = useUndoChain();
  return useApiMutation({
    request: ({ itemId, ownerId: _, ...body }) =>
      callApi("PATCH /items/:id/claim", { params: { id: itemId }, body }),
    // A note is a form's, and shows once it is saved.
    onDone: ({ note }, change) => {
      if (change.note !== undefined) editClaimEverywhere(change, (claim) => ({ ...claim, note }));
    },
    optimistic: (change) => chain(change.itemId, showClaimChange(change)),
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}

export function useUnclaimWish(): ApiMutation<WishRef> {
  return useApiMutation({
    request: ({ itemId }) => callApi("DELETE /items/:id/claim", { params: { id: itemId } }),
    onDone: (_, wish) => {
      editClaimOnList(wish, (claim) => claim && withoutViewer(claim));
      editMyClaims((rows) => rows.filter((row) => row.item.id !== wish.itemId));
    },
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}

type GiverRef = WishRef & { userId: string };

export function useAddGiver(): ApiMutation<GiverRef, Claim> {
  return useApiMutation({
    request: ({ itemId, userId }) =>
      callApi("PUT /items/:id/claim/givers/:userId", { params: { id: itemId, userId } }),
    onDone: (claim, wish) => editClaimEverywhere(wish, () => claim),
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}

export function useRemoveGiver(): ApiMutation<GiverRef> {
  return useApiMutation({
    request: ({ itemId, userId }) =>
      callApi("DELETE /items/:id/claim/givers/:userId", { params: { id: itemId, userId } }),
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}
