import { type Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { nativeSystem } from "../../modules/papertin-system/native-system";
import type { Outbox } from "../ports/documents";
import { createSink, openSource } from "./file-io";
import { launchErrand, runErrand } from "./lifecycle";
import { createTempFolder, discard, hold, sweep } from "./temp-files";

const SHEET_SECONDS = 60 * 60;
const RECEIVER_SECONDS = 10 * 60;

/** At four bytes a character, this still fits a file system's 255. */
const NAME_MAX = 60;
const EXTENSION_MAX = 12;
const UNSAFE_IN_NAME = /^\.|[\p{Cc}"#%*/:<>?[\\\]^`{|}]/gu;

function safeName(name: string): string {
  const letters = Array.from(name.replace(UNSAFE_IN_NAME, "_") || "File");
  letters.splice(NAME_MAX - EXTENSION_MAX, letters.length - NAME_MAX);
  return letters.join("");
}

/** The system deletes the folder afterwards, even if the app is gone. */
async function lend(folder: Directory, seconds: number): Promise<void> {
  hold(folder, seconds);
  await nativeSystem.deleteLater(folder.uri, seconds);
}

export const outbox: Outbox = {
  async create(name, mimeType) {
    const folder = createTempFolder("share");
    const file = new File(folder, safeName(name));
    const sink = createSink(file);
    hold(folder);
    let isLent = false;

    async function discardUnlessLent(): Promise<void> {
      if (isLent) return;
      discard(folder);
      await sink.close();
    }

    async function showSheet(): Promise<void> {
      await runErrand(() => shareAsync(file.uri, { mimeType }));
    }

    // Android's sheet closes before the receiving app has read the file.
    async function lendThroughSheet(): Promise<void> {
      await lend(folder, SHEET_SECONDS);
      await showSheet();
      isLent = true;
      await lend(folder, RECEIVER_SECONDS);
    }

    const share = Platform.OS === "android" ? lendThroughSheet : showSheet;
    return {
      sink,
      open: async () => openSource(file),
      share: () => share().finally(discardUnlessLent),
      discard: discardUnlessLent,
    };
  },
  shareText: (message) => launchErrand(() => Share.share({ message })),
  sweep,
};
