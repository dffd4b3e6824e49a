import type { InvitationPreview } from "@shared/api";
import { readInviteCode } from "@shared/input/invite";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { groupNamedByPage } from "@/lib/device/readyPage";

/** Names the group of a code, once the code is complete. It needs no session. */
export function useInvitationPreview(typed: string): UseQueryResult<InvitationPreview> {
  const reading = readInviteCode(typed);
  const code = reading.ok ? reading.value : undefined;
  const groupName = groupNamedByPage(code);
  return useQuery({
    queryKey: ["invitations", code],
    queryFn: code
      ? ({ signal }) => callApi("GET /invitations/:code", { params: { code }, signal })
      : skipToken,
    placeholderData: groupName ? { groupName } : undefined,
    gcTime: 0,
  });
}
