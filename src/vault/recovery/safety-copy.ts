import { NoSpaceError } from "../../ports/storage";
import { createQueue } from "../../rules/queue";
import { readHeader } from "../access/header";
import type { ArchiveContents } from "../archive/contents";
import { isUncut } from "../archive/pieces";
import { readArchive } from "../archive/read";
import { writeArchive } from "../archive/write";
import { type Change, isWhole, type Ledger } from "../ledger/ledger";
import type { EntryChanges } from "../ledger/pages";
import { bestEffort } from "../outcome";
import { createPacer } from "../pacer";
import { closing, loadFile } from "../storage/files";
import type { CommitOptions, LedgerStore } from "../storage/ledger-store";
import {
  findSafetyFile,
  removeSafetyFiles,
  replaceSafetyFile,
} from "../storage/safety-files";
import type { Keyed } from "../storage/sealed-rows";
import { contentsOf, phraseOf, withoutRecords } from "./archiving";

/** How long changes must pause before the copy catches up with them. */
const QUIET_MS = 2000;

/** Keeps a second copy of the records in a file that the phrase alone opens. */
export interface SafetyCopy {
  /** Null if there is no sound copy of this vault. */
  read(): Promise<ArchiveContents | null>;
  /**
   * Commits a change that removes records for good. They leave the copy
   * first, so at no moment could a repair bring back what was deleted on
   * purpose.
   */
  commitRemoval(change: Change, options?: CommitOptions): Promise<void>;
  /** Catches up one last time. */
  close(): Promise<void>;
}

export function startSafetyCopy(vault: Keyed, store: LedgerStore): SafetyCopy {
  const { files, bytes } = vault.ports;
  const inTurn = createQueue();
  const pacer = createPacer();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(contents: ArchiveContents, revision: string): Promise<void> {
    const options = {
      phrase: phraseOf(store.get()),
      contents: { ...contents, dataKey: bytes.toBase64(vault.key) },
      bytes,
    };
    return replaceSafetyFile(files, revision, (sink) =>
      writeArchive(
        { write: (piece) => sink.write(piece).then(pacer.rest) },
        options,
      ),
    );
  }

  async function read(): Promise<ArchiveContents | null> {
    const file = findSafetyFile(await files.list());
    if (!file) return null;
    const archive = await readArchive(await loadFile(files, file.name), {
      phrase: phraseOf(store.get()),
    });
    if (!archive.ok) return null;
    const { contents } = archive.value;
    return contents.dataKey === bytes.toBase64(vault.key) ? contents : null;
  }

  async function holds({ revision }: Ledger): Promise<boolean> {
    const copy = findSafetyFile(await files.list());
    if (copy?.revision !== revision) return false;
    // Files cannot be flushed, so a power cut can shorten a finished one.
    return closing(await files.open(copy.name), isUncut);
  }

  async function catchUp(): Promise<void> {
    const ledger = store.get();
    if (!isWhole(ledger)) return;
    if ((await holds(ledger)) || (await hasEnded(vault))) return;
    await write(await contentsOf(vault, ledger), ledger.revision);
  }

  async function forget(next: Ledger, removed: EntryChanges): Promise<void> {
    if (!isWhole(next)) {
      const contents = await read();
      if (contents) await write(withoutRecords(contents, removed), "stale");
      return;
    }
    try {
      await write(await contentsOf(vault, next), next.revision);
    } catch (error) {
      if (!(error instanceof NoSpaceError)) throw error;
      // Deleting is how the user makes room. The copy returns once there is.
      await removeSafetyFiles(files);
    }
  }

  function schedule(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void bestEffort(inTurn(catchUp)), QUIET_MS);
  }

  const unsubscribe = store.subscribe(schedule);
  schedule();

  return {
    read: () => pacer.hurry(inTurn(read)),
    commitRemoval(change, options) {
      const { entries } = change;
      const prepare = entries && ((next: Ledger) => forget(next, entries));
      return pacer.hurry(
        inTurn(() => store.commit(change, { ...options, prepare })),
      );
    },
    close() {
      unsubscribe();
      clearTimeout(timer);
      return bestEffort(pacer.hurry(inTurn(catchUp)));
    },
  };
}

/** A vault that has been erased or replaced must not leave a new copy. */
async function hasEnded({ ports, id }: Keyed): Promise<boolean> {
  const stored = await readHeader(ports.rows);
  return stored.kind === "vault"
    ? stored.header.id !== id
    : stored.kind === "tombstone";
}
