import type { ReactNode } from "react";
import { failedWith, failureText } from "@/lib/api/failure";
import { ActionButton } from "./ActionButton";
import { EmptyView } from "./EmptyView";

interface LoadFailureProps {
  error: unknown;
  onRetry: () => void;
  /** More buttons. */
  children?: ReactNode;
}

export function LoadFailure({ error, onRetry, children }: LoadFailureProps): ReactNode {
  const offline = failedWith(error, "UNREACHABLE");
  return (
    <EmptyView
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      ink="muted"
      title="This couldn't be loaded"
      message={offline ? "It will appear once the server can be reached." : failureText(error)}
    >
      <ActionButton title="Retry" look="outline" icon="refresh" onPress={onRetry} />
      {children}
    </EmptyView>
  );
}
