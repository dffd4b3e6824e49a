import { useState } from "react";

export interface Ticks {
  tickedIds: string[];
  changed: boolean;
  /** Spread onto a `CheckRow`. */
  bind: (id: string) => { checked: boolean; onChange: (checked: boolean) => void };
}

/** Ticks beside choices that may still be loading or changing. Left out, `tickedAtFirst` is all of them. */
export function useTicks(choices: { id: string }[] | undefined, tickedAtFirst?: string[]): Ticks {
  const [touched, setTouched] = useState<Record<string, boolean>>({});
  const ids = (choices ?? []).map(({ id }) => id);
  const wasTicked = (id: string): boolean => tickedAtFirst?.includes(id) ?? true;
  const isTicked = (id: string): boolean => touched[id] ?? wasTicked(id);
  return {
    tickedIds: ids.filter(isTicked),
    changed: ids.some((id) => isTicked(id) !== wasTicked(id)),
    bind: (id) => ({
      checked: isTicked(id),
      onChange: (checked) => setTouched((before) => ({ ...before, [id]: checked })),
    }),
  };
}
