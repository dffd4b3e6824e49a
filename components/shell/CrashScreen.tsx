import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { AppearanceProvider } from "@/context/appearance";
import { reportError } from "@/lib/device/crashReports";
import { restartApp } from "@/lib/device/restartApp";
import { BareScreen } from "./BareScreen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(hideSplash, []);
  useEffect(() => reportError(error), [error]);
  return (
    <AppearanceProvider>
      <BareScreen>
        <EmptyView
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Everything you saved is safe."
        >
          <ActionButton title="Try again" onPress={() => void retry()} />
          <ActionButton title="Back to the start" look="quiet" onPress={restartApp} />
        </EmptyView>
      </BareScreen>
    </AppearanceProvider>
  );
}
