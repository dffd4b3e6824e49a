// `npm run test:server [-- part-of-a-path… --node-option=value…]`: every test that runs under node:test.
import { globSync } from "tinyglobby";
import { runNode } from "./lib/run.mjs";

const args = process.argv.slice(2);
const options = args.filter((arg) => arg.startsWith("-"));
const filters = args.filter((arg) => !arg.startsWith("-"));
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const asked = globSync("{server,shared,constants,lib,scripts}/**/__tests__/**/*.test.ts")
  .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)))
  .sort();
const leftOut = onPostgres ? [] : asked.filter((file) => file.endsWith(".pg.test.ts"));
const files = asked.filter((file) => !leftOut.includes(file));

console.log(`${files.length} test files, on ${onPostgres ? "PostgreSQL" : "the embedded database"}.`);
if (leftOut.length > 0) console.log(`Set TEST_DATABASE_URL to run these too: ${leftOut.join(", ")}`);
if (files.length === 0) process.exit(1);

runNode(["--import", "tsx", "--test", "--test-reporter=spec", ...options, ...files]);
