import type { Child, ChildInput, ChildrenReply } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/api/http";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { MEMBERSHIP_CHANGES } from "./groups";

interface ParentRef {
  childId: string;
  userId: string;
}

export function useChildren(): UseQueryResult<Child[]> {
  return useQuery({
    queryKey: ["children"],
    queryFn: async ({ signal }) => (await http.get<ChildrenReply>("/children", { signal })).children,
  });
}

export function useAddChild(): ApiMutation<ChildInput, Child> {
  return useApiMutation({
    request: (child: ChildInput, key) => http.create<Child>("/children", child, key),
    changes: ["children", "groups", "people", "activity"],
  });
}

export function useEditChild(): ApiMutation<Partial<ChildInput> & { childId: string }, Child> {
  return useApiMutation({
    request: ({ childId, ...changes }) => http.patch<Child>(`/children/${childId}`, changes),
    changes: MEMBERSHIP_CHANGES,
  });
}

export function useDeleteChild(): ApiMutation<string> {
  return useApiMutation({
    request: (childId: string) => http.delete(`/children/${childId}`),
    changes: MEMBERSHIP_CHANGES,
  });
}

export function useAddParent(): ApiMutation<ParentRef> {
  return useApiMutation({
    request: ({ childId, userId }) => http.put(`/children/${childId}/parents/${userId}`),
    changes: ["children", "groups"],
  });
}

export function useRemoveParent(): ApiMutation<ParentRef> {
  return useApiMutation({
    request: ({ childId, userId }) => http.delete(`/children/${childId}/parents/${userId}`),
    changes: MEMBERSHIP_CHANGES,
  });
}
