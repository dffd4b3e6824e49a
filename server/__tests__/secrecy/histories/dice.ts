/**
 * Choices that follow from one number. fast-check draws that number for each turn, so it can drop turns while
 * shrinking and the rest still make sense against whatever state they meet.
 */
export function diceFrom(seed: number) {
  let counter = seed;
  // SplitMix32
  const fraction = () => {
    counter = (counter + 0x9e3779b9) | 0;
    let mixed = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const chance = (odds: number) => fraction() < odds;
  const pick = <Value>(list: readonly Value[]): Value => list[Math.floor(fraction() * list.length)];
  return {
    chance,
    pick,
    some: <Value>(list: readonly Value[], odds = 0.5) => list.filter(() => chance(odds)),
    shuffle: <Value>(list: readonly Value[]) =>
      list
        .map((value) => ({ value, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ value }) => value),
    weighted(weights: Record<string, number>) {
      let left = fraction() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((name) => (left -= weights[name]) < 0)!;
    },
    /** Narrows a list to those that pass, most of the time and if any do. */
    favour<Value>(list: Value[], passes: (value: Value) => unknown, odds = 0.75) {
      const passing = list.filter(passes);
      return passing.length > 0 && chance(odds) ? passing : list;
    },
  };
}

export type Dice = ReturnType<typeof diceFrom>;
