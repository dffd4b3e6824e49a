// Metro would minify module by module, which takes a third of the build and leaves 5% more to download.
import { hash } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { minify, type MinifyOptions } from "oxc-minify";
import { glob } from "tinyglobby";
import { devDependencies } from "../../package.json";

const OPTIONS: MinifyOptions = {
  compress: { target: "es2020" },
  codegen: { asciiOnly: true, legalComments: "eof" },
};
const MINIFIER = JSON.stringify([devDependencies["oxc-minify"], OPTIONS]);

/** Browsers keep a script for good under its name, so the hash in it must cover the minifier too. */
const withFinalNames = (text: string): string =>
  text.replace(/(?<=-)[\da-f]{32}(?=\.js)/g, (metrosHash) => hash("md5", metrosHash + MINIFIER));

export async function minifyScripts(folder: string): Promise<void> {
  for (const file of await glob(`${folder}/_expo/**/*.js`)) {
    const { code, errors } = await minify(file, await readFile(file, "utf8"), OPTIONS);
    if (errors.length > 0) throw new Error(`Cannot minify ${file}: ${errors[0]?.message}`);
    await rm(file);
    await writeFile(withFinalNames(file), withFinalNames(code));
  }
  const page = `${folder}/index.html`;
  await writeFile(page, withFinalNames(await readFile(page, "utf8")));
}
