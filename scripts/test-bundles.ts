// Bundles the phone app for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from "./lib/expo";

runExpo(
  [
    ...["export", "--platform", "ios", "--platform", "android", "--output-dir", "dist/phone"],
    // Hermes's compiler is not published for every processor, and finds nothing that Metro has not. Nor does minifying.
    ...["--no-bytecode", "--no-minify"],
    // In one process, the two platforms share what they compile.
    ...["--max-workers", "1"],
  ],
  { EXPO_OVERRIDE_METRO_CONFIG: require.resolve("./bundles/metro.config.js") },
);
