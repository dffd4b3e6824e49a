import { CHANGES } from "@shared/api";
import { type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { LoadFailure } from "@/components/ui/LoadFailure";
import { Spinner } from "@/components/ui/Spinner";
import { refetchChanged } from "@/lib/api/queryCache";
import { signOutHere } from "@/lib/session/lifecycle";
import { BareScreen } from "./BareScreen";

/** Shown while there is a session and nothing is known yet about its owner. */
export function StartUpScreen({ error }: { error: Error | null }): ReactNode {
  return (
    <BareScreen>
      {error ? (
        <LoadFailure error={error} onRetry={() => refetchChanged(CHANGES.me)}>
          <ActionButton title="Sign out" look="quiet" onPress={() => void signOutHere()} />
        </LoadFailure>
      ) : (
        <Spinner />
      )}
    </BareScreen>
  );
}
