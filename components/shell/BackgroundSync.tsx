import { useLiveUpdates } from "@/hooks/sync/useLiveUpdates";
import { useNotifications } from "@/hooks/sync/useNotifications";
import { usePrefetch } from "@/hooks/sync/usePrefetch";

/** What the app does behind the screens while someone is signed in. Apart, so that it redraws none of them. */
export function BackgroundSync(): null {
  useLiveUpdates();
  useNotifications();
  usePrefetch();
  return null;
}
