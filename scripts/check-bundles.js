// Exports the production entry for both platforms and checks what each bundle contains.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { after, before, describe, test } = require("node:test");
const { parseEnv } = require("node:util");

const PROJECT_ROOT = path.dirname(__dirname);
const MAX_BUNDLE_BYTES = 7_000_000;

const outputDirectory = fs.mkdtempSync(path.join(tmpdir(), "earnback-export-"));
const readJson = (file) => JSON.parse(fs.readFileSync(path.join(outputDirectory, file), "utf8"));
const getBundleFile = (platform) => readJson("metadata.json").fileMetadata[platform].bundle;
const listSources = (platform) => readJson(`${getBundleFile(platform)}.map`).sources;

before(() => {
  const publisher = parseEnv(fs.readFileSync(path.join(PROJECT_ROOT, ".env.example"), "utf8"));
  const args = ["export", "--source-maps", "--output-dir", outputDirectory];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...publisher, EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
});

after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} bundle`, () => {
    test("contains the app", () => {
      assert.ok(listSources(platform).includes("/app/app.tsx"));
    });

    test("contains no module from dev/ or test/", () => {
      assert.deepEqual(
        listSources(platform).filter((source) => /^\/(dev|test)\//.test(source)),
        [],
      );
    });

    test("is under 7 MB of Hermes bytecode", (context) => {
      const { size } = fs.statSync(path.join(outputDirectory, getBundleFile(platform)));
      context.diagnostic(`${size} bytes`);
      assert.ok(size < MAX_BUNDLE_BYTES, `size=${size} exceeds ${MAX_BUNDLE_BYTES}`);
    });
  });
}
