// `npm test [-- --release]`: every check, side by side. A release adds those that need Debian or the registry.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, constants, setPriority } from "node:os";
import pLimit from "p-limit";
import { npmScript } from "./lib/run.mjs";

interface Stage {
  name: string;
  command: string[];
  needsWebApp?: boolean;
  isPatient?: boolean;
}

const LINES_REPEATED = 120;

const npmRun = (...script: string[]): Stage => ({
  name: script.join(" "),
  command: [process.execPath, npmScript(), "run", "--silent", ...script],
});

const forRelease = (stage: Stage): Stage[] => (process.argv.includes("--release") ? [stage] : []);

const SERVER = npmRun("test:server");
/** The server's suites are last of the long ones, because they can spread over the cores that fall free. */
const SUITES: Stage[] = [
  { ...npmRun("test:e2e"), needsWebApp: true },
  npmRun("test:native"),
  SERVER,
  ...forRelease({ name: "test:server on PostgreSQL", command: [".ci/with-postgres", ...SERVER.command] }),
  ...forRelease({ ...npmRun("test:webkit"), needsWebApp: true }),
];
/** These set themselves no time limit, so they run in the time that the suites spend waiting. */
const PATIENT_CHECKS: Stage[] = [
  ...["typecheck", "lint", "format:check"].map((name) => npmRun(name)),
  ...forRelease(npmRun("test:bundles")),
  ...forRelease({ ...npmRun("test:package"), needsWebApp: true }),
].map((stage) => ({ ...stage, isPatient: true }));

const secondsSince = (start: number): string => `${Math.round((performance.now() - start) / 1000)} s`;

/** Prints a stage's output in one piece when it ends. Gives the end of that output if it failed. */
async function runStage({ name, command: [program = "", ...args], isPatient }: Stage): Promise<string[]> {
  console.log(`== ${name} started`);
  const start = performance.now();
  const child = spawn(program, args, { stdio: ["ignore", "pipe", "pipe"] });
  if (isPatient && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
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

  const webBuild = runStage(npmRun("build", "web"));
  const runWhenReady = async (stage: Stage): Promise<string[]> =>
    stage.needsWebApp && (await webBuild).length > 0 ? [] : runStage(stage);
  // Suites have workers of their own. With more at once, their tests would time out.
  const suiteLimit = pLimit(Math.max(2, availableParallelism() - 1));
  const checkLimit = pLimit(2);
  const failures = await Promise.all([
    webBuild,
    ...SUITES.map((stage) => suiteLimit(runWhenReady, stage)),
    ...PATIENT_CHECKS.map((stage) => checkLimit(runWhenReady, stage)),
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
