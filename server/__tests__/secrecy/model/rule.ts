import type { State, Step } from "./state";

/** Gives what the step does to the state, or something falsy if it is refused. */
export type Rule = (state: State, step: Step) => (() => unknown) | false | undefined;

export const without = <Value>(list: Value[], gone: Value) => list.filter((value) => value !== gone);
export const including = <Value>(list: Value[], added: Value[]) => [...new Set([...list, ...added])];
export const allAmong = <Value>(allowed: Value[], chosen?: Value[] | null) =>
  (chosen ?? []).every((value) => allowed.includes(value));
