import { button } from "../support/controls";
import { textbox } from "../support/lists";
import { noteChanges, titlesOn } from "./steps";
import { untried, write } from "./write";

export const IMPORT_WRITES = [
  untried("POST /drafts", "It saves nothing."),
  write("POST /lists/:ownerId/imports", "a pasted list", async ({ page, ann }) => ({
    at: "/my-list",
    reach: () => textbox(page, "Add a wish").fill("- Kite\n- Atlas"),
    control: button(page, "Add 2 wishes"),
    stored: () => titlesOn(ann, ann),
    wanted: () => ["Mug", "Kite", "Atlas"],
    meanwhile: noteChanges(ann, await ann.addWish("Mug")),
  })),
];
