// Bundles the phone app for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from "./lib/expo";

// Hermes's compiler is not published for every processor, and finds nothing that Metro has not. Nor does minifying.
runExpo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--no-bytecode",
  "--no-minify",
  "--output-dir",
  "dist/phone",
]);
