// Does what someone without a checkout does: installs the tarball elsewhere, starts it, and uses it.
// With `-- git` it installs the last commit globally from its git address instead, which takes minutes.
import assert from "node:assert/strict";
import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { pathToFileURL } from "node:url";
import { globSync } from "tinyglobby";
import { bin, name, version } from "../package.json";
import { Actor } from "./lib/actor";
import { npmScript } from "./lib/run.mjs";

const home = mkdtempSync(join(tmpdir(), "gift-list-package-"));

const npm = (cwd: string, ...args: string[]): string =>
  execFileSync(process.execPath, [npmScript(), "--loglevel=error", ...args], { cwd, encoding: "utf8" });

/** Each install gives the folder that holds the package. */
function installTarball(): string {
  npm(".", "pack", "--pack-destination", home);
  writeFileSync(join(home, "package.json"), "{}");
  npm(home, "install", "--no-audit", "--no-fund", `./${name}-${version}.tgz`);
  assert.equal(npm(home, "exec", "--no", "--", "gift-list", "--version").trim(), version);
  return join(home, "node_modules");
}

function installFromGit(): string {
  npm(home, "install", "--global", "--prefix", home, `git+${pathToFileURL(".").href}`);
  return npm(home, "root", "--global", "--prefix", home).trim();
}

function checkCommandLine(command: string): void {
  const refused = spawnSync(process.execPath, [command], { env: { ...process.env, PORT: "many" } });
  assert.equal(refused.status, 1);
  assert.match(String(refused.stderr), /^PORT must be/);
}

async function printedAddress(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const [address] = line.match(/(?<=ready at )\S+/) ?? [];
    if (address) return address;
  }
  throw new Error("gift-list stopped before it was ready.");
}

async function checkWebApp(url: string): Promise<void> {
  const files = globSync("**", { cwd: "dist/web", ignore: ["**/*.{br,gz}"] });
  assert.ok(
    files.some((file) => /\.(ttf|woff2)$/.test(file)),
    "the build holds fonts",
  );
  for (const file of files) {
    const served = Buffer.from(await (await fetch(`${url}/${file}`)).arrayBuffer());
    assert.ok(served.equals(readFileSync(`dist/web/${file}`)), `${file} is served as it was built`);
  }
  assert.match(await (await fetch(`${url}/sign-in`)).text(), /<title>Gift List/);
}

async function checkClaim(url: string): Promise<void> {
  const [ann, bo] = await Promise.all([Actor.signUp(url, "Ann"), Actor.signUp(url, "Bo")]);
  await ann.createGroup("Family", [bo]);
  const wish = await ann.addWish("Teapot");
  // A photo needs sharp's binary and any worker of the server's bundle.
  await ann.setPhoto(wish, readFileSync("assets/images/favicon.png"));
  await bo.claim(wish);
  assert.equal((await bo.listOf(ann)).items[0]?.claim?.mine, true);
  assert.doesNotMatch(JSON.stringify(await ann.listOf(ann)), /claim/);
}

async function checkPackage(): Promise<void> {
  const packages = process.argv[2] === "git" ? installFromGit() : installTarball();
  const command = join(packages, name, bin["gift-list"]);
  checkCommandLine(command);
  const server = spawn(process.execPath, [command], {
    cwd: home,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      HOST: "",
      PORT: "0",
      DATA_DIR: join(home, "data"),
      DATABASE_URL: "",
      SMTP_URL: "",
      READ_LINKS: "loopback",
    },
  });
  const exited = once(server, "exit");
  try {
    const url = await printedAddress(server.stdout);
    server.stdout.resume();
    await checkWebApp(url);
    await checkClaim(url);
  } finally {
    server.kill();
    await exited;
  }
  console.log("The installed package serves the web app and takes a claim.");
}

void checkPackage().finally(() => rmSync(home, { recursive: true }));
