// npm runs this before it packs, and when it installs from a git address, which holds no build.
import { existsSync } from "node:fs";
import { runNode } from "./lib/run.mjs";

if (existsSync("node_modules/expo")) runNode(["--import", "tsx", "scripts/build/main.ts"]);
else console.log("Not building Gift List: its development dependencies were left out.");
