import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** How much of the screen a phone's keyboard covers. A browser never reports one. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(watchKeyboard, () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0);
}
