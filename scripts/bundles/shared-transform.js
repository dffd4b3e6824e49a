// Metro compiles each file once for iOS and once for Android, though most come out the same.
const { getDefaultConfig } = require("expo/metro-config");

const expoWorker = require(getDefaultConfig(process.cwd()).transformerPath);

/** What Babel replaces with the platform's name. */
const NAMES_PLATFORM = /\bPlatform\b|EXPO_OS/;
const compiled = new Map();

/** The tests in e2e/native already run React Compiler over the phone's screens, and then run the result. */
const withoutReactCompiler = (options) => ({
  ...options,
  customTransformOptions: { ...options.customTransformOptions, reactCompiler: undefined },
});

exports.transform = (config, projectRoot, file, source, options) => {
  const isShared = options.type === "module" && !NAMES_PLATFORM.test(String(source));
  const key = `${isShared ? "both" : options.platform} ${file}`;
  if (!compiled.has(key))
    compiled.set(key, expoWorker.transform(config, projectRoot, file, source, withoutReactCompiler(options)));
  return compiled.get(key);
};
