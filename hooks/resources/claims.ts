import {
  CHANGES,
  isGiverList,
  type Claim,
  type ClaimChanges,
  type ClaimsReply,
  type MyClaim,
} from "@shared/api";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { appQueryClient } from "@/lib/api/queryCache";
import { successHaptic } from "@/lib/device/haptics";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useUndoChain } from "../mutations/useUndoChain";
import { editCachedList } from "./lists";
import type { WishRef } from "./wishes";

const CLAIMS_KEY = ["claims"];

const MY_GIFTS = queryOptions({
  queryKey: CLAIMS_KEY,
  queryFn: ({ signal }) => callApi("GET /claims", { signal }),
});

/** Claims, and the records of purchases whose claim is gone. */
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
  appQueryClient.setQueryData(MY_GIFTS.queryKey, (gifts) => gifts && edit(gifts));
}

const editMyClaims = (edit: (rows: MyClaim[]) => MyClaim[]): void =>
  editMyGifts((gifts) => ({ ...gifts, claims: edit(gifts.claims) }));

/** Shows a change on the list and in My claims at once, and returns what undoes it in both. */
function showClaimChange({ status, anonymous, changeSeen, ...wish }: WishRef & ClaimChanges): () => void {
  const changed = <Held extends Claim | MyClaim>(held: Held): Held => ({
    ...held,
    status: status ?? held.status,
    anonymous: anonymous ?? held.anonymous,
  });
  const editRow = (edit: (row: MyClaim) => MyClaim): void =>
    editMyClaims((rows) => rows.map((row) => (row.item.id === wish.itemId ? edit(row) : row)));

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
  return () => {
    editClaimOnList(wish, (claim) => claimBefore ?? claim);
    editRow((row) => rowBefore ?? row);
  };
}

/** Waits for the server, since someone else may be first. Then it says "Already claimed" and the list refreshes. */
export function useClaimWish(): ApiMutation<WishRef & { anonymous: boolean }, Claim> {
  return useApiMutation({
    // No idempotency key: repeating one's own claim already changes nothing.
    request: ({ itemId, anonymous }) =>
      callApi("POST /items/:id/claim", { params: { id: itemId }, body: { anonymous } }),
    onDone: (claim, wish) => {
      editClaimOnList(wish, () => claim);
      successHaptic();
    },
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}

/** Purchased, revert, the anonymous switch and "I have seen the change". */
export function useChangeClaim(): ApiMutation<WishRef & ClaimChanges, Claim> {
  const chain = useUndoChain();
  return useApiMutation({
    request: ({ itemId, status, anonymous, changeSeen }) =>
      callApi("PATCH /items/:id/claim", { params: { id: itemId }, body: { status, anonymous, changeSeen } }),
    optimistic: (change) => chain(change.itemId, showClaimChange(change)),
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}

export function useUnclaimWish(): ApiMutation<WishRef> {
  return useApiMutation({
    request: ({ itemId }) => callApi("DELETE /items/:id/claim", { params: { id: itemId } }),
    onDone: (_, wish) => {
      editClaimOnList(wish, () => null);
      editMyClaims((rows) => rows.filter((row) => row.item.id !== wish.itemId));
    },
    changes: ({ ownerId }) => CHANGES.ownClaim(ownerId),
  });
}
