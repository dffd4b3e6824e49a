import { useEffect, useId, type ReactNode } from "react";
import { createStore, useStoreValue } from "@/lib/utils/store";
import { ConfirmDialog } from "./ConfirmDialog";
import { ToastBar } from "./ToastBar";

// A native modal covers the app's root, and iOS presents a dialog only from the topmost one. So each modal
// has a layer, and the newest draws the toast and the confirmation.
const openLayers = createStore<string[]>([]);

const overlays = (
  <>
    <ToastBar />
    <ConfirmDialog />
  </>
);

export function RootOverlays(): ReactNode {
  return useStoreValue(openLayers).length === 0 && overlays;
}

export function OverlayLayer(): ReactNode {
  const id = useId();
  const layers = useStoreValue(openLayers);

  useEffect(() => {
    openLayers.set([...openLayers.get(), id]);
    return () => openLayers.set(openLayers.get().filter((layer) => layer !== id));
  }, [id]);

  return layers[layers.length - 1] === id && overlays;
}
