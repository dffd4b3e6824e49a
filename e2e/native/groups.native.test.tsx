import { jest } from "@jest/globals";
import { Share } from "react-native";
import { expect, launch, person, press, resizeTo, screen, test, typeInto } from "./support";

test("a new group's invitation has a QR code and goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await launch(await person("Ann"));
  await press("Create a group");
  await typeInto("Group name", "Family");
  await press("Create group");
  await press("Invite people");
  expect(await screen.findByLabelText("QR code of the invite link")).toBeOnTheScreen();

  await press("Share invitation");
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Join Family .*\/join\/\w{8}\n/) });
});

test("an invite link joins, and a list opened upright stays open when the device turns", async () => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  await ann.addWish("Blue mug");
  await launch(bo, `/join/${(await ann.createGroup("Family")).inviteCode}`);
  await press("Join group");
  await press(/^Ann, 1 wish/);
  await screen.findByText("Blue mug");
  expect(screen.queryByRole("heading", { name: "Family" })).toBeNull();

  await resizeTo("tablet");
  expect(await screen.findByRole("heading", { name: "Family" })).toBeOnTheScreen();
  expect(screen.getByText("Blue mug")).toBeOnTheScreen();
});
