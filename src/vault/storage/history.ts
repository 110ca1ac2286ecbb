import type { RecordVersion } from "../../rules/model";
import type { ArchiveContents } from "../archive/contents";
import type { Entry } from "../ledger/entry";
import { type Slot, VERSIONS_KEPT, versionSlot } from "./layout";
import { type Keyed, salvageSlots } from "./sealed-rows";

/** Newest first. */
export function historySlots(
  vaultId: string,
  { record, versions }: Entry,
): Slot[] {
  return Array.from({ length: Math.min(versions, VERSIONS_KEPT) }, (_, age) =>
    versionSlot(vaultId, record.id, versions - 1 - age),
  );
}

/** Leaves out any version that is damaged, and any record left with none. */
export async function readHistories(
  vault: Keyed,
  entries: readonly Entry[],
): Promise<Pick<ArchiveContents, "histories" | "damagedVersions">> {
  const wanted = entries
    .filter(({ versions }) => versions > 0)
    .map((entry) => ({
      recordId: entry.record.id,
      slots: historySlots(vault.id, entry),
    }));
  const read = await salvageSlots<RecordVersion>(
    vault,
    wanted.flatMap(({ slots }) => slots),
  );

  let taken = 0;
  const histories = wanted.flatMap(({ recordId, slots }) => {
    const own = read.slice(taken, taken + slots.length);
    taken += slots.length;
    const versions = own.filter((version) => version !== null);
    return versions.length > 0 ? { recordId, versions } : [];
  });
  const damagedVersions = read.filter((version) => version === null).length;
  return { histories, damagedVersions };
}
