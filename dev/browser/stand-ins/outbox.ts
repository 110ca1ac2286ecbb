import type { Outbox } from "../../../src/ports/documents";
import { createStore } from "../../../src/rules/store";
import { blobSink, sourceOf } from "./blobs";

/** In memory only: shared text is vault content. */
export const sharedText = createStore<string | null>(null);

export function download(blob: Blob, name: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The share sheet: a file is downloaded, and text goes to the panel. */
export const outbox: Outbox = {
  async create(name, type) {
    let file = new Blob();
    return {
      sink: blobSink((blob) => (file = new Blob([blob], { type }))),
      open: async () => sourceOf(file),
      share: async () => download(file, name),
      async discard() {
        file = new Blob();
      },
    };
  },
  shareText: async (text) => sharedText.set(text),
  sweep: async () => sharedText.set(null),
};
