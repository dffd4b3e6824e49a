/** What each release wrote: a folder in ../fixtures, named by its version, with a data folder and a backup of it. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";

const FIXTURES = fileURLToPath(new URL("../fixtures", import.meta.url));

export const storedReleases = (): string[] =>
  readdirSync(FIXTURES, { withFileTypes: true }).flatMap((entry) => (entry.isDirectory() ? entry.name : []));

export const filesOf = (version: string) => ({
  folder: join(FIXTURES, version),
  archive: join(FIXTURES, version, "data-folder.tar.br"),
  backup: join(FIXTURES, version, "data-folder.backup"),
});

export function packFolder(dataDir: string, archive: string): void {
  const tar = execFileSync("tar", ["-cf", "-", "--numeric-owner", "."], {
    cwd: dataDir,
    maxBuffer: Infinity,
  });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  writeFileSync(archive, brotliCompressSync(tar, { params }));
}

export function unpackFolder(archive: string, dataDir: string): void {
  execFileSync("tar", ["-xf", "-"], { cwd: dataDir, input: brotliDecompressSync(readFileSync(archive)) });
}
