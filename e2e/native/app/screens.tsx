// Opens everything once, to catch what only the web accepts. Whatever React complains of fails a test.
import { jest } from "@jest/globals";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import * as claims from "@/hooks/resources/claims";
import * as crashReports from "@/lib/device/crashReports";
import { expect, heading, launch, loggedErrors, person, press, screen, test } from "../support";
import { family } from "../support/family";

const PICTURE = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==",
  "base64",
);

/** These need another kind of session, and the journeys pass through them. */
const OUTSIDE_THE_TABS = ["sign-in/index", "welcome", "handed-over/index", "handed-over/take-back"];

const routeFiles = getMockContext("./app")
  .keys()
  .map((file) => file.replace(/^\.\/|\(\w+\)\/|\.tsx?$/g, ""))
  .filter((name) => !/_layout$|native-intent$/.test(name) && !OUTSIDE_THE_TABS.includes(name));

test.each(["phone", "tablet"] as const)("every screen opens on a %s", async (size) => {
  const { ann, bo, group, mug, addEvent } = await family();
  const kit = await ann.addChild({ name: "Kit", birthday: "2015-12-09" });
  const boots = await bo.addWish({
    title: "Boots",
    url: "https://shop.example/boots",
    note: "Brown",
    priceText: "80",
  });
  await Promise.all([
    bo.setPhoto(boots, PICTURE),
    ann.claim(boots),
    ann.addIdea("Atlas", bo),
    ann.addWish("Scarf"),
  ]);
  await ann.call("PUT", `/items/${(await ann.addWish("Gloves")).id}/received`);
  await ann.call("PATCH", "/me", { christmasMode: size === "tablet", background: "sunset" });
  const party = await addEvent("Party", 10);

  // By route file: its address, a text that shows once it has loaded, and a way to a part that loads later.
  const visits: Record<string, [address: string, text: string | RegExp, ...presses: (string | RegExp)[]]> = {
    index: ["/", "Family"],
    notices: ["/notices", "Bo has a new wish."],
    "groups/[groupId]/index": [`/groups/${group.id}`, "Kit"],
    "groups/[groupId]/activity": [`/groups/${group.id}/activity`, /joined/],
    "groups/[groupId]/give-to": [`/groups/${group.id}/give-to`, "Only some"],
    "shown/[groupId]": [`/shown/${group.id}`, "Only those I pick", "Change"],
    "groups/[groupId]/invite": [`/groups/${group.id}/invite`, new RegExp(group.inviteCode!.slice(0, 4))],
    "groups/[groupId]/settings": [`/groups/${group.id}/settings`, "Delete group"],
    "lists/[ownerId]": [`/lists/${bo.id}`, "Unclaim", /^Boots/],
    "my-list": ["/my-list", "Done", "Reorder"],
    claims: ["/claims", "Unclaim", /^Details of Boots/],
    events: ["/events", "Party"],
    settings: ["/settings", `Signed in as ${ann.email}`],
    children: ["/children", "Kit"],
    child: [`/child?childId=${kit.id}`, "Add a co-parent"],
    "hand-over": [`/hand-over?childId=${kit.id}`, "Hand over"],
    "child-link": ["/child-link#unknown", "You can't use this link"],
    event: [`/event?eventId=${party.id}`, "15", "Open the calendar"],
    wish: [`/wish?ownerId=${ann.id}&itemId=${mug.id}`, "Mark as received"],
    "received/[ownerId]": [`/received/${ann.id}`, "Gloves"],
    import: ["/import", "Choose a CSV or text file"],
    "new-group": ["/new-group", "Kit"],
    "join/index": ["/join", "Kit"],
    "join/[code]": ["/join/ABCD2345", "Kit"],
    password: ["/password", "Save password"],
    email: ["/email", "Save email"],
    "confirm-email": ["/confirm-email", "Send it again"],
    "sign-in/link": ["/sign-in/link?token=unknown", "Finish signing in"],
    "+not-found": ["/nowhere", "There's nothing here"],
  };
  expect(Object.keys(visits).sort()).toEqual(routeFiles.sort());

  for (const [address, text, ...presses] of Object.values(visits)) {
    await launch(ann, address, { size });
    for (const name of presses) await press(name);
    await screen.findAllByText(text);
    screen.unmount();
  }
});

test("a screen that throws is reported, and Try again leads back", async () => {
  const fault = new TypeError("Cannot draw the claims");
  const reportError = jest.spyOn(crashReports, "reportError").mockImplementation(() => undefined);
  await launch(await person("Ann"));
  await heading("Groups");

  loggedErrors.mockImplementationOnce(() => undefined);
  const broken = jest.spyOn(claims, "useMyGifts").mockImplementation(() => {
    throw fault;
  });
  router.navigate("/claims");
  await heading("Something went wrong");
  expect(reportError).toHaveBeenCalledWith(fault);
  loggedErrors.mockClear();

  broken.mockRestore();
  reportError.mockRestore();
  await press("Try again");
  expect(await screen.findByLabelText("Settings")).toBeOnTheScreen();
});
