// FlashList reuses its cells in any order, but Tab and a screen reader follow the order of the document.
import { useEffect, useLayoutEffect, useRef, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** Moving cells while the list scrolls would cost frames. */
const SETTLE_MS = 200;
let pendingSort: ReturnType<typeof setTimeout> | undefined;

const rowOf = (cell: Element): number => Number(cell.getAttribute("data-row"));

function sortCellsOf(list: HTMLElement): void {
  const cells = [...list.children].sort((a, b) => rowOf(a) - rowOf(b));
  if (cells.every((cell, place) => cell === list.children[place])) return;
  // A cell that is moved loses the focus, so the others go round it.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchor = Math.max(focused, 0);
  cells[anchor]?.before(...cells.slice(0, anchor));
  cells[anchor]?.after(...cells.slice(anchor + 1));
}

function sortCells(): void {
  const lists = new Set([...document.querySelectorAll("[data-row]")].map((cell) => cell.parentElement));
  for (const list of lists) if (list) sortCellsOf(list);
}

document.addEventListener("keydown", (event) => event.key === "Tab" && sortCells(), { capture: true });

export function ListCell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactNode {
  // On the web, onLayout fires after a delay. If the list has shrunk by then, the earlier handler would throw.
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  useEffect(() => {
    clearTimeout(pendingSort);
    pendingSort = setTimeout(sortCells, SETTLE_MS);
  }, [index]);
  return (
    <View {...view} onLayout={(event) => currentHandler.current?.(event)} {...{ dataSet: { row: index } }} />
  );
}
