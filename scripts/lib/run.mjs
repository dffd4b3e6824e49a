// The .mjs files in scripts/ run on a fresh clone, before anything is installed, so they use only Node.
import { spawnSync } from "node:child_process";

/**
 * Runs a script with this Node and waits for it. When it fails, so does this process.
 * @param {string[]} args
 * @param {Record<string, string>} [env] added to the environment
 * @returns {void}
 */
export function runNode(args, env = {}) {
  const { status, error } = spawnSync(process.execPath, args, {
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * The script of the npm that started this one. Running it with Node needs no shell on Windows.
 * @returns {string}
 */
export function npmScript() {
  if (!process.env.npm_execpath) throw new Error("Start this script with `npm run`.");
  return process.env.npm_execpath;
}
