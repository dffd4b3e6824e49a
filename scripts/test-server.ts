// `npm run test:server [-- part-of-a-path… --node-option=value…]`: every test that runs under node:test.
import { mkdtempSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { globSync } from "tinyglobby";
import { runNode } from "./lib/run.mjs";
import { TEST_NODE_FLAGS } from "./lib/test-node";
import { bundleSuites, filesImporting } from "./lib/test-suites";

const READS_DATABASE_URL = "server/__tests__/support/database.ts";

const needsPostgres = (file: string): boolean => file.endsWith(".pg.test.ts");

/** The other files would only repeat themselves. */
async function usingPostgres(files: string[]): Promise<string[]> {
  const readers = await filesImporting(READS_DATABASE_URL, files);
  return files.filter((file) => needsPostgres(file) || readers.includes(file));
}

async function testServer(args: string[]): Promise<void> {
  const options = args.filter((arg) => arg.startsWith("-"));
  const filters = args.filter((arg) => !arg.startsWith("-"));
  const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

  const asked = globSync("{server,shared,components,constants,lib,scripts}/**/__tests__/**/*.test.ts")
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)))
    .sort();
  const leftOut = onPostgres ? [] : asked.filter(needsPostgres);
  const files = onPostgres ? await usingPostgres(asked) : asked.filter((file) => !leftOut.includes(file));

  console.log(`${files.length} test files, on ${onPostgres ? "PostgreSQL" : "the embedded database"}.`);
  if (leftOut.length > 0) console.log(`Set TEST_DATABASE_URL to run these too: ${leftOut.join(", ")}`);
  if (files.length === 0) process.exit(1);

  const folder = mkdtempSync("dist/suites-");
  process.on("exit", () => rmSync(folder, { recursive: true }));
  runNode([
    ...TEST_NODE_FLAGS,
    ...["--enable-source-maps", "--test", "--test-reporter=spec"],
    // Node would leave one core out.
    `--test-concurrency=${availableParallelism()}`,
    ...options,
    ...(await bundleSuites(files, folder)),
  ]);
}

void testServer(process.argv.slice(2));
