// `npm run test:webkit`: a relative's way through the web app, in Safari's engine.
import assert from "node:assert/strict";
import { test } from "node:test";
import { Actor, freshEmail, SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import { SCREENS } from "@/scripts/lib/screens";
import { startThrowawayServer } from "@/scripts/lib/throwaway-server";
import { eventually, startWebKit } from "./driver";
import { WebKitPage } from "./page";

test("an invited relative claims a gift, comes back to emptied storage, and reads offline", async (t) => {
  const server = await startThrowawayServer({ SIGN_UP: "invited" });
  let stopped: Promise<void> | undefined;
  const stopServer = () => (stopped ??= server.close());
  t.after(stopServer);
  const ann = await Actor.signUp(server.url, "Ann");
  const { inviteUrl } = await ann.createGroup("Family");
  await ann.addWish({ title: "Blue mug", priceText: "£12" });
  await ann.addWish("Walnut board");

  const command = await startWebKit(t);
  await command("/window/rect", SCREENS.phone);
  const page = new WebKitPage(command);
  const cookies = () => page.run<string>("return document.cookie");

  await page.goto(inviteUrl!);
  await page.see("heading", /^Create your account$/);
  await page.type(/^Email$/, freshEmail());
  await page.type(/^Password$/, SAMPLE_PASSWORD);
  await page.click("button", /^Sign up$/);
  await page.type(/^Your name$/, "Bo");
  await page.click("button", /^Continue$/);
  await page.click("button", /^Join group$/);
  await page.click("button", /^Ann\b/);
  await page.click("button", /^Claim Blue mug$/);
  await page.click("button", /^Claim with my name$/);
  await page.click("tab", /My claims/);
  await page.see("checkbox", /^Blue mug purchased$/);

  // What Safari does after a week without a visit.
  await eventually(async () => assert.match(await cookies(), /^gift-list\.recoverable=[^;]+$/));
  await page.goto(`${server.url}/api/health`);
  await page.run("localStorage.clear()");
  await page.goto(`${server.url}/claims`);
  await page.see("checkbox", /^Blue mug purchased$/);

  await eventually(async () =>
    assert.match(await page.run("return JSON.stringify(localStorage)"), /Walnut board/),
  );
  await page.run("return navigator.serviceWorker.ready.then(() => null)");
  await stopServer();
  await page.goto(`${server.url}/lists/${ann.id}`);
  await page.see("status", /Offline/);
  await page.see("button", /^Walnut board/);
  await page.click("tab", /My claims/);
  await page.see("checkbox", /^Blue mug purchased$/);

  await page.click("tab", /Settings/);
  await page.click("button", /^Sign out$/);
  await page.see("button", /^Sign in$/);
  assert.equal(await cookies(), "");
});
