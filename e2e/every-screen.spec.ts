import type { Page } from "@playwright/test";
import type { ChildLink } from "@shared/api";
import { LIMITS } from "@shared/limits";
import { globSync } from "tinyglobby";
import { seedSampleWith } from "@/scripts/demo/seed";
import { deviceOf } from "@/scripts/lib/device";
import { test as base, expect, expectAccessible, SCREENS, type Actor } from "./support";
import { control } from "./support/controls";
import { handOver } from "./support/hand-over";

/** The demo's family, as Maya sees it, and the ids that addresses need. */
interface World {
  maya: Actor;
  groupId: string;
  inviteCode: string | null;
  roseId: string;
  lilyId: string;
  wishId: string;
  childLinkToken: string;
}

interface Visit {
  address: (world: World) => string;
  /** A text that is only there once the screen has its data. */
  shows: string;
  /** The button that leaves. A tab needs none, and nothing lies behind signing in. */
  wayBack?: string;
  /** Left out: Maya. */
  as?: "nobody" | "newcomer" | "child";
}

/** By file in app/. */
const VISITS: Record<string, Visit> = {
  "(tabs)/(home)/index": { address: () => "/", shows: "The Bennetts" },
  "(tabs)/(home)/groups/[groupId]/index": {
    address: ({ groupId }) => `/groups/${groupId}`,
    shows: "Grandma Rose",
    wayBack: "Back",
  },
  "(tabs)/(home)/groups/[groupId]/activity": {
    address: ({ groupId }) => `/groups/${groupId}/activity`,
    shows: "Today",
    wayBack: "Back",
  },
  "(tabs)/(home)/groups/[groupId]/give-to": {
    address: ({ groupId }) => `/groups/${groupId}/give-to`,
    shows: "Only some",
    wayBack: "Back",
  },
  "shown/[groupId]": { address: ({ groupId }) => `/shown/${groupId}`, shows: "It sees", wayBack: "Back" },
  "(tabs)/(home)/groups/[groupId]/invite": {
    address: ({ groupId }) => `/groups/${groupId}/invite`,
    shows: "Copy",
    wayBack: "Back",
  },
  "(tabs)/(home)/groups/[groupId]/settings": {
    address: ({ groupId }) => `/groups/${groupId}/settings`,
    shows: "Rename",
    wayBack: "Back",
  },
  "(tabs)/(home)/lists/[ownerId]": {
    address: ({ roseId }) => `/lists/${roseId}`,
    shows: "Claimed by",
    wayBack: "Back",
  },
  "(tabs)/(home)/notices": { address: () => "/notices", shows: "Today", wayBack: "Back" },
  "(tabs)/my-list": { address: () => "/my-list", shows: "Mark received" },
  "(tabs)/claims": { address: () => "/claims", shows: "A big book about sharks" },
  "(tabs)/events": { address: () => "/events", shows: "Lily's birthday" },
  "(tabs)/settings": { address: () => "/settings", shows: "Appearance" },
  "received/[ownerId]": { address: ({ maya }) => `/received/${maya.id}`, shows: "Teapot", wayBack: "Back" },
  import: { address: () => "/import", shows: "Choose a CSV or text file", wayBack: "Close" },
  children: { address: () => "/children", shows: "Lily", wayBack: "Back" },
  child: { address: ({ lilyId }) => `/child?childId=${lilyId}`, shows: "Tom", wayBack: "Close" },
  "child-link": {
    address: ({ childLinkToken }) => `/child-link#${childLinkToken}`,
    shows: "Look after Finn",
    wayBack: "Close",
  },
  "hand-over": {
    address: ({ lilyId }) => `/hand-over?childId=${lilyId}`,
    shows: "Lily can then",
    wayBack: "Close",
  },
  "handed-over/index": { address: () => "/handed-over", shows: "Hi, Lily!", as: "child" },
  "handed-over/take-back": {
    address: () => "/handed-over/take-back",
    shows: "All done?",
    wayBack: "Close",
    as: "child",
  },
  wish: {
    address: ({ maya, wishId }) => `/wish?ownerId=${maya.id}&itemId=${wishId}`,
    shows: "Price",
    wayBack: "Close",
  },
  event: { address: ({ groupId }) => `/event?groupId=${groupId}`, shows: "Repeats yearly", wayBack: "Close" },
  "new-group": { address: () => "/new-group", shows: "Lily", wayBack: "Close" },
  "join/index": { address: () => "/join", shows: "Invite code", wayBack: "Close" },
  "join/[code]": {
    address: ({ inviteCode }) => `/join/${inviteCode}`,
    shows: "invited to “The Bennetts”",
    wayBack: "Close",
  },
  password: { address: () => "/password", shows: "New password", wayBack: "Close" },
  email: { address: () => "/email", shows: "New email", wayBack: "Close" },
  "confirm-email": { address: () => "/confirm-email", shows: "Six-digit code", wayBack: "Close" },
  "+not-found": { address: () => "/no-such-page", shows: "nothing here", wayBack: "Back to the start" },
  "sign-in/index": { address: () => "/sign-in", shows: "Password", as: "nobody" },
  "sign-in/link": {
    address: () => "/sign-in/link#a-token",
    shows: "Finish signing in",
    wayBack: "Sign in another way",
    as: "nobody",
  },
  welcome: { address: () => "/welcome", shows: "Your name", wayBack: "Sign out", as: "newcomer" },
};

