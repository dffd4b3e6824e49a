// `npm run phone [-- options of expo start]`: the server and Metro, for a phone on the same network.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { EXPO_CLI } from "./lib/expo";

const lanHost =
  process.env.LAN_HOST ||
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal)?.address;

if (!lanHost) {
  console.error("This computer is on no network. Join the one that the phone is on.");
  process.exit(1);
}

const address = `http://${lanHost}:${process.env.PORT || 3000}`;

const children = [
  spawn(process.execPath, ["dist/server/cli.mjs"], {
    stdio: ["ignore", "inherit", "inherit"],
    env: { HOST: "0.0.0.0", PUBLIC_URL: address, ...process.env },
  }),
  spawn(process.execPath, [EXPO_CLI, "start", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_URL: address, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
  }),
];

console.log(
  `The phone app will use ${address}. If the phone knows this computer by another address, set LAN_HOST.`,
);

function stopBoth(): void {
  for (const child of children) child.kill();
}

process.on("SIGINT", stopBoth).on("SIGTERM", stopBoth);
for (const child of children) {
  child.once("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
