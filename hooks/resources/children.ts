import { CHANGES, type Child, type ChildInput } from "@shared/api";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { storeRow } from "../mutations/storeRow";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";

interface ParentRef {
  childId: string;
  userId: string;
}

export const childrenQuery: UseQueryOptions<Child[]> = {
  queryKey: ["children"],
  queryFn: async ({ signal }) => (await callApi("GET /children", { signal })).children,
};

export function useChildren(): UseQueryResult<Child[]> {
  return useQuery(childrenQuery);
}

export function useAddChild(): ApiMutation<ChildInput, Child> {
  return useApiMutation({
    request: (child: ChildInput, key) => callApi("POST /children", { body: child, idempotencyKey: key }),
    changes: CHANGES.membership,
  });
}

export function useEditChild(): ApiMutation<Partial<ChildInput> & { childId: string }, Child> {
  return useApiMutation({
    request: ({ childId, ...changes }) =>
      callApi("PATCH /children/:id", { params: { id: childId }, body: changes }),
    onDone: (child) => storeRow(["children"], child),
    changes: CHANGES.membership,
  });
}

/** Shows some of the viewer's children in a group, and takes others out of it. */
export function useShowChildren(): ApiMutation<{ groupId: string; shownIds: string[]; hiddenIds: string[] }> {
  return useApiMutation({
    request: async ({ groupId, shownIds, hiddenIds }) => {
      for (const { id, groupIds } of (await callApi("GET /children")).children) {
        const isShown = groupIds.includes(groupId);
        if (!(isShown ? hiddenIds : shownIds).includes(id)) continue;
        const body = {
          groupIds: isShown ? groupIds.filter((other) => other !== groupId) : [...groupIds, groupId],
        };
        await callApi("PATCH /children/:id", { params: { id }, body });
      }
    },
    changes: CHANGES.membership,
  });
}

export function useDeleteChild(): ApiMutation<string> {
  return useApiMutation({
    request: (childId: string) => callApi("DELETE /children/:id", { params: { id: childId } }),
    changes: CHANGES.membership,
  });
}

export function useAddParent(): ApiMutation<ParentRef> {
  return useApiMutation({
    request: ({ childId, userId }) =>
      callApi("PUT /children/:id/parents/:userId", { params: { id: childId, userId } }),
    changes: CHANGES.membership,
  });
}

export function useRemoveParent(): ApiMutation<ParentRef> {
  return useApiMutation({
    request: ({ childId, userId }) =>
      callApi("DELETE /children/:id/parents/:userId", { params: { id: childId, userId } }),
    changes: CHANGES.membership,
  });
}
