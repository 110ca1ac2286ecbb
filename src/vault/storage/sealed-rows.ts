import type { VaultPorts } from "../../ports/ports";
import { seal, unseal } from "../seal";
import type { Slot } from "./layout";
import { inBatches, type Rows } from "./rows";

/** Android saves a much larger row, and then can never read it back. */
const ROW_MAX_CHARS = 1_000_000;

/** One vault on a device, with the data key that opens it. */
export interface Keyed {
  readonly ports: VaultPorts;
  readonly id: string;
  readonly key: Uint8Array;
}

export interface Filled {
  readonly slot: Slot;
  readonly value: unknown;
}

async function sealRow(
  { ports, key }: Keyed,
  { slot, value }: Filled,
): Promise<string> {
  const plaintext = new TextEncoder().encode(JSON.stringify(value));
  const sealed = await seal(key, slot.name, plaintext, ports.bytes);
  const text = ports.bytes.toBase64(sealed);
  if (text.length > ROW_MAX_CHARS) throw new Error("The row is too large");
  return text;
}

export async function sealRows(
  vault: Keyed,
  rows: readonly Filled[],
): Promise<Rows> {
  const sealed = rows.map(
    async (row) => [row.slot.key, await sealRow(vault, row)] as const,
  );
  return Object.fromEntries(await Promise.all(sealed));
}

/**
 * Null if the row is missing or damaged. A row that opens is one that we
 * sealed under this name, so its shape needs no checking.
 */
export async function openRow<Value>(
  { ports, key }: Keyed,
  slot: Slot,
  text: string | null | undefined,
): Promise<Value | null> {
  if (!text) return null;
  try {
    const opened = await unseal(key, slot.name, ports.bytes.fromBase64(text));
    return opened && (JSON.parse(ports.bytes.toText(opened)) as Value);
  } catch {
    return null;
  }
}

/** Gives a value or null for each slot, in order. Throws if the store does. */
async function readSlots<Value>(
  vault: Keyed,
  slots: readonly Slot[],
): Promise<(Value | null)[]> {
  const values: Promise<Value | null>[] = [];
  for (const batch of inBatches(slots)) {
    const rows = await vault.ports.rows.getMany(batch.map(({ key }) => key));
    for (const slot of batch) values.push(openRow(vault, slot, rows[slot.key]));
  }
  return Promise.all(values);
}

/** Like `readSlots`, but a row that the store chokes on costs only that row. */
export function salvageSlots<Value>(
  vault: Keyed,
  slots: readonly Slot[],
): Promise<(Value | null)[]> {
  async function readAlone(slot: Slot): Promise<Value | null> {
    const [value] = await readSlots<Value>(vault, [slot]).catch(() => []);
    return value ?? null;
  }
  return readSlots<Value>(vault, slots).catch(() =>
    Promise.all(slots.map(readAlone)),
  );
}
