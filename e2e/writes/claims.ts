import { button, control } from "../support/controls";
import { noteChanges, tapping } from "./steps";
import { untried, write, type Cast } from "./write";

/** Bo wishes for a mug, and changes its note meanwhile. */
async function bosMug({ ann, bo }: Cast, { claimed = false } = {}) {
  const mug = await bo.addWish("Mug");
  if (claimed) await ann.claim(mug);
  return {
    at: `/lists/${bo.id}`,
    stored: async () => (await ann.listOf(bo)).items[0]!.claim?.status ?? "free",
    meanwhile: noteChanges(bo, mug),
  };
}

export const CLAIM_WRITES = [
  write("POST /items/:id/claim", "a first claim", async (cast) => ({
    ...(await bosMug(cast)),
    reach: tapping(cast.page, "Claim Mug"),
    control: button(cast.page, "Claim with my name"),
    wanted: () => "claimed",
  })),
  write("PATCH /items/:id/claim", "Purchased", async (cast) => ({
    ...(await bosMug(cast, { claimed: true })),
    control: control(cast.page, "checkbox", "Mug purchased"),
    wanted: () => "purchased",
  })),
  write("DELETE /items/:id/claim", "Unclaim", async (cast) => ({
    ...(await bosMug(cast, { claimed: true })),
    reach: tapping(cast.page, /^Mug,/),
    control: button(cast.page, "Unclaim"),
    wanted: () => "free",
  })),
  untried(
    "PUT /notices/read",
    "Nobody taps for it: a visit sends it, and the next visit repeats one that failed.",
  ),
];
