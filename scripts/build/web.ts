import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { glob } from "tinyglobby";
import { runExpo } from "../lib/expo";

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function exportWebApp(folder: string): Promise<void> {
  // The web app talks to the server that served it, whatever address is set for the phone app.
  runExpo(["export", "--platform", "web", "--output-dir", folder], {
    EXPO_NO_DOTENV: "1",
    EXPO_PUBLIC_API_URL: "",
  });
  const compressible = await glob(`${folder}/**/*.{js,css,html,ttf,svg}`);
  await Promise.all(compressible.map(precompress));
}
