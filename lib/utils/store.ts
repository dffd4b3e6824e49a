import { useSyncExternalStore } from "react";

/** One value that lives outside React, because code outside React changes it. */
export interface Store<T> {
  get: () => T;
  set: (value: T) => void;
  watch: (listener: () => void) => () => void;
}

export function createStore<T>(initial: T): Store<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set: (value) => {
      current = value;
      listeners.forEach((listener) => listener());
    },
    watch: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useStoreValue<T>(store: Omit<Store<T>, "set">): T {
  return useSyncExternalStore(store.watch, store.get);
}
