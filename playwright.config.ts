import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./scripts/support/chromium";

const PORT = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    // Far from every port under test, since the phone's zone must change nothing.
    timezoneId: "Australia/Sydney",
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "scripts/screenshots" },
    { name: "bench", testDir: "scripts/bench-app" },
  ],
  // `npm run bench:app` times an earlier build too, on the next port, when BASELINE names its folder.
  webServer: ["dev/dist", process.env.BASELINE].filter(Boolean).map((folder, index) => ({
    command: `npx sirv "${folder}" --single --quiet --port ${PORT + index}`,
    port: PORT + index,
  })),
});
