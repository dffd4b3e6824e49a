import type { ReactNode } from "react";
import { DialogFrame, type DialogFrameProps } from "./DialogFrame";
import { OverlayLayer } from "./Overlays";

/** A bottom sheet on a phone, a dialog on a tablet. Toasts and confirmations appear above it. */
export function Sheet({ visible, ...frame }: DialogFrameProps & { visible: boolean }): ReactNode {
  return visible && <DialogFrame above={<OverlayLayer />} {...frame} />;
}
