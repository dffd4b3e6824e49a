import { jest } from "@jest/globals";
import { appQueryClient } from "@/lib/api/queryCache";
import { expect, launch, openTab, press, screen, test, waitFor } from "../support";
import { family } from "../support/family";
import { expectStored, quitApp } from "../support/lifecycle";
import { detour, requests, setConnected } from "../support/network";

test("after a cold start, lists, claims and events are readable and writes wait for the network", async () => {
  const { ann, bo, mug, addEvent } = await family();
  await ann.addWish("Scarf");
  await bo.claim(mug);
  await addEvent("Party", 10);
  await launch(bo, "/settings");
  await expectStored("Scarf", "Party", '\\"members\\"', '\\"people\\"');
  await quitApp();

  setConnected(false);
  await launch(null);
  await screen.findByText("Offline");
  await openTab("My claims");
  await screen.findByText("Blue mug");
  await openTab("Events");
  await screen.findByRole("button", { name: /^Party/ });
  await openTab("Groups");
  await press(/^Family/);
  await press(/^Ann/);
  await screen.findByRole("button", { name: "Claim Scarf" });

  await press("Blue mug purchased", "checkbox");
  await screen.findByText("You're offline.");
  expect(screen.getByRole("checkbox", { name: "Blue mug purchased" })).not.toBeChecked();

  await ann.addWish("Boots");
  setConnected(true);
  await screen.findByRole("button", { name: "Claim Boots" });
  expect(screen.queryByText("Offline")).toBeNull();
});

test("a change made while a first load travels and the socket is down still shows", async () => {
  const { ann, bo } = await family();
  const invalidate = jest.spyOn(appQueryClient, "invalidateQueries");
  detour(`GET /lists/${ann.id}`, async (send) => {
    const reply = await send();
    setConnected(false);
    await screen.findByText("Offline");
    await ann.addWish("Scarf");
    invalidate.mockClear();
    setConnected(true);
    // This is how the app answers the socket's return.
    await waitFor(() => expect(invalidate).toHaveBeenCalledWith());
    return reply;
  });
  await launch(bo, `/lists/${ann.id}`);
  expect(await screen.findByRole("button", { name: "Claim Scarf" })).toBeOnTheScreen();
});

test("in a crowd, 30 lists are fetched ahead, claims first, and a signal fetches only the one that changed", async () => {
  const { ann, bo, group } = await family();
  const children = [];
  for (let count = 1; count <= 35; count += 1) children.push(await ann.addChild(`Child ${count}`));
  const wishes = await Promise.all(children.map((child) => ann.addWish("Kite", child)));
  await bo.claim(wishes.at(-1)!);
  const fetched = (path: string) =>
    requests.map(({ line }) => line).filter((line) => line.startsWith(`GET ${path}`));

  await launch(bo, "/settings");
  await waitFor(() => expect(fetched("/groups/")).not.toEqual([]));
  expect(fetched("/lists/")[0]).toBe(`GET /lists/${children.at(-1)!.id}`);
  expect(new Set(fetched("/lists/")).size).toBe(30);

  await expectStored("inviteUrl");
  requests.length = 0;
  await ann.call("PATCH", `/groups/${group.id}`, { name: "Cousins" });
  await ann.addWish("Scarf", children.at(-1));
  await expectStored("Cousins");
  await expectStored("Scarf");
  expect([...fetched("/lists/"), ...fetched("/people"), ...fetched("/groups/")]).toEqual([
    `GET /lists/${children.at(-1)!.id}`,
  ]);
});
