import type { Child, ChildInput, ChildrenReply } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/http";
import { MEMBERSHIP_CHANGES } from "./groups";
import { useWrite, type Write } from "./useWrite";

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

export function useAddChild(): Write<ChildInput, Child> {
  return useWrite({
    request: (child: ChildInput, key) => http.create<Child>("/children", child, key),
    changes: ["children", "groups", "people", "activity"],
  });
}

export function useEditChild(): Write<Partial<ChildInput> & { childId: string }, Child> {
  return useWrite({
    request: ({ childId, ...changes }) => http.patch<Child>(`/children/${childId}`, changes),
    changes: MEMBERSHIP_CHANGES,
  });
}

export function useDeleteChild(): Write<string> {
  return useWrite({
    request: (childId: string) => http.delete(`/children/${childId}`),
    changes: MEMBERSHIP_CHANGES,
  });
}

export function useAddParent(): Write<ParentRef> {
  return useWrite({
    request: ({ childId, userId }) => http.put(`/children/${childId}/parents/${userId}`),
    changes: ["children", "groups"],
  });
}

export function useRemoveParent(): Write<ParentRef> {
  return useWrite({
    request: ({ childId, userId }) => http.delete(`/children/${childId}/parents/${userId}`),
    changes: MEMBERSHIP_CHANGES,
  });
}
