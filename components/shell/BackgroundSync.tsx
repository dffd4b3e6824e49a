import { useLiveUpdates } from "@/hooks/sync/useLiveUpdates";
import { useNotifications } from "@/hooks/sync/useNotifications";
import { usePrefetch } from "@/hooks/sync/usePrefetch";

/** Background work while someone is signed in. It is its own component, so that it redraws no screen. */
export function BackgroundSync(): null {
  useLiveUpdates();
  useNotifications();
  usePrefetch();
  return null;
}
