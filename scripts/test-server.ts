// `npm run test:server [-- part-of-a-path… --node-option=value…]`: every test that runs under node:test.
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join, resolve } from "node:path";
import { buildSync } from "esbuild";
import { globSync } from "tinyglobby";
import { runNode } from "./lib/run.mjs";
import { TEST_NODE_FLAGS } from "./lib/test-node";

const READS_DATABASE_URL = "server/__tests__/support/database.ts";
/** Loading the server costs more than most files' tests, so each of these folders runs in one process. */
const SHARE_A_PROCESS = ["server/__tests__", "server/__tests__/secrecy", "server/__tests__/faults"];
const TEARDOWN = "server/__tests__/support/teardown.ts";

const load = (file: string): string => `require(${JSON.stringify(resolve(file))})`;

const needsPostgres = (file: string): boolean => file.endsWith(".pg.test.ts");

/** The files that reach TEST_DATABASE_URL through their imports. The rest would only repeat themselves. */
function usingPostgres(files: string[]): string[] {
  const { metafile } = buildSync({
    entryPoints: files,
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    outdir: "unwritten",
    write: false,
    metafile: true,
    logLevel: "error",
  });
  const users = Object.values(metafile.outputs).filter(({ inputs }) => READS_DATABASE_URL in inputs);
  return files.filter((file) => needsPostgres(file) || users.some(({ entryPoint }) => entryPoint === file));
}

/** What to give Node: a script for each shared process, with a suite per file, and then the other files. */
function entryPointsFor(files: string[]): string[] {
  const scripts = mkdtempSync(join(tmpdir(), "gift-list-suites-"));
  process.on("exit", () => rmSync(scripts, { recursive: true }));
  const shared = SHARE_A_PROCESS.flatMap((folder) => {
    const suites = files
      .filter((file) => dirname(file) === folder)
      .map((file) => `describe(${JSON.stringify(file)}, () => void ${load(file)});`);
    if (suites.length === 0) return [];
    const script = join(scripts, `${basename(folder)}.cjs`);
    writeFileSync(
      script,
      [`const { describe } = require("node:test");`, `${load(TEARDOWN)};`, ...suites].join("\n"),
    );
    return script;
  });
  return [...shared, ...files.filter((file) => !SHARE_A_PROCESS.includes(dirname(file)))];
}

const args = process.argv.slice(2);
const options = args.filter((arg) => arg.startsWith("-"));
const filters = args.filter((arg) => !arg.startsWith("-"));
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const asked = globSync("{server,shared,components,constants,lib,scripts}/**/__tests__/**/*.test.ts")
  .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)))
  .sort();
const leftOut = onPostgres ? [] : asked.filter(needsPostgres);
const files = onPostgres ? usingPostgres(asked) : asked.filter((file) => !leftOut.includes(file));

console.log(`${files.length} test files, on ${onPostgres ? "PostgreSQL" : "the embedded database"}.`);
if (leftOut.length > 0) console.log(`Set TEST_DATABASE_URL to run these too: ${leftOut.join(", ")}`);
if (files.length === 0) process.exit(1);

runNode([
  ...TEST_NODE_FLAGS,
  ...["--import", "tsx", "--test", "--test-reporter=spec"],
  ...options,
  ...entryPointsFor(files),
]);
