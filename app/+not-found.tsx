import { router } from "expo-router";
import type { ReactNode } from "react";
import { HOME_ADDRESS } from "@/components/shell/homeAddress";
import { ActionButton } from "@/components/ui/ActionButton";
import { Blank } from "@/components/ui/Blank";
import { Page } from "@/components/ui/Page";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { useSessionState } from "@/context/session";
import { dropDestination } from "@/lib/arrival";

export default function UnknownAddressRoute(): ReactNode {
  const { status } = useSessionState();
  const goHome = (): void => {
    // Otherwise signing in would lead back here.
    dropDestination();
    router.dismissTo(HOME_ADDRESS[status]);
  };
  return (
    <Page title="Not found">
      <ScreenBody>
        <Blank
          icon="compass-outline"
          title="There's nothing here"
          message="The link may be incomplete or out of date."
        >
          <ActionButton title="Back to the start" onPress={goHome} />
        </Blank>
      </ScreenBody>
    </Page>
  );
}
