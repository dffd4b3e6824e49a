import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { it, type TestContext } from "node:test";
import { Actor } from "@/scripts/lib/actor";
import { dailyBackupFolder } from "@/server/db/backup/daily-folder";
import { readSettings } from "@/server/settings";
import { ok, refused } from "../support/http";
import { blankPostgres } from "./rig/databases";
import { contentsOf } from "./rig/family";
import { eventually } from "./rig/scratch";
import { Command, initializedPlace, newPlace, serve, type Place } from "./rig/server-process";

const PUBLIC_URL = "https://gifts.example.test";
const REDEEM = "POST /auth/magic-link/redeem";

async function printedLink(t: TestContext, place: Place, address: string) {
  const { exitCode, output } = await new Command(t, place, ["sign-in-link", address]).ended;
  assert.equal(exitCode, 0, output);
  const [, base, token] = /^(\S+)\/sign-in\/link#(\S+)$/m.exec(output)!;
  return { base, token, output };
}

it("an operator's server", async (t) => {
  const isPostgres = Boolean(process.env.TEST_DATABASE_URL);
  const place = isPostgres ? newPlace({ DATABASE_URL: await blankPostgres() }) : await initializedPlace();
  const settings = { ...place, PUBLIC_URL, SIGN_UP: "invited", DAILY_BACKUPS: "", LOG_LEVEL: "info" };
  const first = await serve(t, settings);
  await Actor.signUp(first.url, "Ann");

  await t.test("lets an address in once by a printed link, which does not prove the mailbox", async (t) => {
    // The embedded database's server knows its own address.
    const { base, token } = await printedLink(t, isPostgres ? settings : place, " Gran@Example.test");
    assert.equal(base, PUBLIC_URL);
    const { user } = await ok({ serverUrl: first.url }, REDEEM, { token });
    assert.deepEqual([user.email, user.emailProven], ["gran@example.test", false]);
    await refused("BAD_CREDENTIALS", { serverUrl: first.url }, REDEEM, { token });
  });

  await t.test("makes no daily backup of a database without accounts", async () => {
    assert.match((await first.stop()).output, /Backups: daily, the last 7 in /);
    assert.ok(!readdirSync(place.DATA_DIR).includes("backups"));
  });

  const whileStopped = await printedLink(t, { ...place, PORT: "3000" }, "bo@example.test");
  const servers = await Promise.all(Array.from({ length: isPostgres ? 2 : 1 }, () => serve(t, settings)));

  await t.test("takes a link that was printed while it was stopped", async () => {
    assert.match(whileStopped.output, /PUBLIC_URL is not set here.*http:\/\/127.0.0.1:3000/);
    const { user } = await ok({ serverUrl: servers[0]!.url }, REDEEM, { token: whileStopped.token });
    assert.equal(user.email, "bo@example.test");
  });

  await t.test("makes the day's backup by default, once among the servers that share a folder", async () => {
    const output = (): string => servers.map((server) => server.output).join("");
    await eventually(() => assert.match(output(), /made the daily backup/));
    await Promise.all(servers.map((server) => server.stop()));
    assert.equal(output().match(/made the daily backup|"level":50/g)?.length, 1);
    const folder = dailyBackupFolder(readSettings(place));
    const [name, ...others] = readdirSync(folder);
    assert.deepEqual(others, []);
    assert.match(contentsOf(join(folder, name!)).join(), /gran@example.test.*"end":true/);
  });
});

it("prints no link for a wrong address, or for a folder without a database", async (t) => {
  const place = newPlace();
  for (const [address, problem] of [
    ["gran", /address/],
    ["gran@example.test", /no Gift List database/],
  ] as const) {
    const { exitCode, output } = await new Command(t, place, ["sign-in-link", address]).ended;
    assert.equal(exitCode, 1);
    assert.match(output, problem);
  }
  assert.deepEqual(readdirSync(place.DATA_DIR), []);
});
