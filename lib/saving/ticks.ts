/** A list of ticks as a form's choices. Each is a field of its own, so that someone else's tick survives. */
export type Ticks = Record<`tick ${string}`, boolean>;

const PREFIX = "tick ";

const tickOf = (id: string): keyof Ticks => `${PREFIX}${id}`;

/** Left out, `tickedIds` is all of them. */
export const ticksFor = (choices: { id: string }[], tickedIds?: string[]): Ticks =>
  Object.fromEntries(choices.map(({ id }) => [tickOf(id), tickedIds?.includes(id) ?? true]));

/** The ids of the ticks among a form's values or changes: all, or those that are on or off. */
export const idsOfTicks = (values: Partial<Ticks>, ticked?: boolean): string[] =>
  Object.entries(values)
    .filter(([name, value]) => name.startsWith(PREFIX) && value === (ticked ?? value))
    .map(([name]) => name.slice(PREFIX.length));

/** Spread onto a `CheckRow`. */
export const bindTick = (
  { choices, choose }: { choices: Ticks; choose: (changes: Ticks) => void },
  id: string,
): { checked: boolean; onChange: (checked: boolean) => void } => ({
  checked: choices[tickOf(id)] ?? false,
  onChange: (checked) => choose({ [tickOf(id)]: checked }),
});
