import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { showToast } from "../ui/toast";
import { localFailure } from "./failure";
import { noteDisconnection, probeServer } from "./transport";

const PROBE_EVERY_MS = 3000;

/** Tells the query client when the app is in front, and when the server can be reached. */
export function watchConnectivity(): () => void {
  // The system knows when there is no network. Whether a network leads to our server, only a request can tell.
  onlineManager.setEventListener(() => {
    const network = addNetworkStateListener(({ isConnected }) =>
      isConnected === false ? noteDisconnection() : void probeServer(),
    );
    return () => network.remove();
  });
  const appState = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
  }, PROBE_EVERY_MS);
  return () => {
    appState.remove();
    clearInterval(timer);
  };
}

const watchOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOffline(): boolean {
  return useSyncExternalStore(watchOnline, () => !onlineManager.isOnline());
}

/** For the first step of a write, such as opening its confirmation: says "You're offline." if that is so. */
export function refuseIfOffline(): boolean {
  if (onlineManager.isOnline()) return false;
  showToast(localFailure("OFFLINE").message);
  return true;
}
