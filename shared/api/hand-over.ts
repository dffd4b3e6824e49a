export interface PinInput {
  pin: string;
}

/**
 * A device that shows the child's screen sends this header, and is then answered as the child also after a
 * take-back. So a take-back whose reply was lost opens nothing, and the PIN is asked for again.
 */
export const HANDED_OVER_HEADER = "Handed-Over";
