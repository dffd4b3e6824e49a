import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { useIsOffline } from "@/lib/api/connectivity";
import { failedWith } from "@/lib/api/failure";
import { ActionButton } from "./ActionButton";
import { Callout } from "./Callout";
import { EmptyView } from "./EmptyView";
import { useMissingGutter } from "./gutters";
import { LoadFailure } from "./LoadFailure";
import { Spinner } from "./Spinner";

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** Shown when the server says that it does not exist, or is not the viewer's to see. */
  gone?: ReactNode;
  children: (data: Data) => ReactNode;
}

const notAvailable = (
  <EmptyView
    icon="eye-off-outline"
    ink="muted"
    title="This isn't available"
    message="It was removed, or it isn't shared with you."
  />
);

/** A spinner, an error with Retry, or the data. Data that could not be refreshed stays readable. */
export function Loaded<Data>({ query, gone = notAvailable, children }: LoadedProps<Data>): ReactNode {
  const { data, error, isFetching } = query;
  const gutter = useMissingGutter();
  const offline = useIsOffline();
  const retry = (): void => void query.refetch();

  if (data === undefined) {
    if (!error || isFetching) return <Spinner />;
    // It may stand in for a list that does its own scrolling, on a screen too short for its button.
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.failure}>
        {failedWith(error, "NOT_FOUND", "FORBIDDEN") ? gone : <LoadFailure error={error} onRetry={retry} />}
      </ScrollView>
    );
  }
  // The Offline banner already explains an unreachable server.
  const outdated = error !== null && !offline && !failedWith(error, "UNREACHABLE", "CANCELLED");
  return (
    <>
      {outdated && (
        <View style={[styles.outdated, { marginHorizontal: gutter }]}>
          <Callout
            ink="warning"
            text="This may be out of date."
            action={<ActionButton title="Retry" look="quiet" compact busy={isFetching} onPress={retry} />}
          />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1 }, outdated: { marginBottom: SPACE.sm } });
