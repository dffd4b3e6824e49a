/** The owner's two worlds: the second lacks what others did in secret about her list. */
import type { TestServer } from "../../support/server";
import { ANN } from "../histories/cast";
import { stepOf } from "../histories/lines";
import { histories, isGivingOn, withGiverAdded, type History, type Setting } from "../histories/turns";
import { isAllowed } from "../model/advance";
import { groupOf, groupsWith, itemOf, type Label, type Step } from "../model/state";
import { assertWorldsAlike } from "./compare";
import { differencesIn, writeScript, type Experiment, type Script } from "./script";

/** A nudge reaches the owner only while her list is sparse, which must not depend on what is claimed. */
function nudging({ state, number, focus }: Setting): Step[] {
  const [groupId] = groupsWith(state, focus);
  const actor = groupOf(state, groupId)?.members.find((member) => member !== focus);
  return actor ? [{ ...stepOf([actor, `POST /lists/${focus}/nudge`, { groupId }]), number }] : [];
}

export const withoutSecretsOn = (owner: Label, observer: Label): Experiment => ({
  observer,
  focus: owner,
  beforeLooking: nudging,
  counterparts: (step, before) => [isGivingOn(owner, before, step) ? null : step],
});

function coverageOf(script: Script, owner: Label) {
  const secrets = differencesIn(script).map(({ step }) => step.route);
  const touches = script.entries.flatMap(({ step, before }) => {
    const item = itemOf(before, step.params.id);
    if (step.actor !== ANN || item?.owner !== owner || step.route.startsWith("GET")) return [];
    if (item.author) return ["the owner probes an idea"];
    if (!item.claim) return [];
    if (step.body?.quantity !== undefined) return ["the owner changes how many of a claimed wish"];
    return [isAllowed(before, step) ? "the owner changes a claimed wish" : "the owner probes a claimed wish"];
  });
  const ownerActsOnSecrets = script.entries.some(
    ({ step, before }) =>
      step.actor === ANN &&
      !step.route.startsWith("GET") &&
      before.items.some((item) => item.owner === owner && item.claim),
  );
  return [...secrets, ...touches, ...(ownerActsOnSecrets ? ["the owner acts after a claim"] : [])];
}

export const ownersHistories = histories({ giver: 3, observer: 3, prying: 2, anyone: 2 }, 22);

/** Fails if the owner can tell the worlds apart, and gives what the history covered. */
export async function playOwnersHistory(server: TestServer, history: History) {
  const script = writeScript(withoutSecretsOn(ANN, ANN), withGiverAdded(history), false);
  await assertWorldsAlike(server, script, { observer: ANN });
  return coverageOf(script, ANN);
}
