// `npm start`. Once built it loads no tool, and the server runs in this very process, so signals reach it.
import { existsSync } from "node:fs";
import { isFresh } from "./lib/freshness.mjs";
import { npmScript, runNode } from "./lib/run.mjs";

if (!existsSync("node_modules") || !isFresh("server") || !isFresh("web")) {
  runNode([npmScript(), "run", "--silent", "build"]);
}

await import(new URL("../dist/server/cli.mjs", import.meta.url).href);
