const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each layer may import only the layers after it. */
const LAYERS = ["app", "features", "shared", "core", "catalog", "config", "domain"];
const SHIPPED_FILES = ["index.ts", `{${LAYERS.join(",")},modules}/**/*.{ts,tsx}`];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];
const NETWORK_MESSAGE = "Shipped code makes no network calls.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const PUSH_FUNCTIONS = [
  "getDevicePushTokenAsync",
  "getExpoPushTokenAsync",
  "addPushTokenListener",
  "subscribeToTopicAsync",
  "unsubscribeFromTopicAsync",
  "setAutoServerRegistrationEnabledAsync",
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), "dev", "test"],
}));

const featureZones = readdirSync(path.join(__dirname, "features")).map((feature) => ({
  target: `features/${feature}`,
  from: "features",
  except: [feature],
  message: "Features do not import each other. Move common code to shared/ or domain/.",
}));

const restrictedPaths = [
  { name: "expo/fetch", message: NETWORK_MESSAGE },
  { name: "expo-notifications", importNames: PUSH_FUNCTIONS, message: NETWORK_MESSAGE },
  { name: "date-fns", message: "Import date-fns/<function>; Metro does not tree-shake." },
  { name: "@expo/vector-icons", message: "Use Icon; the package index bundles every font." },
];

module.exports = defineConfig([
  globalIgnores(["**/.expo", "android", "ios", "coverage", "dist", "test-results"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      complexity: ["error", 12],
      curly: "error",
      eqeqeq: "error",
      "max-depth": ["error", 3],
      "max-lines-per-function": ["error", { max: 80, skipBlankLines: true, skipComments: true }],
      "max-params": ["error", 3],
      "max-statements": ["error", 18],
      "no-console": ["error", { allow: ["warn", "error"] }],
      "no-nested-ternary": "error",
      "object-shorthand": "error",
      "prefer-const": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      // These four parse every imported package to repeat checks that tsc makes.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ["index.ts", "modules"], from: ["dev", "test"] },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: "__DEV__", message: "Pass stand-ins in from dev/." },
      ],
      "no-restricted-properties": [
        "error",
        ...[
          ...NETWORK_GLOBALS,
          "sendBeacon",
          "downloadFileAsync",
          "createDownloadTask",
          "createUploadTask",
          "upload",
        ].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      "no-restricted-imports": ["error", { paths: restrictedPaths }],
    },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: restrictedPaths,
          patterns: [
            { regex: "^@?(react|expo|zustand|node:)", message: "The domain has no UI or I/O." },
          ],
        },
      ],
    },
  },
  { files: ["benchmarks/**", "scripts/**", "e2e/timings.spec.ts"], rules: { "no-console": "off" } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "max-lines-per-function": ["error", { max: 140, skipBlankLines: true, skipComments: true }],
      "max-statements": ["error", 30],
    },
  },
]);
