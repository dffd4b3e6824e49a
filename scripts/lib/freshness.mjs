import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";

/** @typedef {"web" | "server"} Part A folder of dist/. */

const COMMON = ["package.json", "package-lock.json", "tsconfig.json", "scripts/build", "shared"];
const CLIENT = ["app", "components", "hooks", "context", "lib", "constants", "assets", "public"];

/** @type {Record<Part, string[]>} */
const SOURCES = {
  web: [
    ...COMMON,
    ...CLIENT,
    "index.web.ts",
    "app.json",
    "app.config.ts",
    "babel.config.js",
    "metro.config.js",
  ],
  server: [...COMMON, "server"],
};

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
  if (!existsSync(path) || path.endsWith("/__tests__")) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(`${path}/${name}`));
}

/**
 * A hash of what a part is built from. Content counts and dates don't, since git changes those freely.
 * @param {Part} part
 * @returns {string}
 */
export function fingerprintOf(part) {
  const hash = createHash("sha256");
  for (const file of SOURCES[part].flatMap(filesAt)) hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest("hex");
}

/** @param {Part} part */
const stampOf = (part) => `dist/${part}/.fingerprint`;

/**
 * @param {Part} part
 * @returns {boolean}
 */
export function isFresh(part) {
  return existsSync(stampOf(part)) && readFileSync(stampOf(part), "utf8") === fingerprintOf(part);
}

/**
 * @param {Part} part
 * @param {string} fingerprint taken before the build, so that an edit made meanwhile leaves it stale
 * @returns {void}
 */
export function recordBuild(part, fingerprint) {
  writeFileSync(stampOf(part), fingerprint);
}
