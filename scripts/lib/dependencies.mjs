import { existsSync, readFileSync } from "node:fs";
import { npmScript, runNode } from "./run.mjs";

/** @param {string} file */
const readJson = (file) => JSON.parse(readFileSync(file, "utf8"));

/** @returns {boolean} */
function matchesLockfile() {
  /** @type {Record<string, { version: string, optional?: boolean }>} */
  const locked = readJson("package-lock.json").packages;
  return Object.entries(locked).every(([folder, { version, optional }]) => {
    // Optional packages are binaries, most of them for other systems.
    if (!folder || optional) return true;
    const manifest = `${folder}/package.json`;
    return existsSync(manifest) && readJson(manifest).version === version;
  });
}

/**
 * Brings node_modules in line with the lockfile, if it is not.
 * @returns {void}
 */
export function installDependencies() {
  if (matchesLockfile()) return;
  console.log("Installing dependencies…");
  // No dependency needs its install script, and our own `prepare` would build before it is asked to.
  runNode([npmScript(), "install", "--no-save", "--include=dev", "--ignore-scripts", "--loglevel=error"]);
}
