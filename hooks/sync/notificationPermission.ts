import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { appQueryClient } from "@/lib/api/queryCache";
import { reportError } from "@/lib/device/crashReports";
import { pushService } from "@/lib/push/service";
import type { PushPermission } from "@/lib/push/types";
import { changePreferences } from "@/lib/session/preferences";

const PERMISSION_KEY = ["notificationPermission"];

/** Read again on each return to the front, which is how a change in the system's settings arrives. */
export function useNotificationPermission(): UseQueryResult<PushPermission> {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => pushService.permission() });
}

export function askToNotify(): void {
  changePreferences({ askedToNotify: true });
  pushService
    .askPermission()
    .then((answer) => appQueryClient.setQueryData(PERMISSION_KEY, answer))
    .catch(reportError);
}
