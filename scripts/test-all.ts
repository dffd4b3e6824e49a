// `npm test [-- --release]`: every check, side by side. A release adds those that need Debian or the registry.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import pLimit from "p-limit";
import { npmScript } from "./lib/run.mjs";

interface Stage {
  name: string;
  command: string[];
}

const LINES_REPEATED = 120;

const npmRun = (...script: string[]): Stage => ({
  name: script.join(" "),
  command: [process.execPath, npmScript(), "run", "--silent", ...script],
});

const forRelease = (stage: Stage): Stage[] => (process.argv.includes("--release") ? [stage] : []);

const SERVER = npmRun("test:server");
// Those that use one core come first, while the browser tests use the others.
const BESIDE_THE_BROWSER = [
  ...["format:check", "typecheck", "lint", "test:native"].map((name) => npmRun(name)),
  ...forRelease(npmRun("test:bundles")),
  SERVER,
  ...forRelease({ name: "test:server on PostgreSQL", command: [".ci/with-postgres", ...SERVER.command] }),
];
const AFTER_THE_BUILD = ["test:package", "test:webkit"].flatMap((name) => forRelease(npmRun(name)));

const secondsSince = (start: number): string => `${Math.round((performance.now() - start) / 1000)} s`;

/** Prints a stage's output in one piece when it ends. Gives the end of that output if it failed. */
async function runStage({ name, command: [program = "", ...args] }: Stage): Promise<string[]> {
  console.log(`== ${name} started`);
  const start = performance.now();
  const child = spawn(program, args, { stdio: ["ignore", "pipe", "pipe"] });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));
  const [exitCode] = await once(child, "close");

  const verdict = `== ${name} ${exitCode === 0 ? "passed" : "FAILED"} in ${secondsSince(start)}`;
  console.log(`${output}${verdict}`);
  return exitCode === 0 ? [] : [`${output.split("\n").slice(-LINES_REPEATED).join("\n")}${verdict}`];
}

async function runEveryStage(): Promise<string[]> {
  const serverFailures = await runStage(npmRun("build", "server"));
  if (serverFailures.length > 0) return serverFailures;

  // Suites have workers of their own. With more stages at once, the browser tests would time out.
  const limit = pLimit(Math.max(2, Math.floor(availableParallelism() / 2)));
  const webBuild = runStage(npmRun("build", "web"));
  const runOnceBuilt = async (stage: Stage): Promise<string[]> =>
    (await webBuild).length > 0 ? [] : runStage(stage);
  const failures = await Promise.all([
    webBuild,
    limit(runOnceBuilt, npmRun("test:e2e")),
    ...BESIDE_THE_BROWSER.map((stage) => limit(runStage, stage)),
    ...AFTER_THE_BUILD.map((stage) => limit(runOnceBuilt, stage)),
  ]);
  return failures.flat();
}

async function testAll(): Promise<void> {
  const failures = await runEveryStage();
  if (failures.length > 0) process.exitCode = 1;
  console.log(
    ["", ...failures, `== ${failures.length > 0 ? "Failed" : "Passed"} in ${secondsSince(0)}`].join("\n\n"),
  );
}

void testAll();
