import type { ClaimsReply } from "@shared/api";
import { button, control } from "../support/controls";
import { inDialog, noteChanges, tapping } from "./steps";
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

/** Bo wishes for plates, and Cy is in the family too. */
async function bosPlates({ ann, bo, group, person }: Cast, { claimed = false } = {}) {
  const cy = await person("Cy");
  await cy.call("POST", "/groups/join", { code: group.inviteCode });
  const plates = await bo.addWish({ title: "Plates", quantity: 4 });
  await (claimed ? ann : cy).claim(plates);
  const claim = async () => (await ann.listOf(bo)).items[0]!.claim!;
  return {
    at: `/lists/${bo.id}`,
    stored: async () => (await claim()).givers.map(({ giver, count }) => `${giver?.name} ${count}`),
    meanwhile: noteChanges(bo, plates),
  };
}

/** Ann bought an atlas that Bo has since deleted. */
async function annsRecord({ ann, bo }: Cast) {
  const atlas = await bo.addWish("Atlas");
  await ann.claim(atlas, { purchased: true });
  await bo.call("DELETE", `/items/${atlas.id}`);
  return {
    at: "/claims",
    stored: async () => (await ann.call<ClaimsReply>("GET", "/claims")).records.map(({ given }) => given),
    meanwhile: noteChanges(bo, await bo.addWish("Mug")),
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
  write("PUT /items/:id/claim/share", "one of several", async (cast) => ({
    ...(await bosPlates(cast)),
    reach: tapping(cast.page, "Claim Plates"),
    control: button(cast.page, "Claim with my name"),
    wanted: () => ["Cy 1", "Ann 1"],
  })),
  write("PUT /items/:id/claim/givers/:userId", "Give with", async (cast) => ({
    ...(await bosPlates(cast, { claimed: true })),
    reach: tapping(cast.page, /^Plates,/, /^Give together/),
    control: button(cast.page, "Give with Cy"),
    wanted: () => ["Ann 1", "Cy 0"],
  })),
  untried(
    "DELETE /items/:id/claim/givers/:userId",
    "Only a toast's Undo sends it. The toast goes at the first tap, and a repeat finds nobody to take off.",
  ),
  write("PATCH /records/:id", "Given", async (cast) => ({
    ...(await annsRecord(cast)),
    reach: tapping(cast.page, /^Details of Atlas/),
    control: button(cast.page, "Mark as given"),
    wanted: () => [true],
  })),
  write("DELETE /records/:id", "Remove", async (cast) => ({
    ...(await annsRecord(cast)),
    reach: tapping(cast.page, /^Details of Atlas/, "Remove"),
    control: inDialog(cast.page, "Remove"),
    wanted: () => [],
  })),
  untried(
    "PUT /notices/read",
    "Nobody taps for it: a visit sends it, and the next visit repeats one that failed.",
  ),
];
