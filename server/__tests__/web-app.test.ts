import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { after, before, describe, it } from "node:test";
import { brotliCompressSync, gzipSync } from "node:zlib";
import express from "express";
import { serveWebApp } from "../middleware/web-app";

const HASH = "0123456789abcdef0123456789abcdef";
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const FONT = `/assets/node_modules/fonts/Inter.${HASH}.ttf`;

describe("the web app, installed below a dot-folder and node_modules", () => {
  let home: string;
  let server: Server;

  const get = (path: string, encoding = "identity"): Promise<Response> =>
    fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`, {
      headers: { "Accept-Encoding": encoding },
    });

  before(async () => {
    home = await mkdtemp(join(tmpdir(), "gift-list-"));
    const folder = join(home, ".npm/node_modules/gift-list/dist/web");
    const files = {
      "/index.html": "page",
      "/index.html.br": brotliCompressSync("page"),
      "/manifest.webmanifest": "{}",
      [SCRIPT]: "script",
      [`${SCRIPT}.br`]: brotliCompressSync("script"),
      [`${SCRIPT}.gz`]: gzipSync("script"),
      [FONT]: "font",
    };
    for (const [path, content] of Object.entries(files)) {
      await mkdir(dirname(join(folder, path)), { recursive: true });
      await writeFile(join(folder, path), content);
    }
    server = express().use(serveWebApp(folder)).listen(0, "127.0.0.1");
    await once(server, "listening");
  });

  after(async () => {
    server.close();
    await rm(home, { recursive: true });
  });

  it("answers every address of a screen with the page, never to be stored", async () => {
    for (const path of ["/", "/sign-in", "/groups/1?person=2", "/join/ABCD2345.", "/join/%E0%A4%A"]) {
      const reply = await get(path, "br");
      assert.equal(await reply.text(), "page", path);
      assert.equal(reply.headers.get("cache-control"), "no-store");
      assert.match(reply.headers.get("content-type")!, /^text\/html/);
    }
  });

  it("sends the smallest encoding that the browser takes", async () => {
    for (const [accepted, sent] of [
      ["gzip, br", "br"],
      ["gzip", "gzip"],
      ["identity", null],
    ] as const) {
      const reply = await get(SCRIPT, accepted);
      assert.equal(reply.headers.get("content-encoding"), sent);
      assert.equal(await reply.text(), "script");
    }
  });

  it("lets only hashed files be kept for good", async () => {
    assert.match((await get(SCRIPT, "br")).headers.get("cache-control")!, /immutable/);
    assert.match((await get(FONT)).headers.get("cache-control")!, /immutable/);
    assert.equal((await get("/manifest.webmanifest")).headers.get("cache-control"), "no-cache");
  });

  it("answers 404, and not the page, for a file that is not there", async () => {
    for (const path of ["/_expo/static/js/web/old.js", "/assets/gone.png", "/robots.txt"]) {
      assert.equal((await get(path)).status, 404, path);
    }
  });
});
