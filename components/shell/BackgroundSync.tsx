import { useEffect, useState, type ReactNode } from "react";
import { useKeptScreens } from "@/hooks/sync/useKeptScreens";
import { useLiveUpdates } from "@/hooks/sync/useLiveUpdates";
import { useNotifications } from "@/hooks/sync/useNotifications";
import { usePrefetch } from "@/hooks/sync/usePrefetch";

function BackgroundWork(): null {
  useKeptScreens();
  useLiveUpdates();
  useNotifications();
  usePrefetch();
  return null;
}

/** Background work while someone is signed in. It redraws no screen, and starts once the first has been painted. */
export function BackgroundSync(): ReactNode {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted && <BackgroundWork />;
}
