import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { destination, dropDestination, passwordOffer } from "@/lib/session/pendingRedirect";
import { showToast } from "@/lib/ui/toast";
import { useStoreValue } from "@/lib/utils/store";

const offerPassword = (): void => router.push({ pathname: "/password", params: { offer: "1" } });

/** Once signed in and named, opens the link that was waiting, and offers a password to whoever has none. */
export function usePendingRedirect(): void {
  const path = useStoreValue(destination);
  const offering = useStoreValue(passwordOffer);

  useEffect(() => {
    if (!path && !offering) return;
    dropDestination();
    passwordOffer.set(false);
    if (!path) return offerPassword();
    router.navigate(path as Href);
    if (offering) showToast("You have no password yet.", { label: "Set one", onPress: offerPassword });
  }, [path, offering]);
}
