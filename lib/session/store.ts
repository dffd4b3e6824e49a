import { useSyncExternalStore } from "react";
import { launchAddress } from "../device/launchAddress";
import { createStore, type Store } from "../utils/store";
import { INITIAL_SESSION, reduceSession, type SessionEvent, type SessionModel } from "./reducer";

/** The one store of session state. Only `dispatchSession` sets it. */
export const sessionStore = createStore(
  reduceSession(INITIAL_SESSION, { type: "linkOpened", link: launchAddress() }),
);

export const dispatchSession = (event: SessionEvent): void =>
  sessionStore.set(reduceSession(sessionStore.get(), event));

/** A part of the state. Its watchers hear only of changes to that part. */
export function sessionView<Part>(select: (state: SessionModel) => Part): Omit<Store<Part>, "set"> {
  const get = (): Part => select(sessionStore.get());
  return {
    get,
    watch: (listener) => {
      let seen = get();
      return sessionStore.watch(() => {
        if (get() === seen) return;
        seen = get();
        listener();
      });
    },
  };
}

export function useSessionField<Field extends keyof SessionModel>(field: Field): SessionModel[Field] {
  return useSyncExternalStore(sessionStore.watch, () => sessionStore.get()[field]);
}
