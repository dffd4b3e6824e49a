import type { Me } from "@shared/api";
import { startSmtp, type Smtp } from "@/server/__tests__/support/smtp";
import { expect, expectAccessible, test as base } from "./support";
import { button, control } from "./support/controls";
import { forkServer } from "./support/server";

let smtp: Smtp;
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    smtp = await startSmtp();
    const server = await forkServer({ variables: smtp.variables });
    await provide(server);
    await server.close();
    await smtp.close();
  },
});

async function textOfMail(address: string, subject: RegExp) {
  const find = () => smtp.received.find((mail) => mail.to === address && subject.test(mail.subject));
  await expect.poll(find).toBeDefined();
  return find()!.text;
}

test("someone confirms their address, follows a mailed nudge through sign-in, and stops such mail", async ({
  person,
  open,
}) => {
  const [ann, gran] = [await person("Ann"), await person("Gran")];
  const { id: groupId } = await ann.createGroup("Family", [gran]);
  await ann.addEvent({ groupId, title: "Christmas", date: "2020-12-25", type: "holiday", yearly: true });
  const page = await open(gran, "/events", { timezoneId: "Pacific/Auckland" });
  await expect(page.getByText("Confirm your address to get reminders by email.")).toBeVisible();
  await gran.call("POST", "/auth/magic-link", { email: gran.email });
  const [, token] = /#(\S+)/.exec(await textOfMail(gran.email, /^Confirm/))!;
  await gran.call("POST", "/auth/magic-link/redeem", { token });
  await ann.call("POST", `/lists/${gran.id}/nudge`, { groupId });
  await expect(page.getByText("Reminders come by email at 09:00.")).toBeVisible();

  await control(page, "tab", "Settings").click();
  await control(page, "switch", /^Reminders/).click();
  await expect(page.getByText("Reminder emails are off.").filter({ visible: true })).toBeVisible();
  await expect
    .poll(() => gran.call<Me>("GET", "/me"))
    .toMatchObject({ timeZone: "Pacific/Auckland", mailReminders: false, mailDigest: false });

  const [listLink, stopLink] = (await textOfMail(gran.email, /more ideas/)).match(/http\S+/g)!;
  const mailbox = await open(null, stopLink);
  await expectAccessible(mailbox);
  await expect(control(page, "switch", /^Nudges/)).toBeChecked();
  await button(mailbox, "Stop these emails").click();
  await expect(mailbox.getByText("You will get no more emails with nudges")).toBeVisible();
  await expect(control(page, "switch", /^Nudges/)).not.toBeChecked();

  await mailbox.goto(listLink);
  await control(mailbox, "textbox", "Email").fill(gran.email);
  await mailbox.getByLabel("Password", { exact: true }).fill(gran.password);
  await button(mailbox, "Sign in").click();
  await expect(mailbox).toHaveURL("/my-list");
  await expect(control(mailbox, "heading", "My list")).toBeVisible();
});
