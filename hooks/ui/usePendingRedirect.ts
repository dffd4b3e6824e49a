import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { useMe } from "@/context/session";
import { dispatchSession, useSessionField } from "@/lib/session/store";
import { showToast } from "@/lib/ui/toast";

const offerPassword = (): void => router.push({ pathname: "/password", params: { offer: "1" } });

/** Once signed in and named, opens the link that was waiting, and offers a password after a sign-in by mail. */
export function usePendingRedirect(): void {
  const path = useSessionField("pendingRedirect");
  const offering = useSessionField("passwordOffer");
  const { hasPassword } = useMe();

  useEffect(() => {
    if (!path && !offering) return;
    dispatchSession({ type: "arrived" });
    if (!path) return offerPassword();
    router.navigate(path as Href);
    const message = hasPassword ? "Forgot your password?" : "You have no password yet.";
    if (offering) showToast(message, { label: "Set one", onPress: offerPassword });
  }, [path, offering, hasPassword]);
}
