// `npm run phone:projects [-- options of expo prebuild]`: writes ios/ and android/ afresh.
import { readFileSync, writeFileSync } from "node:fs";
import { runExpo } from "./lib/expo";

// Prebuild copies expo, react and react-native into `dependencies`, and has no option against it. Every
// server would then install them.
const manifest = readFileSync("package.json");
process.on("exit", () => writeFileSync("package.json", manifest));
// Without a listener, Ctrl+C would end this process before it could restore the file.
process.on("SIGINT", () => process.exit(130));

runExpo(["prebuild", "--clean", "--no-install", ...process.argv.slice(2)], { EXPO_NO_GIT_STATUS: "1" });
