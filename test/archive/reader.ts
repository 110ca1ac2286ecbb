import { spawnSync, type SpawnSyncReturns } from "node:child_process";

import { TEST_PHRASE } from "../../dev/test-login";

/** Runs the stand-alone reader as a user would. */
export function runReader(
  file: string,
  folder: string,
  phrase = TEST_PHRASE.join(" "),
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ["tools/open-backup.mjs", file, folder], {
    input: phrase,
    encoding: "utf8",
  });
}
