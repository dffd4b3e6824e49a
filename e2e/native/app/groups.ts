import { jest } from "@jest/globals";
import { BackHandler, Platform, Share } from "react-native";
import {
  expect,
  freshEmail,
  heading,
  launch,
  openTab,
  person,
  press,
  resizeTo,
  screen,
  test,
  typeCredentials,
  typeInto,
} from "../support";
import { family } from "../support/family";

test("a giftlist:// invite link leads someone new through sign-up and into the group", async () => {
  const { group } = await family();
  await launch(null, `/join/${group.inviteCode}`);
  await screen.findByText(/^You've been invited/);
  await typeCredentials(freshEmail());
  await press("Sign up");
  await typeInto("Your name", "Cy");
  await press("Continue");

  await press("Join group");
  await heading("Family");
  expect(await screen.findByRole("button", { name: /^Ann/ })).toBeOnTheScreen();
});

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

test("a list opened upright stays open, beside its group, when the device turns", async () => {
  const { bo, group } = await family();
  await launch(bo, `/groups/${group.id}`);
  await press(/^Ann/);
  await screen.findByText("Blue mug");
  expect(screen.queryByRole("heading", { name: "Family" })).toBeNull();

  await resizeTo("tablet");
  await heading("Family");
  expect(await screen.findByText("Blue mug")).toBeOnTheScreen();
});

test("the system's Back closes a list that was opened beside its group, or from My claims", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const goBack = async (): Promise<void> =>
    Platform.OS === "android" ? void listen.mock.lastCall?.[1]({} as never) : press("Back");
  const { ann, bo, group } = await family();
  await bo.claim(await ann.addWish("Kite"));
  await launch(bo, `/groups/${group.id}?person=${ann.id}`, { size: "tablet" });
  await screen.findByText("Blue mug");
  await resizeTo("phone");
  await goBack();
  await heading("Family");

  await openTab("My claims");
  await press("Open Ann's list");
  await screen.findByText("Blue mug");
  await goBack();
  await heading("My claims");
});
