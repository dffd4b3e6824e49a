// `npm run phone [-- options of expo start]`: the server and Metro, for a phone on the same network.
import { spawn } from "node:child_process";
import { lanNetworkSync } from "lan-network";
import { EXPO_CLI } from "./lib/expo";

const address = `http://${lanNetworkSync().address}:${process.env.PORT || 3000}`;

const children = [
  spawn(process.execPath, ["dist/server/cli.mjs"], {
    stdio: ["ignore", "inherit", "inherit"],
    env: { HOST: "0.0.0.0", PUBLIC_URL: address, ...process.env },
  }),
  spawn(process.execPath, [EXPO_CLI, "start", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_URL: address },
  }),
];

console.log(`The phone app will use ${address}`);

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
