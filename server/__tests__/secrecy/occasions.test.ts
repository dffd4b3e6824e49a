/** Generated histories seldom make all of a year's steps in a row, so these two worlds are written out. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { useSharedServer } from "../support/shared-server";
import { ANN, BO, CY, SMALL_FAMILY } from "./histories/cast";
import { stepOf, type Line } from "./histories/lines";
import { lookEverywhere } from "./histories/looking";
import { advance, isAllowed } from "./model/advance";
import { CHOSEN_DATE, type Label } from "./model/state";
import { assertWorldsAlike } from "./worlds/compare";

const server = useSharedServer();

const dayIn = (groupId: Label, title: string, date: string) => ({
  groupId,
  title,
  date,
  type: "holiday",
  yearly: true,
});

/** A line in `{ secret }` is left out of the second world. The observer looks everywhere at the end. */
async function assertUnnoticed(observer: Label, lines: (Line | { secret: Line })[]) {
  let state = SMALL_FAMILY;
  const entries = lines.map((line, index) => {
    const step = { ...stepOf("secret" in line ? line.secret : line), number: index + 1 };
    const before = state;
    assert.ok(isAllowed(before, step), step.route);
    state = advance(before, step);
    return { step, counterpart: "secret" in line ? null : step, before };
  });
  const reads = lookEverywhere({ state, number: lines.length + 1, observer, focus: ANN });
  const looking = reads.map((step) => ({ step, counterpart: step, before: state }));
  await assertWorldsAlike(server, { cast: SMALL_FAMILY, entries: [...entries, ...looking] }, { observer });
}

test("an owner learns nothing of an occasion, an amount, a question or a given gift", () =>
  assertUnnoticed(ANN, [
    [ANN, "POST /events", dayIn("@family", "Christmas", "2030-12-24"), "@christmas"],
    { secret: [BO, "POST /items/@boots/claim", { anonymous: false, paid: "£40" }] },
    { secret: [CY, "POST /items/@boots/claim/ask"] },
    [ANN, "PATCH /events/@christmas", { title: "Yule", date: "2030-12-24" }],
    { secret: [BO, "PATCH /items/@boots/claim", { occasion: { eventId: "@christmas", date: CHOSEN_DATE } }] },
    { secret: [BO, "PATCH /items/@boots/claim", { given: true }] },
    [ANN, "PUT /lists/@ann/about", { about: "Size 39" }],
    [ANN, "GET /lists/@ann"],
    [ANN, "DELETE /events/@christmas"],
    [ANN, "PUT /lists/@ann/received", { itemIds: ["@boots"] }],
  ]));

test("a joint giver learns nothing of the other's amount, or of an occasion in a group that they are not in", () =>
  assertUnnoticed(CY, [
    [BO, "POST /groups", { name: "Club" }, "@club"],
    [ANN, "POST /groups/join", { code: "@club.code", childIds: [] }],
    { secret: [BO, "POST /events", dayIn("@club", "Regatta", "2030-12-24"), "@regatta"] },
    [BO, "POST /items/@boots/claim", { anonymous: false }],
    [BO, "PUT /items/@boots/claim/givers/@cy"],
    { secret: [BO, "PATCH /items/@boots/claim", { paid: "£40" }] },
    { secret: [BO, "PATCH /items/@boots/claim", { occasion: { eventId: "@regatta", date: CHOSEN_DATE } }] },
    { secret: [BO, "PATCH /events/@regatta", { title: "Boat race" }] },
    [CY, "PATCH /items/@boots/claim", { status: "purchased" }],
  ]));
