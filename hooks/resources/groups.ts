import {
  CHANGES,
  type Group,
  type GroupChanges,
  type GroupOverview,
  type Invitation,
  type JoinRequest,
  type Losses,
  type NewGroup,
  type Role,
} from "@shared/api";
import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { appQueryClient } from "@/lib/api/queryCache";
import { useApiMutation, usePendingInputs, type ApiMutation } from "../mutations/useApiMutation";
import { localToday } from "../ui/useToday";

const groupKey = (groupId: string | undefined): QueryKey => ["groups", "one", groupId];

export function storeGroup(group: Group): void {
  appQueryClient.setQueryData(groupKey(group.id), group);
}

export const groupsQuery: UseQueryOptions<GroupOverview[]> = {
  // Today is not in the key, or yesterday's copy would be no use offline.
  queryKey: ["groups", "overview"],
  queryFn: async ({ signal }) =>
    (await callApi("GET /groups", { query: { today: localToday() }, signal })).groups,
};

export function useGroups(): UseQueryResult<GroupOverview[]> {
  return useQuery(groupsQuery);
}

export const groupQuery = (groupId: string | undefined): UseQueryOptions<Group> => ({
  queryKey: groupKey(groupId),
  queryFn: groupId
    ? ({ signal }) => callApi("GET /groups/:id", { params: { id: groupId }, signal })
    : skipToken,
});

export function useGroup(groupId: string | undefined): UseQueryResult<Group> {
  return useQuery(groupQuery(groupId));
}

export function useCreateGroup(): ApiMutation<NewGroup, Group> {
  return useApiMutation({
    request: (group: NewGroup, key) => callApi("POST /groups", { body: group, idempotencyKey: key }),
    onDone: storeGroup,
    changes: CHANGES.membership,
  });
}

export function useJoinGroup(): ApiMutation<JoinRequest, Group> {
  return useApiMutation({
    request: (join: JoinRequest, key) => callApi("POST /groups/join", { body: join, idempotencyKey: key }),
    onDone: storeGroup,
    changes: CHANGES.membership,
  });
}

export function useEditGroup(): ApiMutation<GroupChanges & { groupId: string }, Group> {
  return useApiMutation({
    request: ({ groupId, ...body }) => callApi("PATCH /groups/:id", { params: { id: groupId }, body }),
    onDone: storeGroup,
    changes: CHANGES.group,
  });
}

interface LossesAsked {
  /** Who would go. Deleting the group costs the viewer the same as leaving it. */
  userId: string;
  toDelete?: boolean;
}

/** Asked afresh before each confirmation, and never cached. */
export function useForeseeLosses(groupId: string): ApiMutation<LossesAsked, Losses> {
  return useApiMutation({
    name: `losses in ${groupId}`,
    request: ({ userId }) =>
      callApi("GET /groups/:id/members/:userId/losses", { params: { id: groupId, userId } }),
  });
}

export function useDeleteGroup(groupId: string): ApiMutation<{ ifAlone: boolean }> {
  return useApiMutation({
    name: `delete ${groupId}`,
    request: ({ ifAlone }) =>
      callApi("DELETE /groups/:id", {
        params: { id: groupId },
        query: { ifAlone: ifAlone ? "true" : undefined },
      }),
    changes: CHANGES.membership,
  });
}

export function useRegenerateInvite(groupId: string): ApiMutation<void, Invitation> {
  return useApiMutation<void, Invitation>({
    name: `regenerate ${groupId}`,
    // No idempotency key: a repeat must give a code that works, and one more does no harm.
    request: () => callApi("POST /groups/:id/invite-code", { params: { id: groupId } }),
    onDone: (invitation) =>
      void appQueryClient.setQueryData<Group>(
        groupKey(groupId),
        (group) => group && { ...group, ...invitation },
      ),
    changes: CHANGES.inviteCode,
  });
}

export function useChangeRole(groupId: string): ApiMutation<{ userId: string; role: Role }> {
  return useApiMutation({
    name: `role in ${groupId}`,
    request: ({ userId, role }) =>
      callApi("PATCH /groups/:id/members/:userId", { params: { id: groupId, userId }, body: { role } }),
    changes: CHANGES.group,
  });
}

/** Removing oneself is leaving. */
export function useRemoveMember(groupId: string): ApiMutation<{ userId: string; purchases?: "release" }> {
  return useApiMutation({
    name: `remove from ${groupId}`,
    request: ({ userId, purchases }) =>
      callApi("DELETE /groups/:id/members/:userId", {
        params: { id: groupId, userId },
        query: { purchases },
      }),
    changes: CHANGES.membership,
  });
}

interface GroupProgress {
  isRegenerating: boolean;
  isDeleting: boolean;
  isChanging: (userId: string) => boolean;
}

/** What is under way in a group, whichever screen began it. */
export function useGroupProgress(groupId: string): GroupProgress {
  const roles = usePendingInputs<{ userId: string }>(`role in ${groupId}`);
  const removals = usePendingInputs<{ userId: string }>(`remove from ${groupId}`);
  const asked = usePendingInputs<LossesAsked>(`losses in ${groupId}`);
  const changes = [...roles, ...removals, ...asked.filter(({ toDelete }) => !toDelete)];
  return {
    isRegenerating: usePendingInputs(`regenerate ${groupId}`).length > 0,
    isDeleting: usePendingInputs(`delete ${groupId}`).length > 0 || asked.some(({ toDelete }) => toDelete),
    isChanging: (userId) => changes.some((change) => change.userId === userId),
  };
}
