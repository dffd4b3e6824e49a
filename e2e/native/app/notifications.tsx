import type { Me } from "@shared/api";
import { format } from "date-fns/format";
import { AndroidImportance, type DateTriggerInput } from "expo-notifications";
import { Linking } from "react-native";
import "@/lib/push/backgroundRefresh";
import { currentPreferences } from "@/lib/session/preferences";
import { expect, heading, launch, openTab, person, press, screen, test, typeInto, waitFor } from "../support";
import { registeredTasks, runBackgroundTasks } from "../support/backgroundTasks";
import { family, inDays } from "../support/family";
import { keychain } from "../support/keychain";
import { moveAppTo, quitApp } from "../support/lifecycle";
import { mailedToken } from "../support/mail";
import { requests, setConnected } from "../support/network";
import { centre, tapNotification } from "../support/notifications";

const scheduled = () =>
  centre.scheduled
    .map(
      ({ trigger, content }) =>
        `${format((trigger as DateTriggerInput).date, "yyyy-MM-dd HH:mm")} ${content.title}`,
    )
    .sort();
const delivered = () => centre.delivered.map(({ content }) => content.body);

const expectScheduled = (...lines: string[]) => waitFor(() => expect(scheduled()).toEqual(lines));
const expectDelivered = (...bodies: string[]) => waitFor(() => expect(delivered()).toEqual(bodies));
const remindersOf = (title: string, days: number) =>
  [days - 7, days].map((day) => `${inDays(day)} 09:00 ${title}`);

/** From here on, a new notice is news. */
const listening = () =>
  waitFor(() => {
    expect(centre.permission).toBe("granted");
    expect(currentPreferences().announcedUntil).toBeDefined();
  });

test("acceptance check 8: an event ten days ahead is reminded of at 09:00 in three days and on the day", async () => {
  const { bo } = await family();
  await launch(bo, "/events");

  await press("Add an event");
  await typeInto("Title", "Housewarming");
  await typeInto("Date", inDays(10));
  await press("Other", "radio");
  await press("Save event");

  await expectScheduled(`${inDays(3)} 09:00 Housewarming`, `${inDays(10)} 09:00 Housewarming`);
  expect(centre.scheduled.map(({ content }) => content.body)).toEqual([
    "In one week · Family",
    "Today · Family",
  ]);
  for (const { trigger } of centre.scheduled)
    // Below HIGH, Android shows no banner.
    expect(centre.channels[(trigger as DateTriggerInput).channelId!]?.importance).toBe(
      AndroidImportance.HIGH,
    );
});

test("reminders follow other people's changes, and my own switch", async () => {
  const { ann, bo, addEvent } = await family();
  const party = await addEvent("Party", 10);
  await launch(bo, "/settings");
  await expectScheduled(...remindersOf("Party", 10));

  await ann.call("PATCH", `/events/${party.id}`, { title: "Picnic", date: inDays(20) });
  await expectScheduled(...remindersOf("Picnic", 20));

  await press(/^Event reminders/, "switch");
  await expectScheduled();
  await press(/^Event reminders/, "switch");
  await expectScheduled(...remindersOf("Picnic", 20));

  await ann.call("DELETE", `/events/${party.id}`);
  await expectScheduled();
});

test("the nearest 60 reminders are scheduled, and filled up on returning to the front", async () => {
  const { bo, addEvent } = await family();
  const days = Array.from({ length: 35 }, (_, index) => 10 + index * 10);
  await Promise.all(days.map((day) => addEvent("Party", day)));
  const nearest = days.slice(0, 30).flatMap((day) => remindersOf("Party", day));
  await launch(bo, "/settings");
  await expectScheduled(...nearest);

  moveAppTo("background");
  centre.scheduled = [];
  moveAppTo("active");
  await expectScheduled(...nearest);
});

