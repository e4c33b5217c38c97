import type { LaunchOptions } from "@playwright/test";
import which from "which";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** Launches the browser that CHROMIUM names, or else the one on PATH. */
export function chromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Put Chromium on PATH, or set CHROMIUM to its path.");
  return { executablePath };
}
