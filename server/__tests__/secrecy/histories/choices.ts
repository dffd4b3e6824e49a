/** What a move is, and the choices that many moves make. */
import { everyone, groupsWith, type Label, type State } from "../model/state";
import type { Dice } from "./dice";

export interface Scene {
  state: State;
  dice: Dice;
  number: number;
  actor: Label;
  /** The list that most steps are about. */
  focus: Label;
}

export interface Move {
  /** How often a history draws it. Zero: only the tour of every route makes it. */
  weight: number;
  body?: (scene: Scene) => unknown;
  query?: (scene: Scene) => string | undefined;
  /** The stem of the label of what it creates. */
  creates?: string;
}

const NOBODY = "@unknown";

export const anyOf = ({ dice }: Scene, labels: Label[]) => dice.pick(labels) ?? NOBODY;
export const ids = (rows: { id: Label }[]) => rows.map(({ id }) => id);

export const aPerson = (scene: Scene) =>
  anyOf(
    scene,
    scene.dice.favour(everyone(scene.state), (person) => person === scene.focus, 0.6),
  );
export const aGroup = (scene: Scene) => anyOf(scene, ids(scene.state.groups));

export const title = ({ number }: Scene) => ({ title: `Title ${number}` });
export const someGroups = ({ dice, state, actor }: Scene) =>
  dice.some(dice.chance(0.9) ? groupsWith(state, actor) : ids(state.groups));
export const someItems = ({ dice, state }: Scene, odds: number) =>
  dice.shuffle(dice.some(ids(state.items), odds));
