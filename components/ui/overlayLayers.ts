// A native modal covers the app's root. So each sheet and form screen is a layer, and the newest one draws
// the confirmation.
import { useEffect, useId } from "react";
import { createStore, useStoreValue } from "@/lib/utils/store";

interface OverlayLayerEntry {
  id: string;
  kind: "sheet" | "form";
}

const openLayers = createStore<OverlayLayerEntry[]>([]);

export const useTopLayer = (): OverlayLayerEntry | undefined => useStoreValue(openLayers).at(-1);

/** Makes the caller a layer while it is mounted, and says whether it is the top one. */
export function useLayer(kind: OverlayLayerEntry["kind"]): boolean {
  const id = useId();
  useEffect(() => {
    openLayers.set([...openLayers.get(), { id, kind }]);
    return () => openLayers.set(openLayers.get().filter((layer) => layer.id !== id));
  }, [id, kind]);
  return useTopLayer()?.id === id;
}
