import { useFetchAhead } from "@/hooks/useFetchAhead";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { useNotifications } from "@/hooks/useNotifications";

/** What the app does behind the screens while someone is signed in. Apart, so that it redraws none of them. */
export function Errands(): null {
  useLiveUpdates();
  useNotifications();
  useFetchAhead();
  return null;
}
