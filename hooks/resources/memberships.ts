import {
  CHANGES,
  type AudienceChange,
  type Group,
  type GroupOverview,
  type MembershipChanges,
  type OwnerList,
  type Person,
} from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMe } from "@/context/session";
import { callApi } from "@/lib/api/client";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useChildren } from "./children";
import { storeGroup, useGroups } from "./groups";

/** What a group sees of the viewer's list, and whom they give to there. */
export const sendMembershipChanges = (groupId: string, changes: MembershipChanges): Promise<Group> =>
  callApi("PATCH /groups/:id/membership", { params: { id: groupId }, body: changes });

export function useEditMembership(groupId: string): ApiMutation<MembershipChanges, Group> {
  return useApiMutation({
    request: (changes: MembershipChanges) => sendMembershipChanges(groupId, changes),
    onDone: storeGroup,
    changes: CHANGES.wish(useMe().id),
  });
}

export function useShownWishes(groupId: string, ownerId: string): UseQueryResult<OwnerList> {
  return useQuery({
    queryKey: ["lists", ownerId, "shown", groupId],
    queryFn: ({ signal }) =>
      callApi("GET /groups/:id/lists/:ownerId", { params: { id: groupId, ownerId }, signal }),
  });
}

export function useSetAudiences(ownerId: string): ApiMutation<AudienceChange> {
  return useApiMutation({
    request: (body: AudienceChange) => callApi("PUT /lists/:ownerId/audience", { params: { ownerId }, body }),
    changes: CHANGES.ownWish(ownerId),
  });
}

/** Those of the viewer's groups that show this list, which is their own or their child's. */
export function useGroupsShowing(owner: Person): GroupOverview[] {
  const groups = useGroups().data ?? [];
  const child = useChildren().data?.find(({ id }) => id === owner.id);
  return owner.type === "user" ? groups : groups.filter(({ id }) => child?.groupIds.includes(id));
}
