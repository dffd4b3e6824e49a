import { afterEach, expect, jest } from "@jest/globals";
import { act, configure, render, screen, userEvent } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Dimensions, Linking } from "react-native";
import { saveAccount } from "@/lib/session/tokenStore";
import ExpoLinking from "@/node_modules/expo-linking/build/ExpoLinking";
import { SAMPLE_PASSWORD, type Actor } from "@/scripts/lib/actor";
import { SCREENS, type ScreenName } from "@/scripts/lib/screens";
import { addPerson } from "../../support/people";
import { sharedServer } from "../../support/shared-server";
import { wipeApp } from "./lifecycle";
import { requests, setConnected } from "./network";
import { resetCentre } from "./notifications";

export { expect, screen };
export { test } from "@jest/globals";
export { waitFor, within } from "@testing-library/react-native";
export { freshEmail, type Actor } from "@/scripts/lib/actor";

configure({ asyncUtilTimeout: 20_000 });

/** Presses and types as a person does. */
export const user = userEvent.setup();

export const press = async (name: string | RegExp, role = "button"): Promise<void> =>
  user.press(await screen.findByRole(role, { name }));

export const heading = (name: string) => screen.findByRole("heading", { name });

export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function typeCredentials(email: string): Promise<void> {
  await typeInto("Email", email);
  await typeInto("Password", SAMPLE_PASSWORD);
}

export const openTab = async (name: string): Promise<void> => user.press(await screen.findByLabelText(name));

/** Gives someone an account. With an empty name, the app will ask for one. */
export const person = (name: string): Promise<Actor> => addPerson(sharedServer(), name);

/** Rotates or resizes the device. */
export async function resizeTo(size: ScreenName): Promise<void> {
  const metrics = { ...SCREENS[size], scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Starts the app by a giftlist:// link, signed in as the person; with null, as the phone was left. */
export async function launch(
  who: Actor | null,
  path = "/",
  { size = "phone" }: { size?: ScreenName } = {},
): Promise<void> {
  if (who) await saveAccount({ userId: who.id, token: await sharedServer().addSession(who.id) });
  await resizeTo(size);
  // iOS is asked for the link that opened the app through Expo, and Android through React Native.
  const link = `giftlist:/${path}`;
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  // Not renderRouter: it stops the clock. A real server answers in its own time, and so outside act().
  render(<ExpoRoot context={getMockContext("./app")} />);
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Whatever is in it when a test ends fails that test. */
export const loggedErrors = jest.spyOn(console, "error");

afterEach(async () => {
  await wipeApp();
  resetCentre();
  setConnected(true);
  requests.length = 0;
  const logged = loggedErrors.mock.calls.map(([message]) => String(message));
  // So that no test passes on a call that another made.
  jest.clearAllMocks();
  expect(logged).toEqual([]);
});
