import { useState } from "react";

type Undo = () => void;
type ChainUndo = (subject: string, undo: Undo) => Undo;

interface Link {
  undo: Undo;
  next?: Link;
}

function createUndoChain(): ChainUndo {
  const latest = new Map<string, Link>();
  return (subject, undo) => {
    const link: Link = { undo };
    const previous = latest.get(subject);
    if (previous) previous.next = link;
    latest.set(subject, link);
    return () => {
      if (link.next) link.next.undo = link.undo;
      else link.undo();
    };
  };
}

/**
 * For optimistic changes of one thing that overlap. A failed change hands its undo to the one behind it,
 * which would otherwise roll back to a state that the server never had.
 */
export const useUndoChain = (): ChainUndo => useState(createUndoChain)[0];
