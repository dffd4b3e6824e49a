import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { version } from "../../package.json";
import { readSettings } from "../settings";
import { Command, initializedPlace, newPlace, serve } from "./faults/rig/server-process";

describe("the gift-list command", () => {
  it("tells its version and its use, whatever the settings", async (t) => {
    const place = newPlace({ PORT: "many" });
    assert.deepEqual(await new Command(t, place, ["--version"]).ended, {
      exitCode: 0,
      output: `${version}\n`,
    });
    const { output } = await new Command(t, place, ["--help"]).ended;
    assert.match(output, /gift-list backup <file>[^]*DATABASE_URL/);
  });

  it("stops at a wrong setting with one line that names it", async (t) => {
    const { exitCode, output } = await new Command(t, newPlace({ PORT: "many" })).ended;
    assert.equal(exitCode, 1);
    assert.match(output, /^PORT must be [^\n]+\n$/);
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
      DAILY_BACKUPS: ["-1", "daily"],
      READ_LINKS: ["on", "all"],
      RATE_LIMIT_SCALE: ["0", "1,5"],
      WRITE_PADDING_MS: ["-1", "30ms"],
      LOG_LEVEL: ["loud"],
    };
    for (const [name, values] of Object.entries(wrong))
      for (const value of values)
        assert.throws(() => readSettings({ MAIL_FROM: "gifts@localhost", [name]: value }), {
          message: new RegExp(`^${name} must (?!.*secret).+$`),
        });
  });

  it("refuses what it does not know, and starts nothing", async (t) => {
    for (const args of [["--port", "80"], ["serve-all"], ["backup"]]) {
      const { exitCode, output } = await new Command(t, newPlace(), args).ended;
      assert.equal(exitCode, 1);
      assert.match(output, /See gift-list --help\.\n$/);
    }
  });

  it("says where its data and mail go, and serves until Ctrl+C", async (t) => {
    const place = await initializedPlace();
    const server = await serve(t, place);
    assert.equal((await fetch(`${server.url}/api/health`)).status, 200);
    const { exitCode, output } = await server.stop("SIGINT");
    // Windows has no signals to send: it ends a process outright.
    assert.equal(exitCode, process.platform === "win32" ? null : 0);
    assert.ok(output.includes(`Data: ${place.DATA_DIR}`), output);
    assert.ok(output.includes(`written to ${place.DATA_DIR}`), output);
  });
});
