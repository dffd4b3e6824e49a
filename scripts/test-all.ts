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

const npmRun = (name: string): Stage => ({
  name,
  command: [process.execPath, npmScript(), "run", "--silent", name],
});

const QUICK = ["build", "lint", "typecheck", "format:check"].map(npmRun);
// The longest come first, so that the cores stay busy to the end.
const SUITES = ["test:e2e", "test:server", "test:native"].map(npmRun);
const RELEASE = [
  { name: "test:server on PostgreSQL", command: [".ci/with-postgres", ...npmRun("test:server").command] },
  ...["test:bundles", "test:package"].map(npmRun),
];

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

async function runSideBySide(stages: Stage[], atOnce: number): Promise<string[]> {
  const limit = pLimit(atOnce);
  return (await Promise.all(stages.map((stage) => limit(runStage, stage)))).flat();
}

async function testAll(release: boolean): Promise<void> {
  const failures = await runSideBySide(QUICK, availableParallelism());
  // Each suite has workers of its own, and a second suite fills the time that they spend waiting.
  if (failures.length === 0)
    failures.push(...(await runSideBySide([...SUITES, ...(release ? RELEASE : [])], 2)));

  if (failures.length > 0) process.exitCode = 1;
  console.log(
    ["", ...failures, `== ${failures.length > 0 ? "Failed" : "Passed"} in ${secondsSince(0)}`].join("\n\n"),
  );
}

void testAll(process.argv.includes("--release"));
