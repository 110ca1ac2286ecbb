import type { Draft } from "../api";
import type { Change } from "../ledger/ledger";
import { draftSlot } from "./layout";
import type { Rows } from "./rows";
import { type Keyed, salvageSlots, sealRows } from "./sealed-rows";

/** The edit in progress: its draft, and the files that were sealed for it. */
export interface Desk {
  readonly draft: Draft | null;
  /** Sealed since unlocking, and named by no saved record yet. */
  readonly newFiles: readonly string[];
}

export const CLEAR_DESK: Desk = { draft: null, newFiles: [] };

export async function loadDesk(vault: Keyed): Promise<Desk> {
  const [draft = null] = await salvageSlots<Draft>(vault, [
    draftSlot(vault.id),
  ]);
  return { draft, newFiles: [] };
}

export function draftRow(vault: Keyed, draft: Draft): Promise<Rows> {
  return sealRows(vault, [{ slot: draftSlot(vault.id), value: draft }]);
}

/** A transaction cannot remove a row, so an ended draft is an empty one. */
export function endedDraftRow(vault: Keyed): Rows {
  return { [draftSlot(vault.id).key]: "" };
}

export function isDraftOf({ draft }: Desk, id: string): boolean {
  if (!draft) return false;
  return (draft.kind === "record" ? draft.record : draft.category).id === id;
}

export function filesOn({ draft, newFiles }: Desk): string[] {
  const named = draft?.kind === "record" ? draft.record.attachments : [];
  return newFiles.concat(named.map(({ encPath }) => encPath));
}

/** A file that a saved record names stays or goes with that record. */
export function withFilesSaved(desk: Desk, { entries }: Change): Desk {
  if (!entries || desk.newFiles.length === 0) return desk;
  const unsaved = new Set(desk.newFiles);
  for (const entry of entries.values()) {
    for (const { encPath } of entry?.record.attachments ?? [])
      unsaved.delete(encPath);
  }
  return { ...desk, newFiles: [...unsaved] };
}
