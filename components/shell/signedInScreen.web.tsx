import { onlineManager } from "@tanstack/react-query";
import type { ComponentType, ReactNode } from "react";
import { LoadFailure } from "@/components/ui/LoadFailure";
import { Spinner } from "@/components/ui/Spinner";
import { localFailure } from "@/lib/api/failure";
import { activeAccount } from "@/lib/session/activeAccount";
import { useStoreValue } from "@/lib/utils/store";
import { BareScreen } from "./BareScreen";
import { downloadScreens, screensDownload, type SignedInScreens } from "./screensDownload";

function fetchScreens(): void {
  if (activeAccount.get()) downloadScreens();
}
activeAccount.watch(fetchScreens);
onlineManager.subscribe(fetchScreens);

/** A full load also finds the new files after the server was upgraded. */
const reload = (): void => window.location.reload();

export function signedInScreen<Props extends object>(
  pick: (all: SignedInScreens) => ComponentType<Props>,
  { invisible = false } = {},
): ComponentType<Props> {
  return function DownloadedScreen(props: Props): ReactNode {
    const screens = useStoreValue(screensDownload);
    if (screens === null || screens === "failed") {
      if (invisible) return null;
      if (!screens) return <Spinner />;
      return (
        <BareScreen>
          <LoadFailure error={localFailure("UNREACHABLE")} onRetry={reload} />
        </BareScreen>
      );
    }
    const Screen = pick(screens);
    return <Screen {...props} />;
  };
}
