// Runs Caddy and nginx on loopback from the text of docs/operations.md, with only the address, ports and certificate
// changed. Needs Linux, and caddy, nginx and openssl on PATH.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { Agent } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LIMITS } from "@shared/limits";
import axios from "axios";
import sharp from "sharp";
import { io } from "socket.io-client";
import { eventually } from "@/server/__tests__/faults/rig/scratch";
import { freePort } from "@/server/__tests__/faults/rig/server-process";
import { readAttempts } from "@/server/db/attempt-store";
import { dbOn, type Db } from "@/server/db/statement";
import { Actor } from "./lib/actor";
import { startThrowawayServer } from "./lib/throwaway-server";

const VISITOR = "127.0.0.2";
const PRETENDED = "127.0.0.3";

const recipe = readFileSync("docs/operations.md", "utf8");
const folder = mkdtempSync(join(tmpdir(), "gift-list-proxy-"));
const [certificate, key, config] = [
  join(folder, "cert.pem"),
  join(folder, "key.pem"),
  join(folder, "config"),
];

const fromRecipe = (pattern: RegExp): string =>
  pattern.exec(recipe)?.[1] ?? assert.fail(`The recipe lacks ${pattern}`);

const PROXIES: Record<string, { args: string[]; configOn(port: number): string }> = {
  caddy: {
    args: ["run", "--adapter", "caddyfile", "--config", config],
    configOn: (port) =>
      "{\nadmin off\nauto_https off\nskip_install_trust\nlog {\nlevel error\n}\n}\n" +
      fromRecipe(/```caddyfile\n([^`]+)/).replace(
        "gifts.example.com {",
        `https://127.0.0.1:${port} {\nbind 127.0.0.1\ntls ${certificate} ${key}`,
      ),
  },
  nginx: {
    args: ["-p", folder, "-c", config, "-e", "stderr"],
    configOn: (port) => `daemon off; pid nginx.pid; events {} http { access_log off;
      ${["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map((use) => `${use}_temp_path ${use};`).join(" ")}
      ${fromRecipe(/```nginx\n([^`]+)/)
        .replace(/listen \[::\].*/, "")
        .replace("listen 443", `listen 127.0.0.1:${port}`)
        .replace(/\S+fullchain\.pem/, certificate)
        .replace(/\S+privkey\.pem/, key)} }`,
  },
};

/** Noise, filled up to exactly the most that the server takes. */
async function largestPhoto(): Promise<Buffer> {
  const raw = { width: 2600, height: 2600, channels: 3 } as const;
  const png = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
  return Buffer.concat([png], LIMITS.photoBytes);
}

async function visit(url: string, db: Db): Promise<void> {
  const ca = readFileSync(certificate, "utf8");
  axios.defaults.httpsAgent = new Agent({ ca, localAddress: VISITOR });
  axios.defaults.headers.common["X-Forwarded-For"] = PRETENDED;
  const page = await eventually(() => axios.get<string>(`${url}/sign-in`, { proxy: false }));
  assert.match(page.data, /<title>[^<]*Gift List/);

  const [ann, bo] = [await Actor.signUp(url, "Ann"), await Actor.signUp(url, "Bo")];
  const [signUps] = await readAttempts(db, [`signUps ${VISITOR}`]);
  assert.equal(signUps?.count, 2, "visitors are counted under their own address");

  await ann.createGroup("Family", [bo]);
  const wish = await ann.addWish("Teapot");
  const socket = io(url, { ca, auth: { token: bo.token }, transports: ["websocket"], reconnection: false });
  try {
    const changed: string[] = [];
    socket.on("changed", ({ keys }: { keys: string[] }) => changed.push(...keys));
    await eventually(() => assert.ok(socket.connected, "the socket opens"));
    assert.ok((await ann.setPhoto(wish, await largestPhoto())).photoUrl);
    await eventually(() => assert.ok(changed.includes(`list:${ann.id}`), "the photo is signalled"));
  } finally {
    socket.close();
  }
}

async function checkProxies(): Promise<void> {
  // Under root, nginx's workers run as nobody, and keep uploads here.
  chmodSync(folder, 0o711);
  const request =
    "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-keyout", key, "-out", certificate], { stdio: "pipe" });

  for (const [name, { args, configOn }] of Object.entries(PROXIES)) {
    const port = await freePort();
    const url = `https://127.0.0.1:${port}`;
    const server = await startThrowawayServer({
      PUBLIC_URL: url,
      TRUST_PROXY: fromRecipe(/^TRUST_PROXY=(.+)/m),
    });
    writeFileSync(config, configOn(port).replace("127.0.0.1:3000", new URL(server.url).host));
    const proxy = spawn(name, args, {
      stdio: "inherit",
      env: { ...process.env, XDG_CONFIG_HOME: folder, XDG_DATA_HOME: folder },
    });
    const exited = once(proxy, "exit");
    try {
      await visit(url, dbOn(server.pool));
      console.log(`${name} passes TLS, a live socket, a 20 MB photo and the visitor's address.`);
    } finally {
      proxy.kill();
      await exited;
      await server.close();
    }
  }
}

void checkProxies().finally(() => rmSync(folder, { recursive: true }));
