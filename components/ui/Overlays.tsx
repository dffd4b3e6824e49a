import { useEffect, useId, type ReactNode } from "react";
import { createCell, useCell } from "@/lib/cell";
import { ConfirmDialog } from "./ConfirmDialog";
import { ToastBar } from "./ToastBar";

// A native modal covers the app's root, and iOS presents a dialog only from the topmost one. So each modal
// has a layer, and the newest draws the toast and the confirmation.
const openLayers = createCell<string[]>([]);

const overlays = (
  <>
    <ToastBar />
    <ConfirmDialog />
  </>
);

export function RootOverlays(): ReactNode {
  return useCell(openLayers).length === 0 && overlays;
}

export function OverlayLayer(): ReactNode {
  const id = useId();
  const layers = useCell(openLayers);

  useEffect(() => {
    openLayers.set([...openLayers.get(), id]);
    return () => openLayers.set(openLayers.get().filter((layer) => layer !== id));
  }, [id]);

  return layers[layers.length - 1] === id && overlays;
}
