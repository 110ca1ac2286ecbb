import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { afterAll } from "@jest/globals";

export const ROOT = path.resolve(__dirname, "../..");

/** An empty folder outside the project, deleted after the file's tests. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "papertin-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs one of Expo's tools offline, as for a release, and gives its output. */
export async function runExpo(
  tool: "cli" | "autolinking",
  args: readonly string[],
  cwd: string,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      `--env-file=${path.join(ROOT, "dev/browser/expo.env")}`,
      path.join(ROOT, "node_modules/expo/bin", tool),
      ...args,
    ],
    { cwd, env: { ...process.env, NODE_ENV: "production" } },
  );
  return stdout;
}
