import { lazy, Suspense, useState, type ComponentType, type ReactNode } from "react";
import { Spinner } from "./Spinner";

interface Preloadable<Props> {
  Component: (props: Props) => ReactNode;
  preload: () => void;
}

/** A component that is a download of its own on the web. Once fetched it draws at once, which `lazy` does not. */
export function preloadable<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): Preloadable<Props> {
  let best: ComponentType<Props> = lazy(load);

  function Component(props: Props): ReactNode {
    // Chosen once, since a swap would lose the component's state.
    const [Chosen] = useState(() => best);
    return (
      <Suspense fallback={<Spinner />}>
        <Chosen {...props} />
      </Suspense>
    );
  }

  const keep = async (): Promise<void> => {
    best = (await load()).default;
  };
  return { Component, preload: () => void Promise.allSettled([keep()]) };
}
