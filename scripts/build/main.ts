// `npm run build [-- web|server]`: builds each part of dist/ whose sources have changed.
import { rm } from "node:fs/promises";
import { fingerprintOf, isFresh, recordBuild, type Part } from "../lib/freshness.mjs";
import { bundleServer } from "./server";

// Loaded on demand: it takes a second, and most runs find the build fresh.
const exportWebApp = async (folder: string): Promise<void> => (await import("./web")).exportWebApp(folder);

const BUILDS: { part: Part; label: string; build: (folder: string) => Promise<void> }[] = [
  { part: "server", label: "the server", build: bundleServer },
  { part: "web", label: "the web app", build: exportWebApp },
];

async function buildStaleParts(asked: string[]): Promise<void> {
  const chosen = BUILDS.filter(({ part }) => asked.length === 0 || asked.includes(part));
  if (chosen.length === 0) throw new Error("Name web or server, or nothing to build both.");
  for (const { part, label, build } of chosen) {
    if (isFresh(part)) continue;
    console.log(`Building ${label}…`);
    const fingerprint = fingerprintOf(part);
    await rm(`dist/${part}`, { recursive: true, force: true });
    await build(`dist/${part}`);
    recordBuild(part, fingerprint);
  }
}

void buildStaleParts(process.argv.slice(2));
