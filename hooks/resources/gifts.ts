/** What is a giver's own about their gifts: occasions, amounts, and the history of what they gave. */
import { CHANGES, type ClaimsReply, type GiftChanges } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import type { WishRef } from "./wishes";

/** Every year's, to everyone or to one person. It is fetched only while it is wanted. */
export function useGivenGifts(recipientId?: string, enabled = true): UseQueryResult<ClaimsReply> {
  return useQuery({
    queryKey: ["claims", "given", recipientId ?? "all"],
    queryFn: ({ signal }) => callApi("GET /claims", { query: { given: "true", recipientId }, signal }),
    enabled,
  });
}

/** A claim, or the record of a purchase whose claim is gone. */
export type GiftRef = WishRef | { recordId: string };

export function useChangeGift(): ApiMutation<{ gift: GiftRef; changes: GiftChanges }> {
  return useApiMutation({
    request: async ({ gift, changes: body }) => {
      if ("recordId" in gift) await callApi("PATCH /records/:id", { params: { id: gift.recordId }, body });
      else await callApi("PATCH /items/:id/claim", { params: { id: gift.itemId }, body });
    },
    changes: ({ gift }) => ("recordId" in gift ? CHANGES.myGift : CHANGES.ownClaim(gift.ownerId)),
  });
}

/** Takes the id of a wish whose claim is old. */
export function useAskClaimer(): ApiMutation<string> {
  return useApiMutation({
    request: (id: string, key) =>
      callApi("POST /items/:id/claim/ask", { params: { id }, idempotencyKey: key }),
  });
}
