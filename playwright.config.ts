import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./test/journeys/support/chromium";

const PORT = 8094;
const EXPORT_URL = `http://127.0.0.1:${PORT}`;

/** A server that is already running, such as that of `npm run dev`. */
const runningUrl = process.env.PAPERTIN_URL;

export default defineConfig({
  testDir: "test/journeys",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningUrl ?? EXPORT_URL,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Africa/Lagos",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  webServer: runningUrl
    ? undefined
    : {
        command: `node dev/browser/serve-export.mjs ${PORT}`,
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
