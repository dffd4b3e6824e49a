import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../settings";
import { startServer } from "../start";
import { freshDatabase } from "./support/database";
import { startTestServer } from "./support/server";

test(
  "a server that is closed straight after its start lets go of every connection",
  { timeout: 120_000 },
  async () => {
    const server = await startTestServer();
    await server.close();
    assert.equal(server.backend.pool.totalCount, 0);
  },
);

test("a port in use is refused by name", { timeout: 120_000 }, async (t) => {
  const [first, { location, drop }] = [await startTestServer(), await freshDatabase()];
  t.after(() => Promise.all([first.close(), drop()]));
  await assert.rejects(
    startServer(readSettings({ PORT: new URL(first.serverUrl).port, READ_LINKS: "off" }), location),
    /PORT \d+ is in use/,
  );
});
