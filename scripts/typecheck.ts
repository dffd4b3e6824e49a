import { runExpo } from "./lib/expo";
import { runNode } from "./lib/run.mjs";

// This is Expo's way to write the types of the routes without starting Metro.
runExpo(["customize", "tsconfig.json"]);
runNode([require.resolve("typescript/bin/tsc"), "--noEmit"]);
