import { readFile, writeFile } from "node:fs/promises";
import { build } from "esbuild";
import { publishFonts } from "./fonts";

const ROOT = '<div id="root"></div>';

/** The server allows it by its hash: see server/lib/web-page.ts. */
async function earlyScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ["lib/early/main.ts"],
    bundle: true,
    minify: true,
    target: "es2020",
    write: false,
  });
  return `<script>${outputFiles[0]?.text.trim()}</script>`;
}

/** Adds to the exported page what must not wait for the app's script. */
export async function completePage(folder: string): Promise<void> {
  const file = `${folder}/index.html`;
  const [exported, fonts, script] = await Promise.all([
    readFile(file, "utf8"),
    publishFonts(folder),
    earlyScript(),
  ]);
  const page = exported
    .replace("</head>", (end) => `<style>${fonts}</style>${end}`)
    .replace(ROOT, (root) => root + script);
  await writeFile(file, page);
}
