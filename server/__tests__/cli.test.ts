import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, describe, it } from "node:test";
import { version } from "../../package.json";
import { readSettings } from "../settings";
import { Actor } from "@/scripts/lib/actor";

const home = mkdtempSync(join(tmpdir(), "gift-list-cli-"));
after(() => rmSync(home, { recursive: true }));

function giftList(args: string[], settings: Record<string, string> = {}) {
  const apart = { HOST: "", PORT: "0", DATABASE_URL: "", SMTP_URL: "", DATA_DIR: join(home, "data") };
  const child = spawn(process.execPath, ["--import", "tsx", "server/cli.ts", ...args], {
    env: { ...process.env, ...apart, ...settings },
  });
  const printed = { out: "", errors: "" };
  child.stdout.on("data", (text) => (printed.out += text));
  child.stderr.on("data", (text) => (printed.errors += text));
  const ended = once(child, "close").then(([status]) => ({ status, ...printed }));
  return { child, printed, ended };
}

/** Starts the server, does something with it, and stops it with the signal. */
async function whileServing(
  dataDir: string,
  signal: NodeJS.Signals,
  visit: (url: string) => Promise<void>,
): Promise<string> {
  const { child, printed, ended } = giftList([], { DATA_DIR: dataDir });
  try {
    while (!printed.out.includes("Data:")) {
      await Promise.race([once(child.stdout, "data"), ended]);
      assert.equal(child.exitCode, null, printed.errors);
    }
    await visit(printed.out.match(/http:\S+/)![0]);
  } finally {
    child.kill(signal);
  }
  const { status, out } = await ended;
  // Windows has no signals to send: it ends a process outright.
  assert.equal(status, process.platform === "win32" ? null : 0);
  return out;
}

describe("the gift-list command", () => {
  it("tells its version and its use, whatever the settings", async () => {
    assert.equal((await giftList(["--version"], { PORT: "many" }).ended).out, `${version}\n`);
    assert.match((await giftList(["--help"]).ended).out, /gift-list backup <file>[^]*DATABASE_URL/);
  });

  it("stops at a wrong setting with one line that names it", async () => {
    const { status, errors } = await giftList([], { PORT: "many" }).ended;
    assert.equal(status, 1);
    assert.match(errors, /^PORT must be [^\n]+\n$/);
  });

  it("names each setting that is wrong, and quotes no password", () => {
    const wrong = {
      PORT: ["70000", "80.5"],
      DATA_DIR: ["~/gifts"],
      DATABASE_URL: ["mysql://ann:secret@localhost/gifts"],
      PUBLIC_URL: ["gifts.example.com", "https://example.com/gifts"],
      SMTP_URL: ["mail.example.com", "smtp://", "smtp:mail.example.com", "smtps://ann:secret#1@localhost"],
      MAIL_FROM: ["Gift List", "Gift List <@>"],
      TRUST_PROXY: ["true"],
      RATE_LIMIT_SCALE: ["0", "1,5"],
      LOG_LEVEL: ["loud"],
    };
    for (const [name, values] of Object.entries(wrong))
      for (const value of values)
        assert.throws(() => readSettings({ MAIL_FROM: "gifts@localhost", [name]: value }), {
          message: new RegExp(`^${name} must (?!.*secret).+$`),
        });
  });

  it("refuses what it does not know, and starts nothing", async () => {
    for (const args of [["--port", "80"], ["serve-all"], ["backup"]]) {
      const { status, errors } = await giftList(args).ended;
      assert.equal(status, 1);
      assert.match(errors, /See gift-list --help\.\n$/);
    }
  });

  it("serves until it is told to stop, and its backup moves an account to a new folder", async () => {
    const [first, second, file] = [join(home, "first"), join(home, "second"), join(home, "backup")];
    let token = "";
    const printed = await whileServing(first, "SIGTERM", async (url) => {
      token = (await Actor.signUp(url, "Ann")).token;
    });
    assert.ok(printed.includes(`Data: ${first}`));

    assert.equal((await giftList(["backup", file], { DATA_DIR: first }).ended).status, 0);
    assert.equal((await giftList(["restore", file], { DATA_DIR: second }).ended).status, 0);

    await whileServing(second, "SIGINT", async (url) => {
      const reply = await fetch(`${url}/api/me`, { headers: { Authorization: `Bearer ${token}` } });
      assert.equal((await reply.json()).displayName, "Ann");
    });
  });
});
