const { transformIgnorePatterns } = require("jest-expo/jest-preset");

process.env.TZ = "America/Los_Angeles";

const NATIVE_TESTS = ["<rootDir>/**/*.test.tsx", "<rootDir>/core/native/**/*.test.ts"];

const common = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/setup/fail-on-console.ts"],
};

function createPlatformProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TESTS,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [...common.setupFilesAfterEnv, "<rootDir>/test/setup/native-mocks.ts"],
    // Adds Tamagui and the bottom sheet to the packages that the preset transforms.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("|expo|", "|expo|@tamagui|@gorhom|"),
    ),
  };
}

module.exports = {
  projects: [
    {
      ...common,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/core/native/"],
    },
    {
      ...common,
      displayName: "auckland",
      testMatch: ["<rootDir>/domain/*periods.test.ts"],
      testEnvironment: "<rootDir>/test/setup/time-zone-environment.js",
      testEnvironmentOptions: { timeZone: "Pacific/Auckland" },
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
  testTimeout: 60_000,
  // A worker with a larger heap takes longer to exit than Jest allows.
  workerIdleMemoryLimit: "512MB",
  collectCoverageFrom: [
    "index.ts",
    "{app,catalog,config,core,domain,features,modules,shared}/**/*.{ts,tsx}",
    "!**/*.test.*",
  ],
  coverageReporters: ["text-summary", "html"],
  coverageThreshold: { global: { lines: 85, statements: 85, functions: 85, branches: 80 } },
};