test("the device registers a token of its own, and permission is asked once there is a group", async () => {
  const bo = await person("Bo");
  await launch(bo, "/settings");
  await screen.findByRole("button", { name: "Allow notifications" });
  await waitFor(() =>
    expect(requests).toContainEqual({
      line: "PATCH /me",
      body: expect.stringMatching(/"pushToken":"local:/),
    }),
  );
  expect(centre.prompts).toBe(0);

  await bo.createGroup("Work");
  await screen.findByText("Reminders come to this device at 09:00.");
  expect(centre.prompts).toBe(1);
});

test("with permission denied, reminders show in Events and Settings says how to enable them", async () => {
  const { bo, addEvent } = await family();
  await addEvent("Party", 10);
  centre.answer = "denied";
  await launch(bo, "/events");
  expect(await screen.findByRole("button", { name: /^Party.*Reminders .* and / })).toBeOnTheScreen();

  await openTab("Settings");
  await press("Open device settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(scheduled()).toEqual([]);

  moveAppTo("background");
  centre.permission = "granted";
  moveAppTo("active");
  await expectScheduled(...remindersOf("Party", 10));
  expect(centre.prompts).toBe(1);
});

test("the server is told when this phone reminds, and when it no longer may", async () => {
  const { bo } = await family();
  await bo.call("POST", "/auth/magic-link", { email: bo.email });
  await bo.call("POST", "/auth/magic-link/redeem", { token: await mailedToken(bo.email) });
  const expectMe = (facts: Partial<Me>) =>
    waitFor(async () => expect(await bo.call<Me>("GET", "/me")).toMatchObject(facts));
  await launch(bo, "/settings");
  await expectMe({ phoneReminds: true, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone });

  await quitApp();
  centre.permission = "denied";
  await runBackgroundTasks();
  await expectMe({ phoneReminds: false });
});

test("a notice is shown live and once, those from before sign-in never, and a tap opens its list", async () => {
  const { ann, bo } = await family();
  await launch(bo, "/settings");
  await listening();

  await ann.addWish("Scarf");
  await expectDelivered("Ann added 2 wishes.");
  await quitApp();
  tapNotification(centre.delivered[0]!);
  await launch(null);
  await screen.findByRole("button", { name: "Claim Scarf" });

  await ann.call("POST", `/lists/${bo.id}/nudge`, { groupId: (await bo.createGroup("Work", [ann])).id });
  await waitFor(() => expect(delivered()).toContainEqual(expect.stringMatching(/would love more ideas/)));
  expect(delivered().filter((body) => body === "Ann added 2 wishes.")).toHaveLength(1);
});

test("a notification about a claim names neither gift nor person, and opens the notice that does", async () => {
  const { ann, bo, mug } = await family();
  await bo.claim(mug);
  await launch(bo, "/settings");
  await listening();

  await ann.call("DELETE", `/items/${mug.id}`);
  await expectDelivered("An item you claimed was removed.");
  expect(JSON.stringify(centre.delivered)).not.toMatch(new RegExp(`Ann|mug|${ann.id}`));

  tapNotification(centre.delivered[0]!);
  await heading("Notices");
  expect(await screen.findByText(/Blue mug/)).toBeOnTheScreen();
});

test("many notices that were missed come as one on the return", async () => {
  const { ann, bo } = await family();
  const { id } = await ann.createGroup("Work", [bo]);
  await launch(bo, "/settings");
  await listening();

  setConnected(false);
  await screen.findByText("Offline");
  for (const name of ["Office", "Team", "Crew", "Firm"]) await ann.call("PATCH", `/groups/${id}`, { name });
  setConnected(true);
  await expectDelivered("There are several new notices about your lists and groups.");
});

test("with the app closed, a background fetch brings notices and reminders, or ends a refused session", async () => {
  const { ann, bo, addEvent } = await family();
  await launch(bo, "/settings");
  await listening();
  await waitFor(() => expect(registeredTasks.size).toBe(1));
  await quitApp();

  await ann.addWish("Scarf");
  await addEvent("Party", 10);
  await runBackgroundTasks();
  await quitApp();
  await runBackgroundTasks();
  expect(delivered()).toEqual(["Ann added 2 wishes."]);
  expect(scheduled()).toEqual(remindersOf("Party", 10));

  await quitApp();
  await bo.call("DELETE", "/me");
  await runBackgroundTasks();
  expect([...delivered(), ...scheduled(), ...keychain, ...registeredTasks]).toEqual([]);
});
