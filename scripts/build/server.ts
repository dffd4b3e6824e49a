import { basename } from "node:path";
import { build } from "esbuild";
import { glob } from "tinyglobby";

export async function bundleServer(folder: string): Promise<void> {
  const entries = ["server/cli.ts", ...(await glob("server/**/*.worker.ts"))];
  await build({
    entryPoints: entries.map((entry) => ({ in: entry, out: basename(entry, ".ts") })),
    outdir: folder,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    splitting: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20.19",
  });
}
