import { readFile, writeFile } from "node:fs/promises";
import { build } from "esbuild";
import { READY_SCREENS_ID } from "../../shared/ready-page";
import { publishFonts } from "./fonts";
import { drawReadyScreens } from "./ready-screens";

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

/** As data, which a browser skips over far faster than the markup of every layout. */
async function readyScreens(folder: string, page: string): Promise<string> {
  const json = JSON.stringify(await drawReadyScreens(folder, page)).replaceAll("</", "<\\/");
  return `<script type="application/json" id="${READY_SCREENS_ID}">${json}</script>`;
}

/** Adds to the exported page what must not wait for the app's script. */
export async function completePage(folder: string): Promise<void> {
  const file = `${folder}/index.html`;
  const [exported, fonts, script] = await Promise.all([
    readFile(file, "utf8"),
    publishFonts(folder),
    earlyScript(),
  ]);
  const screens = await readyScreens(folder, exported);
  const page = exported
    .replace("</head>", (end) => `<style>${fonts}</style>${end}`)
    .replace(ROOT, (root) => root + screens + script);
  await writeFile(file, page);
}
