/** Turns a generated history into the requests of two worlds that one person must not be able to tell apart. */
import { isDeepStrictEqual } from "node:util";
import { drawCast } from "../histories/cast";
import { diceFrom } from "../histories/dice";
import { stepOf, type Line } from "../histories/lines";
import { glance, lookEverywhere } from "../histories/looking";
import { candidatesFor, type History, type Setting, type Turn } from "../histories/turns";
import { advance, isAllowed } from "../model/advance";
import { expectedNews } from "../model/news-rules";
import type { Label, State, Step } from "../model/state";
import { viewOf } from "../model/view";

/** All that the rules let someone know of a world. Notices are not in it: they must follow from this alone. */
const knownTo = (observer: Label, state: State) => ({
  ...viewOf(state, observer),
  birthdays: expectedNews(state, observer).birthdays,
});

export interface Experiment extends Pick<Setting, "observer" | "focus" | "givers"> {
  /** What the second world may do in the place of a step, best first. Null is nothing at all. */
  counterparts: (step: Step, before: State, after: State) => (Step | null)[];
  /**
   * Set where the rules themselves let the observer tell some worlds apart, as when a claim goes with its
   * claimer. A step is then made only if, by the model, both worlds still look the same to the observer.
   */
  onlyWhileAlike?: boolean;
  /** Steps that both worlds make each time that the observer is about to look around. */
  beforeLooking?: (setting: Setting) => Step[];
  /** Amends the cast that was drawn. */
  recast?: (cast: State) => State;
  /** For a list that changes hands. Default: `focus` throughout. */
  focusIn?: (state: State) => Label;
}

/** A turn that a test writes out, in the midst of drawn ones. */
export interface WrittenTurn extends Turn {
  line: (state: State) => Line;
  /** The observer looks around just before it. */
  looksFirst?: boolean;
}

export interface Entry {
  step: Step;
  counterpart: Step | null;
  /** The first world's state before the step. */
  before: State;
}

export interface Script {
  cast: State;
  entries: Entry[];
}

const differs = ({ step, counterpart }: Entry) => counterpart !== step;

/** The steps that succeed and are not the same in both worlds. */
export const differencesIn = ({ entries }: Script) =>
  entries.filter((entry) => differs(entry) && isAllowed(entry.before, entry.step));

function firstFitting(experiment: Experiment, candidates: Iterable<Step>, [first, second]: State[]) {
  const { observer, counterparts, onlyWhileAlike } = experiment;
  for (const step of candidates) {
    const after = advance(first, step);
    for (const counterpart of counterparts(step, first, after)) {
      if (!onlyWhileAlike) return { step, counterpart, states: [after] };
      if (counterpart && isAllowed(first, step) !== isAllowed(second, counterpart)) continue;
      const states = [after, counterpart ? advance(second, counterpart) : second];
      if (isDeepStrictEqual(knownTo(observer, after), knownTo(observer, states[1])))
        return { step, counterpart, states };
    }
  }
}

const secretsOn = ({ items }: State, focus: Label) =>
  items.filter(({ owner, claim, author }) => owner === focus && (claim || author)).length;

/** The observer looks around when the list holds the most secrets, and again at the end. */
export function writeScript(experiment: Experiment, { castSeed, turns }: History, thorough: boolean): Script {
  const { observer, givers, recast = (cast) => cast, focusIn = () => experiment.focus } = experiment;
  const dice = diceFrom(castSeed);
  const cast = recast(drawCast(dice, experiment.focus));
  const entries: Entry[] = [];
  const askedStops: Entry[] = [];
  let states = [cast, cast];

  for (const [index, turn] of turns.entries()) {
    const [before] = states;
    if (!before.users.includes(observer)) break;
    const setting = { state: before, number: index + 1, observer, focus: focusIn(before), givers };
    const { line, looksFirst } = turn as Partial<WrittenTurn>;
    const candidates = line
      ? [{ ...stepOf(line(before)), number: setting.number }]
      : candidatesFor(turn, setting);
    const fitting = firstFitting(experiment, candidates, states);
    if (!fitting) continue;
    entries.push({ step: fitting.step, counterpart: fitting.counterpart, before });
    if (looksFirst) askedStops.push(entries.at(-1)!);
    ({ states } = fitting);
  }

  const look = (state: State, number: number): Entry[] => {
    const setting: Setting = { state, number, observer, focus: focusIn(state) };
    const reads = thorough ? lookEverywhere(setting) : glance(setting, dice);
    const steps = [...(experiment.beforeLooking?.(setting) ?? []), ...reads];
    return steps.map((step) => ({ step, counterpart: step, before: state }));
  };
  const counts = entries.map(({ before }) => secretsOn(before, focusIn(before)));
  const peak = counts.lastIndexOf(Math.max(secretsOn(states[0], focusIn(states[0])) + 1, ...counts));
  const stops = entries.filter((_, index) => index === peak || (thorough && index % 25 === 24));
  return {
    cast,
    entries: [
      ...entries.flatMap((entry) => [
        ...([...stops, ...askedStops].includes(entry) ? look(entry.before, entry.step.number) : []),
        entry,
      ]),
      ...look(states[0], turns.length + 1),
    ],
  };
}
