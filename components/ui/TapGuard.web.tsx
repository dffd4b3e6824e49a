import { useEffect, type ReactNode } from "react";
import { GUARD_RADIUS, guardedSpot, guardLastTap, liftGuard, recordTap } from "@/lib/ui/tapGuard";

function createCover(): HTMLElement {
  const cover = document.createElement("div");
  cover.hidden = true;
  Object.assign(cover.style, {
    position: "fixed",
    zIndex: "10000", // Above react-native-web's Modal.
    width: `${2 * GUARD_RADIUS}px`,
    height: `${2 * GUARD_RADIUS}px`,
    margin: `${-GUARD_RADIUS}px`,
    borderRadius: "50%",
    cursor: "pointer",
    touchAction: "manipulation",
  });
  // Otherwise the tap would move the focus, or end as a click on what lies beneath.
  for (const type of ["mousedown", "touchend"])
    cover.addEventListener(type, (event) => event.preventDefault());
  cover.addEventListener("wheel", liftGuard, { passive: true });
  return cover;
}

function watchTaps(): () => void {
  const cover = document.body.appendChild(createCover());
  const stopCovering = guardedSpot.watch(() => {
    const spot = guardedSpot.get();
    cover.hidden = !spot;
    if (spot) Object.assign(cover.style, { left: `${spot.x}px`, top: `${spot.y}px` });
  });

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  // A tap is recorded when it ends, so the cover never comes down in the middle of one.
  const onUp = ({ target, clientX: x, clientY: y }: PointerEvent): void => {
    if (target !== cover) recordTap({ x, y });
  };
  const onDown = ({ target }: Event): void => (target === cover ? guardLastTap() : recordTap(null));
  document.addEventListener("pointerup", onUp, options);
  document.addEventListener("pointerdown", onDown, options);
  document.addEventListener("keydown", onDown, options);

  return () => {
    listening.abort();
    stopCovering();
    cover.remove();
  };
}

/** Lays an invisible cover on the guarded spot, which also shields links and text fields. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(watchTaps, []);
  return children;
}
