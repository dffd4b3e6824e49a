import assert from "node:assert/strict";
import { test } from "node:test";
import { withoutViewer } from "@shared/claim-parts";
import { readQuantity } from "@shared/input/quantity";
import { jointFactsOf } from "@/components/claims/jointWords";
import { claimState, claimWords, isAvailable } from "../giftState";

/** Each giver is a name, "me" or null, with a count. */
const claimBy = (givers, more = {}): any => ({
  status: "claimed",
  anonymous: givers[0][0] === null,
  mine: givers.some(([name]) => name === "me"),
  open: false,
  givers: givers.map(([name, count]) => ({ mine: name === "me", count, giver: name && { id: name, name } })),
  ...more,
});

// prettier-ignore
const BADGES: [number | null, unknown[], string][] = [
  [1, [["Bo", 1]], "Claimed by Bo"],
  [1, [[null, 1], [null, 0]], "Claimed"],
  [1, [["Bo", 1], ["me", 0]], "Claimed by you and Bo"],
  [1, [["Bo", 1], [null, 0]], "Claimed by Bo and 1 other"],
  [1, [["Bo", 1], ["Cy", 0], ["Di", 0]], "Claimed by Bo and 2 others"],
  [4, [["Bo", 2], ["Cy", 0]], "2 of 4 left"],
  [4, [["Bo", 2], ["me", 0], ["Cy", 1]], "You give 2 · 1 left"],
  [4, [["Bo", 3], ["Cy", 1]], "All 4 claimed"],
  [2, [["Bo", 3]], "3 claimed, 2 wanted"],
  [null, [["Bo", 3]], "3 claimed"],
];

for (const [quantity, givers, shown] of BADGES)
  test(`a badge reads "${shown}"`, () => assert.equal(claimWords(quantity, claimBy(givers)).shown, shown));

test("a wish with some left is available, and not purchased, whatever was bought", () => {
  const plates = { quantity: 4, claim: claimBy([["Bo", 3]], { status: "purchased" }) };
  assert.deepEqual([isAvailable(plates), claimState(plates)], [true, "1 of 4 left"]);
  assert.equal(claimState({ ...plates, quantity: 3 }), "All 3 claimed, purchased");
});

test("My claims says how many and with whom", () => {
  const facts = jointFactsOf({
    item: { quantity: 4 } as any,
    claim: claimBy([
      ["Cy", 1],
      ["Bo", 2],
      ["me", 0],
    ]),
  });
  assert.deepEqual(facts, ["× 2", "With Bo"]);
});

test("stepping out leaves a shared part's count with the others", () => {
  assert.equal(withoutViewer(claimBy([["me", 1]])), null);
  assert.deepEqual(
    withoutViewer(
      claimBy([
        ["me", 2],
        ["Bo", 0],
      ]),
    )?.givers,
    claimBy([["Bo", 2]]).givers,
  );
});

test("how many is read as people type it", () => {
  const read = (typed: string) => {
    const reading = readQuantity(typed);
    return reading.ok ? reading.value : "refused";
  };
  assert.deepEqual(["", " 4 ", "４", "x2", "3×", "any", "Any number"].map(read), [1, 4, 4, 2, 3, null, null]);
  for (const typed of ["0", "100", "1.5", "-2", "two"]) assert.equal(read(typed), "refused");
});
