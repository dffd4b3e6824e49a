import { router } from "expo-router";
import type { ReactNode } from "react";
import { HOME_ADDRESS } from "@/components/shell/homeAddress";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useSessionState } from "@/context/session";
import { dispatchSession } from "@/lib/session/store";

export default function UnknownAddressRoute(): ReactNode {
  const { status } = useSessionState();
  const goHome = (): void => {
    // Otherwise signing in would lead back here.
    dispatchSession({ type: "redirectRequested", path: null });
    router.dismissTo(HOME_ADDRESS[status]);
  };
  return (
    <ScreenFrame title="Not found">
      <ScreenBody>
        <EmptyView
          icon="compass-outline"
          title="There's nothing here"
          message="The link may be incomplete or out of date."
        >
          <ActionButton title="Back to the start" onPress={goHome} />
        </EmptyView>
      </ScreenBody>
    </ScreenFrame>
  );
}
