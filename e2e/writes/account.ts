import type { Locator, Page } from "@playwright/test";
import type { Group, Me } from "@shared/api";
import { freshEmail, SAMPLE_PASSWORD, type Actor } from "../support";
import { button, control } from "../support/controls";
import { textbox } from "../support/lists";
import { noteChanges, smallPhoto, tapping } from "./steps";
import { untried, write, type Cast, type Scene } from "./write";

const me = ({ ann }: Cast): Promise<Me> => ann.call("GET", "/me");

/** On Ann's other device. */
const settingChanges = (cast: Cast): Scene["meanwhile"] => ({
  edit: () => cast.ann.call("PATCH", "/me", { notifyEvents: false }),
  read: async () => (await me(cast)).notifyEvents,
});

const signsIn = (anyone: Actor, credentials: object): Promise<boolean> =>
  anyone.call("POST", "/auth/sign-in", credentials).then(
    () => true,
    () => false,
  );

/** A step of signing in, which has worked once the screen shows this. Its retry is the same button. */
const signingIn = (page: Page, submit: string, outcome: Locator, otherStep: string): Scene => ({
  as: null,
  at: "/sign-in",
  control: button(page, submit),
  retry: tapping(page, submit),
  leave: tapping(page, otherStep),
  stored: () => outcome.isVisible(),
  readsScreen: true,
  wanted: () => true,
});

async function enterCredentials(page: Page, email: string): Promise<void> {
  await textbox(page, "Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(SAMPLE_PASSWORD);
}

const NOBODY_ELSE = { editMeanwhile: "Signing in edits nothing that someone else could." };

export const ACCOUNT_WRITES = [
  write("PATCH /me", "a name", async (cast) => ({
    at: "/settings",
    field: textbox(cast.page, "Display name"),
    control: button(cast.page, "Save name"),
    stored: async () => (await me(cast)).displayName,
    wanted: (name) => name,
    meanwhile: settingChanges(cast),
  })),
  write("PATCH /me", "a switch", async (cast) => ({
    at: "/settings",
    control: control(cast.page, "switch", /^Group activity/),
    stored: async () => (await me(cast)).notifyActivity,
    wanted: () => false,
    meanwhile: settingChanges(cast),
  })),
  write("PUT /me/avatar", "a photo", async (cast) => ({
    at: "/settings",
    // Every file picker that opens is answered, so a second one would send a second photo.
    reach: async () => {
      const file = { name: "me.jpg", mimeType: "image/jpeg", buffer: await smallPhoto() };
      cast.page.removeAllListeners("filechooser").on("filechooser", (picker) => void picker.setFiles(file));
    },
    control: button(cast.page, "Add a photo"),
    stored: async () => (await me(cast)).avatarUrl !== null,
    wanted: () => true,
    meanwhile: settingChanges(cast),
  })),
  write("DELETE /me/avatar", "a photo", async (cast) => {
    const form = new FormData();
    form.append("photo", new Blob([new Uint8Array(await smallPhoto())]), "me.jpg");
    await cast.ann.call("PUT", "/me/avatar", form);
    return {
      at: "/settings",
      control: button(cast.page, "Remove photo"),
      stored: async () => (await me(cast)).avatarUrl,
      wanted: () => null,
      meanwhile: settingChanges(cast),
    };
  }),
  write("PUT /me/password", "a password", async (cast) => {
    const { page, ann } = cast;
    const words: Scene["words"] = ["ribbons and bow", "ribbons and bows"];
    return {
      at: "/password",
      reach: () => page.getByLabel("Current password", { exact: true }).fill(ann.password),
      field: page.getByLabel("New password", { exact: true }),
      words,
      control: button(page, "Save password"),
      stored: () => Promise.all(words.map((password) => signsIn(ann, { email: ann.email, password }))),
      wanted: (password) => words.map((word) => word === password),
      meanwhile: settingChanges(cast),
    };
  }),
  write("PUT /me/email", "an address", async (cast) => ({
    at: "/email",
    reach: () => cast.page.getByLabel("Current password", { exact: true }).fill(cast.ann.password),
    field: textbox(cast.page, "New email"),
    words: [freshEmail(), freshEmail()],
    control: button(cast.page, "Save email"),
    stored: async () => (await me(cast)).email,
    wanted: (email) => email,
    meanwhile: settingChanges(cast),
  })),
  write("DELETE /me", "an account", async ({ page, ann, bo, group }) => ({
    at: "/settings",
    reach: tapping(page, "Delete account"),
    control: button(page, "Delete my account"),
    settlesAs: page.getByText("Your account was deleted."),
    stored: async () =>
      (await bo.call<Group>("GET", `/groups/${group.id}`)).members.some(({ id }) => id === ann.id),
    wanted: () => false,
    meanwhile: noteChanges(bo, await bo.addWish("Mug")),
  })),
  untried("PUT /auth/recovery", "The app sends it by itself, and it stores nothing."),
  untried("POST /auth/recovery", "It stores nothing. recovery.spec.ts loses its reply."),
  untried("POST /auth/sign-out", "The app signs out through POST /auth/revoke."),
  untried(
    "POST /auth/revoke",
    "The device signs out at once, and tells the server by itself until it has heard.",
  ),
  write(
    "POST /auth/sign-up",
    "an account",
    async ({ page }) => {
      const email = freshEmail();
      return {
        ...signingIn(page, "Sign up", textbox(page, "Your name"), "Email me a link"),
        reach: () => tapping(page, "Create an account")().then(() => enterCredentials(page, email)),
      };
    },
    NOBODY_ELSE,
  ),
  write(
    "POST /auth/sign-in",
    "with a password",
    async ({ page, ann }) => ({
      ...signingIn(page, "Sign in", control(page, "tab", "Settings"), "Email me a link"),
      reach: () => enterCredentials(page, ann.email),
    }),
    NOBODY_ELSE,
  ),
  write(
    "POST /auth/magic-link",
    "a mail",
    async ({ page }) => ({
      ...signingIn(page, "Send the link", textbox(page, "Six-digit code"), "Use a password"),
      reach: tapping(page, "Email me a link"),
      field: textbox(page, "Email"),
      words: [freshEmail(), freshEmail()],
    }),
    NOBODY_ELSE,
  ),
  write(
    "POST /auth/magic-link/redeem",
    "a code",
    async ({ page, ann, mailTo }) => {
      const email = freshEmail();
      await ann.call("POST", "/auth/magic-link", { email });
      const { code } = await mailTo(email);
      return {
        ...signingIn(page, "Continue", textbox(page, "Your name"), "Use another address"),
        reach: async () => {
          await textbox(page, "Email").fill(email);
          await tapping(page, "Email me a link", "I already have a code")();
          await textbox(page, "Six-digit code").fill(code);
        },
      };
    },
    NOBODY_ELSE,
  ),
];
