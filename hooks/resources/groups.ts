import type {
  ChangeKey,
  Group,
  GroupOverview,
  GroupsReply,
  Invitation,
  JoinRequest,
  NewGroup,
  Role,
} from "@shared/api";
import {
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { http } from "@/lib/api/http";
import { appQueryClient } from "@/lib/api/queryCache";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { localToday } from "../ui/useToday";

const groupKey = (groupId: string | undefined): QueryKey => ["groups", "one", groupId];

/** Who is in which group decides nearly everything that a person sees. */
export const MEMBERSHIP_CHANGES: ChangeKey[] = [
  "groups",
  "people",
  "children",
  "lists",
  "claims",
  "events",
  "activity",
  "notices",
];

function storeGroup(group: Group): void {
  appQueryClient.setQueryData(groupKey(group.id), group);
}

export function useGroups(): UseQueryResult<GroupOverview[]> {
  return useQuery({
    // Today is not in the key, or yesterday's copy would be no use offline.
    queryKey: ["groups", "overview"],
    queryFn: async ({ signal }) =>
      (await http.get<GroupsReply>("/groups", { params: { today: localToday() }, signal })).groups,
  });
}

export const groupQuery = (groupId: string | undefined): UseQueryOptions<Group> => ({
  queryKey: groupKey(groupId),
  queryFn: groupId ? ({ signal }) => http.get<Group>(`/groups/${groupId}`, { signal }) : skipToken,
});

export function useGroup(groupId: string | undefined): UseQueryResult<Group> {
  return useQuery(groupQuery(groupId));
}

export function useCreateGroup(): ApiMutation<NewGroup, Group> {
  return useApiMutation({
    request: (group: NewGroup, key) => http.create<Group>("/groups", group, key),
    onDone: storeGroup,
    changes: ["groups", "people", "children"],
  });
}

export function useJoinGroup(): ApiMutation<JoinRequest, Group> {
  return useApiMutation({
    request: (join: JoinRequest, key) => http.create<Group>("/groups/join", join, key),
    onDone: storeGroup,
    changes: MEMBERSHIP_CHANGES,
  });
}

export function useRenameGroup(groupId: string): ApiMutation<string, Group> {
  return useApiMutation({
    request: (name: string) => http.patch<Group>(`/groups/${groupId}`, { name }),
    onDone: storeGroup,
    changes: ["groups", "events"],
  });
}

export function useDeleteGroup(groupId: string): ApiMutation<void> {
  return useApiMutation({ request: () => http.delete(`/groups/${groupId}`), changes: MEMBERSHIP_CHANGES });
}

export function useRegenerateInvite(groupId: string): ApiMutation<void, Invitation> {
  return useApiMutation<void, Invitation>({
    request: (_, key) => http.create(`/groups/${groupId}/invite-code`, {}, key),
    changes: ["groups"],
  });
}

export function useChangeRole(groupId: string): ApiMutation<{ userId: string; role: Role }> {
  return useApiMutation({
    request: ({ userId, role }) => http.patch(`/groups/${groupId}/members/${userId}`, { role }),
    changes: ["groups", "events"],
  });
}

/** Takes a user's id. Removing oneself is leaving. */
export function useRemoveMember(groupId: string): ApiMutation<string> {
  return useApiMutation({
    request: (userId: string) => http.delete(`/groups/${groupId}/members/${userId}`),
    changes: MEMBERSHIP_CHANGES,
  });
}
