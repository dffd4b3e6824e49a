/** The phone app's tests in e2e/native, run once as iOS and once as Android. */
function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const sources = "\\.[jt]sx?$";
  const [, { caller }] = preset.transform[sources];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/e2e/native/**/*.native.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/dist/"],
    transform: {
      [sources]: [
        "<rootDir>/e2e/native/support/transformer.js",
        {
          // Screens are compiled as they are for a phone, and Jest cannot run import() as it stands.
          caller: { ...caller, engine: "hermes", supportsReactCompiler: true },
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
    // These two are published only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(p-limit|yocto-queue|"),
    ),
    // A phone's XMLHttpRequest is not there, so requests go through Node.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    globalSetup: "<rootDir>/e2e/native/support/start-server.ts",
    globalTeardown: "<rootDir>/e2e/native/support/stop-server.ts",
    setupFilesAfterEnv: ["<rootDir>/e2e/native/support/phone.ts"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  // A second worker would compile the whole app again.
  maxWorkers: 1,
  // Failures are repeated at the end, where a cut log still has them.
  reporters: [["default", { summaryThreshold: 0 }]],
  // The first screen of a file waits for the whole app to be compiled.
  testTimeout: 180_000,
};
