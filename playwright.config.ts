import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const port = Number(process.env.PREVIEW_PORT ?? 8090);

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    timezoneId: "America/Los_Angeles",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "journeys", testDir: "e2e/journeys" },
    { name: "screenshots", testDir: "e2e/screenshots" },
    { name: "timings", testMatch: "e2e/timings.spec.ts", workers: 1 },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} ${process.env.PREVIEW_FLAGS ?? ""}`,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
