export type InTurn = (task: () => Promise<unknown>) => Promise<void>;

/** Runs tasks one at a time, in the order given. One that fails does not hold up the next. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return async (task) => {
    const done = last.then(task);
    last = done.catch(() => undefined);
    await done;
  };
}
