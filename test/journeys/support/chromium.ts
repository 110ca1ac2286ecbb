import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? "").split(delimiter);
  const found = NAMES.flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  ).find((path) => existsSync(path));
  if (found) return found;
  throw new Error("Put Chromium on PATH, or set CHROMIUM_PATH to it.");
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    // A journey must never switch on the computer's real camera.
    args: ["--use-fake-device-for-media-stream", "--disable-gpu"],
  };
}
