import { jest } from "@jest/globals";
import { expect, launch, person, screen, test, user, waitFor } from "./support";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));

const press = async (name: string) => user.press(await screen.findByRole("button", { name }));

test("with photo access denied, a wish is saved without a photo", async () => {
  const ann = await person("Ann");
  await launch(ann, "/my-list");
  await press("New wish");
  await user.type(await screen.findByLabelText("Title"), "Blue mug");
  await press("Add a photo");
  await screen.findByText(/may not use your photos/);
  await press("Save");

  await screen.findByRole("button", { name: "Blue mug" });
  expect((await ann.listOf(ann)).items).toMatchObject([{ title: "Blue mug", photoUrl: null }]);
});

test("wishes are reordered without dragging", async () => {
  const ann = await person("Ann");
  for (const title of ["Atlas", "Boots"]) await ann.addWish(title);
  await launch(ann, "/my-list");
  await press("Reorder");
  await press("Move Boots up");
  await waitFor(async () =>
    expect((await ann.listOf(ann)).items).toMatchObject([{ title: "Boots" }, { title: "Atlas" }]),
  );
});
