import {
  CHANGES,
  type AcceptedChildLink,
  type ChildLink,
  type ChildLinkKind,
  type ChildLinkOffer,
} from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

export function useCreateChildLink(): ApiMutation<{ childId: string; kind: ChildLinkKind }, ChildLink> {
  return useApiMutation({
    request: ({ childId, kind }, key) =>
      callApi("POST /children/:id/links", { params: { id: childId }, body: { kind }, idempotencyKey: key }),
    changes: CHANGES.children,
  });
}

export function useCancelChildLinks(): ApiMutation<string> {
  return useApiMutation({
    request: (childId: string) => callApi("DELETE /children/:id/links", { params: { id: childId } }),
    changes: CHANGES.children,
  });
}

/** Read once: after a lost reply the link is spent, and its button must stay for the retry. */
export function useChildLinkOffer(token: string): UseQueryResult<ChildLinkOffer> {
  return useQuery({
    queryKey: ["child-link", token],
    queryFn: ({ signal }) => callApi("POST /children/links/preview", { body: { token }, signal }),
    staleTime: "static",
    gcTime: 0,
  });
}

export function useAcceptChildLink(): ApiMutation<string, AcceptedChildLink> {
  return useApiMutation({
    request: (token: string, key) =>
      callApi("POST /children/links/accept", { body: { token }, idempotencyKey: key }),
    changes: CHANGES.membership,
  });
}

export function useAnswerNamesake(): ApiMutation<{ childId: string; userId: string; answer: "yes" | "no" }> {
  return useApiMutation({
    request: ({ childId, userId, answer }) =>
      callApi("PUT /children/:id/namesakes/:userId", { params: { id: childId, userId }, body: { answer } }),
    changes: CHANGES.membership,
  });
}
