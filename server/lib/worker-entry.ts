import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export interface EntryPoint {
  file: string;
  execArgv: string[];
}

/** How to run the `<name>.worker.ts` beside the module at `here`: as its bundle, or from source with a loader of its own. */
export function entryPoint(name: string, here: string): EntryPoint {
  const fromSource = here.endsWith(".ts");
  return {
    file: fileURLToPath(new URL(`${name}.worker.${fromSource ? "ts" : "mjs"}`, here)),
    execArgv: fromSource ? ["--require", createRequire(here).resolve("tsx/cjs")] : [],
  };
}
