import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { PlatformRoot } from "@/components/shell/PlatformRoot";
import { RootNavigator } from "@/components/shell/RootNavigator";
import { TapGuard } from "@/components/ui/TapGuard";
import { AppearanceProvider } from "@/context/appearance";
import { SessionProvider } from "@/context/session";
import { watchConnectivity } from "@/lib/api/connectivity";
import { appQueryClient } from "@/lib/api/queryCache";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

void preventAutoHideAsync();

export default function GiftListApp(): ReactNode {
  useEffect(() => watchConnectivity(), []);
  return (
    <PlatformRoot>
      <QueryClientProvider client={appQueryClient}>
        <SessionProvider>
          <AppearanceProvider>
            <TapGuard>
              <RootNavigator />
            </TapGuard>
          </AppearanceProvider>
        </SessionProvider>
      </QueryClientProvider>
    </PlatformRoot>
  );
}
