import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The CSP sources that allow the scripts which the build wrote into the page, and no others. */
export function inlineScriptHashes(folder: string): string[] {
  const file = join(folder, "index.html");
  // The server also runs without the web app built.
  if (!existsSync(file)) return [];
  return [...readFileSync(file, "utf8").matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, script = ""]) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  );
}
