// A tap often changes what lies under the finger: Claim becomes Purchased, or a sheet closes. For a moment
// afterwards that spot takes no taps, so the second half of a double tap cannot work the new control.
import { createStore } from "../utils/store";

export interface Spot {
  x: number;
  y: number;
}

/** Longer than a double tap, and shorter than seeing a new control and choosing it. */
export const GUARD_MS = 400;
/** About half a tap target, so that a tap on the next control gets through. */
export const GUARD_RADIUS = 24;

export const guardedSpot = createStore<Spot | null>(null);

let lastTap: { spot: Spot; controlId?: string } | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;

/** Called by `TapGuard` for every tap, and with null when the next press will not come from that tap. */
export function recordTap(spot: Spot | null): void {
  lastTap = spot && { spot };
}

export function liftGuard(): void {
  clearTimeout(expiry);
  guardedSpot.set(null);
}

export function guardLastTap(): void {
  if (!lastTap) return;
  clearTimeout(expiry);
  guardedSpot.set(lastTap.spot);
  expiry = setTimeout(liftGuard, GUARD_MS);
}

export function controlPressed(controlId: string): void {
  if (lastTap) lastTap.controlId = controlId;
  guardLastTap();
}

/** A control may go only when the server answers, just as an impatient finger comes down again. */
export function controlReplaced(controlId: string): void {
  if (lastTap?.controlId === controlId) guardLastTap();
}

export function isGuarded({ x, y }: Spot): boolean {
  const spot = guardedSpot.get();
  return spot !== null && Math.hypot(x - spot.x, y - spot.y) <= GUARD_RADIUS;
}
