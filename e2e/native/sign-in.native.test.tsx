import { SAMPLE_PASSWORD, expect, freshEmail, launch, person, screen, test, user } from "./support";

const press = async (name: string | RegExp) => user.press(await screen.findByRole("button", { name }));

async function typeCredentials(email: string, password: string): Promise<void> {
  await user.type(await screen.findByLabelText("Email"), email);
  await user.type(screen.getByLabelText("Password"), password);
}

test("someone new signs up, gives a name, signs out and signs in again", async () => {
  const email = freshEmail();
  await launch(null);

  await press("Create an account");
  await typeCredentials(email, SAMPLE_PASSWORD);
  await press("Sign up");

  await user.type(await screen.findByLabelText("Your name"), "Ann");
  await press("Continue");
  await screen.findByRole("heading", { name: "Groups" });

  await user.press(screen.getByLabelText("Settings"));
  await press("Sign out");

  await typeCredentials(email, SAMPLE_PASSWORD);
  await press("Sign in");
  expect(await screen.findByRole("heading", { name: "Groups" })).toBeOnTheScreen();
});

test("a stored session opens the app where it was asked to", async () => {
  const ann = await person("Ann");
  await launch(ann, "/settings", { size: "tablet" });
  expect(await screen.findByText(ann.email)).toBeOnTheScreen();
});

test("a session that the server has ended leads to Sign in", async () => {
  const ann = await person("Ann");
  await launch(ann);
  await screen.findByRole("heading", { name: "Groups" });

  await ann.call("PUT", "/me/password", { password: "another-password", currentPassword: ann.password });
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
