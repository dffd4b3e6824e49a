// Loading the server costs more than most files' tests, so files are bundled into a few suites, a process each.
import { readFile } from "node:fs/promises";
import { dirname, join, relative, resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { build, type BuildOptions, type Plugin } from "esbuild";

const TEARDOWN = "server/__tests__/support/teardown.ts";
const BUILT_SERVER = "dist/server/cli.mjs";
const SERVER_SOURCE = /^server\W(?!__tests__)/;

const BUNDLING = {
  bundle: true,
  packages: "external",
  platform: "node",
  logLevel: "error",
} satisfies BuildOptions;

/** Each folder of the server's tests is a suite, and so is each other top folder. */
const suiteOf = (file: string): string =>
  file.startsWith("server/") ? dirname(file).replaceAll("/", "-") : file.slice(0, file.indexOf("/"));

/** Tests still find the files beside their source, and the server starts the workers that ship. */
const keepLocations: Plugin = {
  name: "keep-locations",
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const url = pathToFileURL(SERVER_SOURCE.test(relative(".", path)) ? BUILT_SERVER : path);
      const contents = (await readFile(path, "utf8"))
        .replaceAll("import.meta.url", () => JSON.stringify(url))
        .replaceAll("__dirname", () => JSON.stringify(dirname(path)));
      return { contents, loader: "ts" };
    }),
};

const load = (file: string): string => `require(${JSON.stringify(`./${file}`)})`;

async function bundle(lines: string[], outfile: string): Promise<string> {
  await build({
    ...BUNDLING,
    stdin: { contents: lines.join("\n"), resolveDir: resolve() },
    outfile,
    sourcemap: true,
    sourcesContent: false,
    plugins: [keepLocations],
  });
  return outfile;
}

/** For a script that runs the server, which starts and answers faster from a bundle than from its source. */
export const bundleScript = (file: string, outfile: string): Promise<string> => bundle([load(file)], outfile);

const bundleSuite = (files: string[], outfile: string): Promise<string> =>
  bundle(
    [
      `const { describe } = require("node:test");`,
      `${load(TEARDOWN)};`,
      ...files.map((file) => `describe(${JSON.stringify(file)}, () => void ${load(file)});`),
    ],
    outfile,
  );

/** Writes a script for each suite into `folder`, which must be able to reach node_modules. */
export const bundleSuites = (files: string[], folder: string): Promise<string[]> =>
  Promise.all(
    [...new Set(files.map(suiteOf))].map((suite) =>
      bundleSuite(
        files.filter((file) => suiteOf(file) === suite),
        join(folder, `${suite}.cjs`),
      ),
    ),
  );

/** The files that reach `source` through their imports. */
export async function filesImporting(source: string, files: string[]): Promise<string[]> {
  const { metafile } = await build({
    ...BUNDLING,
    entryPoints: files,
    format: "esm",
    outdir: "unwritten",
    write: false,
    metafile: true,
  });
  return Object.values(metafile.outputs).flatMap(({ inputs, entryPoint }) =>
    entryPoint && source in inputs ? entryPoint : [],
  );
}
