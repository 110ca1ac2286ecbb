import type { ByteSink, ByteSource } from "../../../src/ports/storage";
import { needRoom } from "./conditions";

export function blobOf(bytes: Uint8Array, type?: string): Blob {
  // The app never uses shared memory, which is all that Blob's type rules out.
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function sourceOf(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: (offset, length) => bytesOf(blob.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

/** Each piece becomes a blob at once, which the browser may page out to disk. */
export function blobSink(onClose: (blob: Blob) => unknown): ByteSink {
  const pieces: Blob[] = [];
  return {
    async write(bytes) {
      needRoom();
      pieces.push(blobOf(bytes));
    },
    async close() {
      await onClose(new Blob(pieces));
    },
  };
}
