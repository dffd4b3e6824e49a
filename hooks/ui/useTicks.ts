import { useState } from "react";

type Rows = readonly { id: string }[];

export interface TickedRows {
  has: (id: string) => boolean;
  /** The ticked ones among the rows, in their order. */
  ids: string[];
  /** The rows whose tick now differs from the stored one in this way. */
  changedTo: (ticked: boolean) => string[];
  isChanged: boolean;
  toggle: (id: string) => void;
  setAll: (ticked: boolean, among?: Rows) => void;
}

/** Ticks on a long list. A row follows what is stored until the person touches it. */
export function useTicks(rows: Rows, stored: Rows = []): TickedRows {
  const [touched, setTouched] = useState<ReadonlyMap<string, boolean>>(new Map());
  const storedIds = new Set(stored.map(({ id }) => id));
  const has = (id: string): boolean => touched.get(id) ?? storedIds.has(id);
  const allIds = rows.map(({ id }) => id);
  const setAll = (ticked: boolean, among: Rows = rows): void =>
    setTouched((before) => new Map([...before, ...among.map(({ id }) => [id, ticked] as const)]));
  return {
    has,
    ids: allIds.filter(has),
    changedTo: (ticked) => allIds.filter((id) => has(id) === ticked && storedIds.has(id) !== ticked),
    isChanged: allIds.some((id) => has(id) !== storedIds.has(id)),
    toggle: (id) => setAll(!has(id), [{ id }]),
    setAll,
  };
}
