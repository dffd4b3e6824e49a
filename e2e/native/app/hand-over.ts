import { jest } from "@jest/globals";
import { Image } from "expo-image";
import { router } from "expo-router";
import { expect, heading, launch, press, screen, test, typeInto, waitFor } from "../support";
import { registeredTasks } from "../support/backgroundTasks";
import { family } from "../support/family";
import { expectStored, quitApp, storedEntries } from "../support/lifecycle";
import { setConnected } from "../support/network";
import { centre, tapNotification } from "../support/notifications";

test("a child tries every way out, and finds only their wishes", async () => {
  const { ann, bo, addEvent } = await family();
  const kit = await ann.addChild("Kit");
  await ann.claim(await ann.addWish("Red kite", kit), { purchased: true });
  await ann.addWish({ title: "Secret bike", groupIds: [] }, kit);
  await bo.addIdea("Puppet theatre", kit);
  await addEvent("Surprise party", 10);
  const secrets = ["Secret bike", "Puppet theatre", "Surprise party", "claimer", ann.email];
  await launch(ann, `/my-list?child=${kit.id}`);
  await expectStored(...secrets, "announcedUntil");
  await waitFor(() => expect(centre.scheduled).not.toEqual([]));
  await bo.addWish("Scarf");
  await waitFor(() => expect(centre.delivered).toHaveLength(1));
  const [notification] = centre.delivered;
  const clearImages = jest.spyOn(Image, "clearDiskCache").mockClear();

  async function expectOnlyWishes(): Promise<void> {
    await heading("Hi, Kit!");
    await screen.findByRole("button", { name: "Red kite" });
    await expectStored("Red kite");
    const stored = JSON.stringify(await storedEntries());
    expect(secrets.filter((text) => stored.includes(text) || screen.queryByText(new RegExp(text)))).toEqual(
      [],
    );
    expect(screen.queryByLabelText("My claims")).toBeNull();
    expect([...centre.scheduled, ...centre.delivered, ...registeredTasks]).toEqual([]);
  }

  await press("Hand the phone to Kit");
  await typeInto("PIN", "2412");
  await press("Hand over");
  await expectOnlyWishes();
  expect(clearImages).toHaveBeenCalled();
  expect(router.canGoBack()).toBe(false);

  await bo.addWish("Boots");
  tapNotification(notification!);
  router.navigate("/claims");
  await expectOnlyWishes();

  for (const isConnected of [false, true]) {
    await quitApp();
    setConnected(isConnected);
    await launch(null, isConnected ? `/lists/${kit.id}` : "/notices");
    await expectOnlyWishes();
  }

  await press("Take the phone back");
  await typeInto("PIN", "1234");
  await press("Take back");
  await screen.findByText("That is not the PIN. 4 tries left.");
  await typeInto("PIN", "2412");
  await press("Take back");
  await heading("Groups");
  await waitFor(() => expect(centre.scheduled).not.toEqual([]));
});
