// Compiling the app's two thousand files is most of what these tests cost, so Babel gets as few as possible.
const babelJest = require("babel-jest");
const { transformSync } = require("esbuild");

const LIBRARY = /[\\/]node_modules[\\/](?!@?react-native[\\/])/;
/** What only Babel handles: Flow, worklets, native specs, inlined settings, and Jest's hoisted mocks. */
const NEEDS_BABEL =
  /@flow|["']worklet["']|useAnimated|useDerivedValue|Gesture\.|codegenNative|process\.env\.EXPO_|import\.meta|jest\./;

const withEsbuild = (source, file) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? "jsx",
    format: "cjs",
    jsx: "automatic",
    supported: { "dynamic-import": false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    logLevel: "error",
  });

/** Shared by iOS and Android, except for a file into which Babel writes the platform. */
const compiled = new Map();

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const compile = (source, file, context) =>
    LIBRARY.test(file) && !NEEDS_BABEL.test(source)
      ? { code: withEsbuild(source, file).code }
      : babel.process(source, file, context);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, file, context) {
      const key = `${file} ${source.includes("EXPO_OS") ? options.caller.platform : ""} ${source}`;
      if (!compiled.has(key)) compiled.set(key, compile(source, file, context));
      return compiled.get(key);
    },
  };
};
