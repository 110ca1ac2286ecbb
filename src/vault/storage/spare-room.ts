import { type FileStore, NoSpaceError } from "../../ports/storage";
import { sizeOf, writeFile } from "./files";

const NAME = "spare-room";
const BYTES = 256 * 1024;

/**
 * Holds back a little of the disk. A PIN attempt must be stored before it is
 * checked, so without this a full phone would keep its owner out.
 */
export async function keepSpareRoom(files: FileStore): Promise<void> {
  if ((await sizeOf(files, NAME).catch(() => 0)) === BYTES) return;
  await files.remove(NAME);
  await writeFile(files, NAME, (sink) => sink.write(new Uint8Array(BYTES)));
}

/** On a full disk, gives the spare room up and tries the write once more. */
export async function usingSpareRoom(
  files: FileStore,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!(error instanceof NoSpaceError)) throw error;
    await files.remove(NAME);
    await write();
  }
}
