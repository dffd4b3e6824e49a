// npm runs this before it packs, and when it installs from a git address, which holds no build.
import { execFileSync } from "node:child_process";
import { copyFileSync, existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { basename, join } from "node:path";
import { npmScript, runNode } from "./lib/run.mjs";

const build = () => runNode(["--import", "tsx", "scripts/build/main.ts"]);

/**
 * To build a git address, npm runs `npm install` in a temporary clone. Under `--global` that inherits the flag:
 * it installs nothing in the clone, and replaces the folder being installed with a link to it.
 * @returns {string | undefined} that link, once the inner npm has ended
 */
function linkLeftByGlobalInstall() {
  if (!basename(process.cwd()).startsWith("git-clone") || process.env._PACOTE_NO_PREPARE_) return undefined;
  const root = execFileSync(process.execPath, [npmScript(), "root", "--global"], { encoding: "utf8" });
  const link = join(root.trim(), "gift-list");
  return existsSync(link) && realpathSync(link) === realpathSync(".") ? link : undefined;
}

/**
 * @param {string} folder
 * @param {"--include=dev" | "--omit=dev"} which
 */
function installInto(folder, which) {
  const locally = ["--prefix", folder, "--global=false", "--location=project"];
  runNode([npmScript(), "ci", ...locally, which, "--ignore-scripts", "--loglevel=error"]);
}

const installed = linkLeftByGlobalInstall();
if (process.env.EAS_BUILD)
  console.log("Not building the server and the web app: a phone build needs neither.");
else if (installed) {
  unlinkSync(installed);
  mkdirSync(installed);
  installInto(".", "--include=dev");
  build();
  // The dependencies that npm had unpacked went with the folder.
  for (const file of ["package.json", "package-lock.json"]) copyFileSync(file, join(installed, file));
  installInto(installed, "--omit=dev");
} else if (existsSync("node_modules/expo")) build();
else console.log("Not building Gift List: its development dependencies were left out.");
