import type { ByteSink, FileStore } from "../../ports/storage";
import { removeFiles, writeFile } from "./files";

const PREFIX = "safety-";

/**
 * Files cannot be renamed into place, so an empty file of the same name with
 * this ending says that a copy was written to its end.
 */
const FINISHED = ".finished";
const FINISHED_NAME = /^(safety-(\d+)-(\w+))\.finished$/;

export interface SafetyFile {
  readonly name: string;
  readonly serial: number;
  /** The revision of the ledger that it was made from. */
  readonly revision: string;
}

export function isSafetyName(name: string): boolean {
  return name.startsWith(PREFIX);
}

/** The newest finished copy among a folder's file names. */
export function findSafetyFile(
  names: readonly string[],
): SafetyFile | undefined {
  const copies = names.filter(isSafetyName).flatMap((marker) => {
    const [, name = "", serial, revision = ""] =
      FINISHED_NAME.exec(marker) ?? [];
    return names.includes(name)
      ? { name, serial: Number(serial), revision }
      : [];
  });
  return copies.sort((a, b) => b.serial - a.serial)[0];
}

/** The old copy goes only once the new one is whole. */
export async function replaceSafetyFile(
  files: FileStore,
  revision: string,
  fill: (sink: ByteSink) => Promise<unknown>,
): Promise<void> {
  const names = (await files.list()).filter(isSafetyName);
  const current = findSafetyFile(names);
  const standing = current ? [current.name, current.name + FINISHED] : [];
  await removeFiles(
    files,
    names.filter((name) => !standing.includes(name)),
  );

  const name = `${PREFIX}${(current?.serial ?? 0) + 1}-${revision}`;
  await writeFile(files, name, fill);
  await (await files.create(name + FINISHED)).close();
  await removeFiles(files, standing);
}

export async function removeSafetyFiles(files: FileStore): Promise<void> {
  await removeFiles(files, (await files.list()).filter(isSafetyName));
}
