import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConfirmDialog } from "./ConfirmDialog";
import { useLayer, useTopLayer } from "./overlayLayers";
import { ToastBar } from "./ToastBar";
import { useKeyboardHeight } from "./useKeyboardHeight";

/** Draws the confirmation while no sheet or form screen is open. */
export function RootOverlays(): ReactNode {
  return !useTopLayer() && <ConfirmDialog />;
}

/** Draws the confirmation over a form screen. */
export function OverlayLayer(): ReactNode {
  return useLayer("form") && <ConfirmDialog />;
}

/** The toasts, at the foot of the screen that is in front. An open sheet shows them instead. */
export function ScreenToasts(): ReactNode {
  const focused = useIsFocused();
  const sheetOpen = useTopLayer()?.kind === "sheet";
  const marginBottom = Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom);
  return focused && !sheetOpen && <ToastBar style={{ marginBottom }} />;
}
