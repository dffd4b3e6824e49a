import { jest } from "@jest/globals";
import axios from "axios";
import { Image } from "expo-image";
import { expect, heading, launch, person, press, screen, test, waitFor } from "../support";
import { registeredTasks } from "../support/backgroundTasks";
import { family } from "../support/family";
import { keychain } from "../support/keychain";
import { expectStored, storedEntries } from "../support/lifecycle";
import { mailedToken } from "../support/mail";
import { centre } from "../support/notifications";

test("a mailed link that the browser hands on signs its owner in", async () => {
  const ann = await person("Ann");
  // Sent with her own session, this would ask to confirm the address.
  await axios.post(`${ann.serverUrl}/api/auth/magic-link`, { email: ann.email });
  await launch(null, `/sign-in/link?token=${await mailedToken(ann.email)}`);
  await press("Continue");
  await press("Yes, it's mine");
  expect(await heading("Forgot your password?")).toBeOnTheScreen();
});

test("signing out leaves nothing in the keychain, storage, image cache or notifications", async () => {
  const { ann, bo, mug, addEvent } = await family();
  await bo.claim(mug);
  await addEvent("Party", 10);
  await launch(bo, "/settings");
  await expectStored("Blue mug", "Party", "announcedUntil");
  await waitFor(() => expect(centre.scheduled).toHaveLength(2));
  await ann.addWish("Scarf");
  await waitFor(() => expect(centre.delivered).toHaveLength(1));
  const imageCaches = [jest.spyOn(Image, "clearMemoryCache"), jest.spyOn(Image, "clearDiskCache")];

  await press("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
  await waitFor(async () =>
    expect([
      ...keychain,
      ...(await storedEntries()),
      ...centre.scheduled,
      ...centre.delivered,
      ...registeredTasks,
    ]).toEqual([]),
  );
  for (const clear of imageCaches) expect(clear).toHaveBeenCalled();
});

test("a session that the server has ended leads to Sign in", async () => {
  const ann = await person("Ann");
  await launch(ann);
  await heading("Groups");

  await ann.call("PUT", "/me/password", { password: "another-password", currentPassword: ann.password });
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
