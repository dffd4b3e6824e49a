import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { failedWith, failureText } from "@/lib/failure";
import { ActionButton } from "./ActionButton";
import { Blank } from "./Blank";
import { Callout } from "./Callout";
import { LoadFailure } from "./LoadFailure";
import { Spinner } from "./Spinner";

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  /** Shown when the server says that it does not exist, or is not the viewer's to see. */
  gone?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A spinner, an error with Retry, or the data. Data that could not be refreshed stays readable. */
export function Loaded<Data>({ query, gone, children }: LoadedProps<Data>): ReactNode {
  const { data, error, isFetching } = query;
  const retry = (): void => void query.refetch();

  if (data === undefined) {
    if (!error || isFetching) return <Spinner />;
    if (!failedWith(error, "NOT_FOUND", "FORBIDDEN")) return <LoadFailure error={error} onRetry={retry} />;
    return (
      gone ?? (
        <Blank
          icon="eye-off-outline"
          ink="muted"
          title="This isn't available"
          message="It was removed, or it isn't shared with you."
        />
      )
    );
  }
  // The Offline banner already explains an unreachable server.
  const outdated = error !== null && !failedWith(error, "UNREACHABLE", "CANCELLED");
  return (
    <>
      {outdated && (
        <View style={styles.outdated}>
          <Callout
            ink="warning"
            text={`This may be out of date. ${failureText(error)}`}
            action={<ActionButton title="Retry" look="quiet" compact busy={isFetching} onPress={retry} />}
          />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ outdated: { marginBottom: SPACE.xs } });
