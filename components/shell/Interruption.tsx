import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ui/ActionButton";
import { Blank } from "@/components/ui/Blank";
import { column } from "@/components/ui/column";
import { LoadFailure } from "@/components/ui/LoadFailure";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { Spinner } from "@/components/ui/Spinner";
import { AppearanceProvider, usePalette } from "@/context/appearance";
import { signOutHere } from "@/hooks/account";
import { reportError } from "@/lib/crashReports";
import { refetchChanged } from "@/lib/queryCache";
import { restartApp } from "@/lib/restartApp";

/** A ground for what is shown in place of the navigator, where `Page` cannot be used. */
function BareGround({ children }: { children: ReactNode }): ReactNode {
  const [backgroundColor] = usePalette().page;
  return (
    <SafeAreaView role="main" style={[column.fill, { backgroundColor }]}>
      <ScreenBody>{children}</ScreenBody>
    </SafeAreaView>
  );
}

/** Shown while there is a session and nothing is known yet about its owner. */
export function StartingUp({ error }: { error: Error | null }): ReactNode {
  return (
    <BareGround>
      {error ? (
        <LoadFailure error={error} onRetry={() => refetchChanged(["me"])}>
          <ActionButton title="Sign out" look="quiet" onPress={() => void signOutHere()} />
        </LoadFailure>
      ) : (
        <Spinner />
      )}
    </BareGround>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(hideSplash, []);
  useEffect(() => reportError(error), [error]);
  return (
    <AppearanceProvider>
      <BareGround>
        <Blank
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Everything you saved is safe."
        >
          <ActionButton title="Try again" onPress={() => void retry()} />
          <ActionButton title="Back to the start" look="quiet" onPress={restartApp} />
        </Blank>
      </BareGround>
    </AppearanceProvider>
  );
}
