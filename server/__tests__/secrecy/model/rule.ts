import { itemOf, type ModelItem, type State, type Step } from "./state";

/** Gives what the step does to the state, or something falsy if it is refused. */
export type Rule = (state: State, step: Step) => (() => unknown) | false | undefined;

export const without = <Value>(list: Value[], gone: Value) => list.filter((value) => value !== gone);
export const including = <Value>(list: Value[], added: Value[]) => [...new Set([...list, ...added])];
export const allAmong = <Value>(allowed: Value[], chosen?: Value[] | null) =>
  (chosen ?? []).every((value) => allowed.includes(value));

/** A rule about the item in the path, for an actor who passes `may`. */
export const onItem =
  (
    may: (state: State, step: Step, item: ModelItem) => unknown,
    effect: (item: ModelItem, step: Step, state: State) => unknown,
  ): Rule =>
  (state, step) => {
    const item = itemOf(state, step.params.id);
    return item && Boolean(may(state, step, item)) && (() => effect(item, step, state));
  };
