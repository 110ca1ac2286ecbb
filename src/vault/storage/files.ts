import type { ByteSink, ByteSource, FileStore } from "../../ports/storage";
import { NoSpaceError } from "../../ports/storage";
import { bestEffort } from "../outcome";

/** Leaves the whole file behind, or throws and removes what there is of it. */
export async function writeFile(
  files: FileStore,
  name: string,
  fill: (sink: ByteSink) => Promise<unknown>,
): Promise<void> {
  const sink = await files.create(name);
  let written = 0;
  const counted: ByteSink = {
    write: (bytes) => {
      written += bytes.length;
      return sink.write(bytes);
    },
    close: () => sink.close(),
  };
  try {
    await closing(counted, fill);
    // Android reports a write that a full disk cut short as a success.
    if ((await sizeOf(files, name)) !== written) throw new NoSpaceError();
  } catch (error) {
    await bestEffort(files.remove(name));
    throw error;
  }
}

export async function sizeOf(files: FileStore, name: string): Promise<number> {
  const file = await files.open(name);
  await file.close();
  return file.size;
}

/** Reads all of it now, so that a read error is never taken for damage. */
export async function loadFile(
  files: FileStore,
  name: string,
): Promise<ByteSource> {
  const file = await files.open(name);
  return sourceOf(await closing(file, () => file.read(0, file.size)));
}

export function sourceOf(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: (offset, length) =>
      Promise.resolve(bytes.subarray(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

/** Closes the file however `work` ends, and keeps the first error. */
export async function closing<File extends ByteSink | ByteSource, Value>(
  file: File,
  work: (file: File) => Promise<Value>,
): Promise<Value> {
  const value = await work(file).catch(async (error: unknown) => {
    await bestEffort(file.close());
    throw error;
  });
  await file.close();
  return value;
}

export async function removeFiles(
  files: FileStore,
  names: Iterable<string>,
): Promise<void> {
  for (const name of names) await files.remove(name);
}
