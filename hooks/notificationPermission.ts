import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { reportError } from "@/lib/crashReports";
import { changePreferences } from "@/lib/preferences";
import { pushService } from "@/lib/push/service";
import type { PushPermission } from "@/lib/push/types";
import { serverCache } from "@/lib/queryCache";

const PERMISSION_KEY = ["notificationPermission"];

/** Read again on each return to the front, which is how a change in the system's settings arrives. */
export function useNotificationPermission(): UseQueryResult<PushPermission> {
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => pushService.permission() });
}

export function askToNotify(): void {
  changePreferences({ askedToNotify: true });
  pushService
    .askPermission()
    .then((answer) => serverCache.setQueryData(PERMISSION_KEY, answer))
    .catch(reportError);
}
