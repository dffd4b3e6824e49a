import type { ClaimsReply, NoticePage } from "@shared/api";
import { button } from "../support/controls";
import { textbox } from "../support/lists";
import { inDialog, noteChanges, tapping } from "./steps";
import { write, type Cast } from "./write";

const LAST_YEAR = new Date().getFullYear() - 1;

/** Ann claimed Bo's mug for last year's fair, and he changes its note meanwhile. */
async function overdueMug({ ann, bo, group }: Cast) {
  const date = `${LAST_YEAR}-06-15`;
  const fair = await ann.addEvent({ groupId: group.id, title: "Fair", date, type: "other", yearly: true });
  const mug = await bo.addWish("Mug");
  await ann.call("POST", `/items/${mug.id}/claim`, {
    anonymous: false,
    occasion: { eventId: fair.id, date },
  });
  const row = async () => (await ann.call<ClaimsReply>("GET", "/claims")).claims[0]!;
  return { row, date, scene: { at: "/claims", meanwhile: noteChanges(bo, mug) } };
}

export const GIFT_WRITES = [
  write("PATCH /items/:id/claim", "Given, after the day", async (cast) => {
    const { row, scene } = await overdueMug(cast);
    return {
      ...scene,
      control: button(cast.page, "I gave Mug"),
      stored: async () => (await row()).given,
      wanted: () => true,
    };
  }),
  write("PATCH /items/:id/claim", "Keep for next time", async (cast) => {
    const { row, date, scene } = await overdueMug(cast);
    return {
      ...scene,
      control: button(cast.page, "Keep Mug for next time"),
      stored: async () => (await row()).occasion!.date > date,
      wanted: () => true,
    };
  }),
  write("PATCH /items/:id/claim", "What I paid", async (cast) => {
    const { row, scene } = await overdueMug(cast);
    return {
      ...scene,
      reach: tapping(cast.page, /^Details of Mug/, "What you paid"),
      field: textbox(cast.page, "What you paid"),
      words: ["£12", "£14.50"],
      control: inDialog(cast.page, "Save"),
      stored: async () => (await row()).paid,
      wanted: (words) => words,
    };
  }),
  write("POST /items/:id/claim/ask", "Still getting this?", async ({ page, bo, group, person, ageClaim }) => {
    const cy = await person("Cy");
    await cy.call("POST", "/groups/join", { code: group.inviteCode });
    const mug = await bo.addWish("Mug");
    await cy.claim(mug);
    await ageClaim(mug.id);
    return {
      at: `/lists/${bo.id}`,
      reach: tapping(page, /^Mug,/),
      control: button(page, "Ask “Still getting this?”"),
      stored: async () =>
        (await cy.call<NoticePage>("GET", "/notices")).notices.filter(({ kind }) => kind === "claim_asked")
          .length,
      wanted: () => 1,
      meanwhile: noteChanges(bo, mug),
    };
  }),
  write("PUT /lists/:ownerId/about", "About me", async ({ page, ann }) => ({
    at: "/my-list",
    reach: tapping(page, /^About me/),
    field: textbox(page, "Sizes and tastes"),
    control: inDialog(page, "Save"),
    stored: async () => (await ann.listOf(ann)).about,
    wanted: (words) => words,
    meanwhile: noteChanges(ann, await ann.addWish("Mug")),
  })),
];
