const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TESTS = ["e2e/**", "**/__tests__/**"];
const CLIENT = ["app", "components", "hooks", "context", "lib", "constants"];
const within = (folders) => folders.map((folder) => `${folder}/**`);

/** A request runs one way, from screen to database. Each folder may import itself and these. */
const MAY_IMPORT = {
  app: ["components", "hooks", "context", "lib", "constants", "shared"],
  components: ["hooks", "context", "lib", "constants", "shared"],
  hooks: ["context", "lib", "shared"],
  context: ["lib", "constants", "shared"],
  lib: ["shared"],
  constants: [],
  shared: [],
  server: ["shared"],
  scripts: ["server", "shared", "constants"],
};

const directions = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: [...Object.keys(MAY_IMPORT), "e2e"].filter((other) => ![folder, ...allowed].includes(other)),
  message: `${folder}/ may import ${allowed.join(", ") || "no other folder"}.`,
}));

directions.push({
  target: "components/ui",
  from: "components",
  except: ["ui"],
  message: "The shared parts know nothing of the features that use them.",
});

// An owner must never learn of a claim. That can be checked only while one module reads the table.
const ASK_VISIBILITY = "Only server/visibility may touch the claims table. Ask it, through its index.";
const secrecy = [
  { target: ".", from: "server/db/schema/claims.ts", message: ASK_VISIBILITY },
  { target: ".", from: "server/visibility", except: ["index.ts"], message: ASK_VISIBILITY },
];

const textMatching = (pattern, message) => ({
  selector: `Literal[value=${pattern}], TemplateElement[value.cooked=${pattern}]`,
  message,
});
const claimsInSql = textMatching(
  /\b(from|join|into|update|using)[\s(]+(only\s+)?("?public"?\.)?"?claim(s|_shares)\b|\bclaim(s|_shares)"?\."?\w+_id\b/i,
  ASK_VISIBILITY,
);
const colourLiterals = [
  textMatching(/#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(/i, "Take colours from constants/."),
  {
    selector: `:matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]`,
    message: "Take colours from constants/.",
  },
];

const refusePackages = (pattern, message) => ["error", { patterns: [{ regex: pattern, message }] }];

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "android", "ios", "test-results", "playwright-report", "expo-env.d.ts"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    // These parse every imported package to repeat what the type check says, and triple the time taken.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [
            { pattern: "@shared/**", group: "external" },
            { pattern: "@/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    // Node runs this code, so Metro's limits on variables and React's on names do not hold.
    files: within(["server", "scripts", "e2e"]),
    rules: {
      "expo/no-env-var-destructuring": "off",
      "expo/no-dynamic-env-var": "off",
      "react-hooks/rules-of-hooks": "off",
    },
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    // Drizzle infers a table's type from its column builders, which an annotation would erase.
    files: ["server/db/schema/**"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "off" },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: [...directions, ...secrecy] }],
      "no-restricted-syntax": ["error", claimsInSql],
    },
  },
  {
    files: ["server/visibility/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: directions }],
      "no-restricted-syntax": "off",
    },
  },
  {
    files: within([...CLIENT, "shared"]),
    ignores: [...TESTS, "constants/**"],
    rules: { "no-restricted-syntax": ["error", claimsInSql, ...colourLiterals] },
  },
  {
    files: within(CLIENT),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": refusePackages("^zod(/|$)", "zod is too large for the app. Use shared/input."),
    },
  },
  {
    files: ["shared/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": refusePackages(
        "^(?!\\.|@shared/|date-fns(/|$)|unicode-segmenter(/|$))",
        "shared/ runs in the app and on the server, so it uses only date-fns and unicode-segmenter.",
      ),
    },
  },
]);