async function seedWorld(person: (name: string) => Promise<Actor>): Promise<World> {
  const { people, children, groups } = await seedSampleWith(person);
  const { maya, rose } = people;
  const wish = await maya.addWish("Walking boots");
  await maya.call("PUT", `/items/${(await maya.addWish("Teapot")).id}/received`);
  const finn = await rose.addChild({ name: "Finn", groupIds: [] });
  const link = await rose.call<ChildLink>("POST", `/children/${finn.id}/links`, { kind: "co-parent" });
  return {
    maya,
    groupId: groups.family.id,
    inviteCode: groups.family.inviteCode,
    roseId: rose.id,
    lilyId: children.lily.id,
    wishId: wish.id,
    childLinkToken: link.token,
  };
}

let seeded: Promise<World> | undefined;

// A fixture of the worker would start new workers for this file.
const test = base.extend<{ world: World }>({
  world: async ({ person }, provide) => provide(await (seeded ??= seedWorld(person))),
});

// One worker takes the whole file, and so seeds once.
test.describe.configure({ mode: "default" });

/** Words and controls that reach past the window's side, other than in a strip that scrolls sideways. */
const overflowing = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const inStrip = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === "auto" || inStrip(element.parentElement));
    return [...document.querySelectorAll("[dir], [role], input, textarea")]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > window.innerWidth + 1) && !inStrip(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

test("a name that is one long word pushes nothing off a small phone", async ({ person, open }) => {
  const pat = await person("P".repeat(LIMITS.personName));
  await pat.createGroup("F".repeat(LIMITS.groupName));
  const kit = await pat.addChild({ name: "K".repeat(LIMITS.personName), birthday: "2015-12-09" });
  const page = await open(pat, "/event", { size: "smallPhone" });
  await control(page, "button", /^Person/).click();
  await control(page, "radio", kit.name).click();
  await expect(control(page, "button", "Use birthday")).toBeVisible();
  expect(await overflowing(page)).toEqual([]);
});

test("the screen after a crash is accessible, and leads out on a phone on its side", async ({
  world,
  browser,
}) => {
  // Not `open`, which fails a test whose page logs an error.
  const device = await browser.newContext(
    await deviceOf(world.maya, { viewport: { width: 568, height: 220 } }),
  );
  const page = await device.newPage();
  await page.route("**/api/children", (route) =>
    route.fulfill({ json: { children: [{ id: world.lilyId }] } }),
  );
  await page.goto("/children");
  await expect(control(page, "heading", "Something went wrong")).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await page.mouse.wheel(0, 500);
  await expect(control(page, "button", "Back to the start")).toBeInViewport({ ratio: 1 });
  await control(page, "button", "Back to the start").click();
  await expect(control(page, "heading", "Groups")).toBeVisible();
  await device.close();
});

test("every route in app/ is visited here", () => {
  const routes = globSync("**/*.tsx", { cwd: "app", ignore: "**/_layout.tsx" });
  expect(Object.keys(VISITS).sort()).toEqual(routes.map((file) => file.replace(/\.tsx$/, "")).sort());
});

for (const [route, { address, shows, wayBack, as }] of Object.entries(VISITS)) {
  test(`${route} is accessible, fits a small phone and can be left`, async ({
    world,
    person,
    open,
    allowFailure,
  }) => {
    const visitor = as === "newcomer" ? await person("") : as === "nobody" ? null : world.maya;
    const page = await open(visitor, as === "child" ? `/hand-over?childId=${world.lilyId}` : address(world), {
      size: "smallPhone",
      reducedMotion: "reduce",
    });
    if (as === "child") {
      // The parent's requests may be under way at the hand-over.
      allowFailure(403);
      await handOver(page);
      await page.goto(address(world));
    }
    const showing = page.getByText(shows).filter({ visible: true }).first();
    await expect(showing).toBeVisible();
    await expectAccessible(page);
    expect(await overflowing(page)).toEqual([]);

    await page.setViewportSize(SCREENS.desktop);
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(showing).toBeVisible();
    await expectAccessible(page);

    if (wayBack) {
      const opened = page.url();
      await control(page, "button", wayBack).click();
      await expect(page).not.toHaveURL(opened);
      await expect(page.getByRole("heading", { level: 1 }).first()).toBeVisible();
    } else if (!as) {
      await expect(control(page, "tab", "Groups")).toBeVisible();
    }
  });
}
