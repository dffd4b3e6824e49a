import { button, control } from "../support/controls";
import { textbox } from "../support/lists";
import { pickPhoto } from "../support/photos";
import { groupIsRenamed, inDialog, noteChanges, smallPhoto, tapping, titlesOn } from "./steps";
import { untried, write, type Cast, type Scene } from "./write";

const editorOf = (wish: { id: string }): string => `/wish?itemId=${wish.id}`;

/** Ann has Boots and then a Mug, whose note changes meanwhile. */
async function twoWishes({ ann }: Cast) {
  const boots = await ann.addWish("Boots");
  const mug = await ann.addWish("Mug");
  return { boots, mug, stored: () => titlesOn(ann, ann), meanwhile: noteChanges(ann, mug) };
}

const hasPhoto = async ({ ann }: Cast): Promise<boolean> =>
  (await ann.listOf(ann)).items[1]!.photoUrl !== null;

const adding = async (cast: Cast): Promise<Pick<Scene, "stored" | "wanted" | "meanwhile">> => ({
  ...(await twoWishes(cast)),
  wanted: (title) => ["Boots", "Mug", title],
});

export const WISH_WRITES = [
  untried("POST /link-previews", "It only reads."),
  untried(
    "PUT /items/:id/link-details",
    "No tap sends it. links.spec.ts has it meet a lost reply, a left screen and an edit meanwhile.",
  ),
  write("POST /lists/:ownerId/items", "in the bar", async (cast) => ({
    ...(await adding(cast)),
    at: "/my-list",
    field: textbox(cast.page, "Add a wish"),
    control: button(cast.page, "Add"),
  })),
  write("POST /lists/:ownerId/items", "in the editor", async (cast) => ({
    ...(await adding(cast)),
    at: "/wish",
    field: textbox(cast.page, "Title"),
    control: button(cast.page, "Save"),
  })),
  write("POST /lists/:ownerId/ideas", "an idea", async ({ page, ann, bo }) => ({
    at: `/wish?ownerId=${bo.id}&kind=idea`,
    field: textbox(page, "Title"),
    control: button(page, "Save"),
    stored: async () => (await ann.listOf(bo)).ideas.map(({ title }) => title),
    wanted: (title) => [title],
    meanwhile: noteChanges(bo, await bo.addWish("Mug")),
  })),
  write("PATCH /items/:id", "a title", async (cast) => {
    const { mug, ...list } = await twoWishes(cast);
    const { page } = cast;
    return {
      ...list,
      at: editorOf(mug),
      field: textbox(page, "Title"),
      control: button(page, "Save"),
      wanted: (title) => ["Boots", title],
    };
  }),
  write("DELETE /items/:id", "a wish", async (cast) => {
    const { boots, ...list } = await twoWishes(cast);
    const { page } = cast;
    const reach = tapping(page, "Delete");
    const control = inDialog(page, "Delete wish");
    return {
      ...list,
      at: editorOf(boots),
      reach,
      control,
      retry: () => reach().then(() => control.click()),
      wanted: () => ["Mug"],
    };
  }),
  write("PUT /items/:id/photo", "a photo", async (cast) => {
    const { mug, meanwhile } = await twoWishes(cast);
    const { page } = cast;
    const reach = async (): Promise<void> => {
      await pickPhoto(page, await smallPhoto());
      await button(page, "Change photo").waitFor();
    };
    return {
      at: editorOf(mug),
      reach,
      control: button(page, "Save"),
      retry: tapping(page, "Save"),
      stored: () => hasPhoto(cast),
      wanted: () => true,
      meanwhile,
    };
  }),
  write("DELETE /items/:id/photo", "a photo", async (cast) => {
    const { mug, meanwhile } = await twoWishes(cast);
    const { page, ann } = cast;
    await ann.setPhoto(mug, await smallPhoto());
    return {
      at: editorOf(mug),
      reach: tapping(page, "Remove photo"),
      control: button(page, "Save"),
      retry: tapping(page, "Save"),
      stored: () => hasPhoto(cast),
      wanted: () => false,
      meanwhile,
    };
  }),
  write("PUT /lists/:ownerId/order", "by an arrow", async (cast) => ({
    ...(await twoWishes(cast)),
    at: "/my-list",
    reach: tapping(cast.page, "Reorder"),
    control: button(cast.page, "Move Mug up"),
    wanted: () => ["Mug", "Boots"],
  })),
  write("PUT /items/:id/received", "in the editor", async (cast) => {
    const { boots, ...list } = await twoWishes(cast);
    const { page } = cast;
    return {
      ...list,
      at: editorOf(boots),
      control: button(page, "Mark as received"),
      retry: tapping(page, "Mark as received"),
      wanted: () => ["Mug"],
    };
  }),
  write("PUT /lists/:ownerId/received", "by ticks", async (cast) => ({
    ...(await twoWishes(cast)),
    at: "/my-list",
    reach: () =>
      tapping(cast.page, "Mark received")().then(() => control(cast.page, "checkbox", /^Boots/).click()),
    control: button(cast.page, "Mark 1 as received"),
    wanted: () => ["Mug"],
  })),
  write("DELETE /items/:id/received", "Restore", async (cast) => {
    const { boots, ...list } = await twoWishes(cast);
    const { page, ann } = cast;
    await ann.call("PUT", `/items/${boots.id}/received`);
    return {
      ...list,
      at: `/received/${ann.id}`,
      reach: tapping(page, "Put back Boots"),
      control: button(page, /^Restore/),
      wanted: () => ["Boots", "Mug"],
    };
  }),
  write("POST /items/:id/wish-again", "Wish for it again", async (cast) => {
    const { boots, ...list } = await twoWishes(cast);
    const { page, ann } = cast;
    await ann.call("PUT", `/items/${boots.id}/received`);
    return {
      ...list,
      at: `/received/${ann.id}`,
      reach: tapping(page, "Put back Boots"),
      control: button(page, /^Wish for it again/),
      wanted: () => ["Mug", "Boots"],
    };
  }),
  write("POST /lists/:ownerId/nudge", "a nudge", async ({ page, ann, bo, group }) => ({
    at: `/lists/${bo.id}`,
    control: button(page, "Nudge"),
    stored: async () =>
      (await bo.call<{ notices: { kind: string }[] }>("GET", "/notices")).notices.filter(
        ({ kind }) => kind === "nudged",
      ).length,
    wanted: () => 1,
    meanwhile: groupIsRenamed(ann, group),
  })),
];
