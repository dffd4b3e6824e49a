import { CODE } from "../model/people-rules";
import { everyone, groupsWith, type Label, type State, type Step } from "../model/state";
import type { Dice } from "./dice";
import { drawStep, parametersOf, READS } from "./moves";
import type { Setting } from "./turns";

function labelsOf(kind: string, state: State, actor: Label): Label[] {
  if (kind === "invitations") return groupsWith(state, actor).map((group) => group + CODE);
  if (kind === "lists" || kind === "people") return everyone(state);
  if (kind === "members") return state.users;
  if (kind === "children") return Object.keys(state.parents);
  return state[kind].map(({ id }) => id);
}

/** The observer reads every route with every id that there is, whether or not they should see it. */
export const lookEverywhere = ({ state, number, observer: actor }: Setting): Step[] =>
  READS.flatMap((route) =>
    parametersOf(route)
      .reduce<Step["params"][]>(
        (all, { kind, parameter }) =>
          all.flatMap((params) =>
            labelsOf(kind, state, actor).map((label) => ({ ...params, [parameter]: label })),
          ),
        [{}],
      )
      .map((params) => ({ number, actor, route, params })),
  );

/** The observer reads every route once: the list in focus, one of their own groups, and elsewhere any id. */
export const glance = (setting: Setting, dice: Dice): Step[] =>
  READS.map((route) => {
    const { state, observer, focus } = setting;
    const step = drawStep(route, { ...setting, dice, actor: observer });
    if (step.params.ownerId) step.params.ownerId = focus;
    if (route.includes("/groups/:id"))
      step.params.id = dice.pick(groupsWith(state, observer)) ?? step.params.id;
    if (step.params.userId && dice.chance(0.5)) step.params.userId = observer;
    return step;
  });
