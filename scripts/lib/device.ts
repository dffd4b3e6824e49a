import type { BrowserContextOptions } from "@playwright/test";
import type { Actor } from "./actor";
import { SCREENS, type ScreenName } from "./screens";

export interface DeviceOptions extends BrowserContextOptions {
  /** Left out: a phone. */
  size?: ScreenName;
}

/** What the web app leaves in storage after a sign-in; see lib/tokenStore.web.ts. */
export async function signedInStorage(
  person: Actor,
  origin = person.serverUrl,
): Promise<NonNullable<BrowserContextOptions["storageState"]>> {
  const { token } = await person.newSession();
  const account = { name: "gift-list.account", value: JSON.stringify({ userId: person.id, token }) };
  return { cookies: [], origins: [{ origin, localStorage: [account] }] };
}

/** The options for a browser context that stands for one person's device, or with null for a new one. */
export async function deviceOf(
  person: Actor | null,
  { size = "phone", ...options }: DeviceOptions = {},
): Promise<BrowserContextOptions> {
  return {
    viewport: SCREENS[size],
    storageState: person ? await signedInStorage(person) : undefined,
    ...options,
  };
}
