import { useFetchAhead } from "@/hooks/useFetchAhead";
import { useNotifications } from "@/hooks/useNotifications";

/** What the app does behind the screens while someone is signed in. Apart, so that it redraws none of them. */
export function Errands(): null {
  useNotifications();
  useFetchAhead();
  return null;
}
