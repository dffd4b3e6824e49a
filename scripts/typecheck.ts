import { runExpo } from "./lib/expo";
import { runNode } from "./lib/run.mjs";

// This is Expo's way to write the types of the routes without starting Metro.
runExpo(["customize", "tsconfig.json"]);
// TypeScript 7 takes a fifth of the time. Expo and ESLint need version 6, which has a JavaScript API.
runNode(["node_modules/typescript-native/bin/tsc", "--noEmit"]);
