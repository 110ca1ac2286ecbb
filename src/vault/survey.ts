import type { VaultPorts } from "../ports/ports";
import { type Header, readHeader, writeTombstone } from "./access/header";
import { clearKeyStore } from "./access/wraps";
import type { Damage } from "./api";
import { removeFiles } from "./storage/files";
import { HEADER_KEY, isAttachmentName } from "./storage/layout";
import { removeRows, removeRowsWhere } from "./storage/rows";
import { isSafetyName } from "./storage/safety-files";

export type Finding =
  | { readonly kind: "absent" }
  | { readonly kind: "vault"; readonly header: Header }
  | { readonly kind: "damaged"; readonly damage: Damage };

/** Finds no vault only after reading everything and seeing no trace of one. */
export async function survey(ports: VaultPorts): Promise<Finding> {
  try {
    const stored = await readHeader(ports.rows);
    if (stored.kind === "vault") return stored;
    if (stored.kind === "newer")
      return { kind: "damaged", damage: "newer-format" };
    const isAbsent =
      stored.kind === "tombstone" ||
      (stored.kind === "missing" && !(await hasTraces(ports)));
    return isAbsent ? { kind: "absent" } : { kind: "damaged", damage: "lost" };
  } catch {
    return { kind: "damaged", damage: "unreadable" };
  }
}

/** The one write after which the vault is gone, whatever else remains. */
export async function beginErasing({ rows }: VaultPorts): Promise<void> {
  const stored = await readHeader(rows);
  if (stored.kind === "tombstone") return;
  await writeTombstone(rows, stored.kind === "vault" ? stored.header : null);
}

/** Removes all that lies under a tombstone, and the tombstone last. */
export async function finishErasing(ports: VaultPorts): Promise<void> {
  const { rows, files } = ports;
  const stored = await readHeader(rows);
  if (stored.kind !== "tombstone") return;
  await removeFiles(files, await files.list());
  await removeRowsWhere(rows, (key) => key !== HEADER_KEY);
  if (stored.erased) await clearKeyStore(ports, stored.erased);
  await removeRows(rows, [HEADER_KEY]);
}

async function hasTraces({ rows, files }: VaultPorts): Promise<boolean> {
  if ((await rows.getAllKeys()).length > 0) return true;
  return (await files.list()).some(
    (name) => isSafetyName(name) || isAttachmentName(name),
  );
}
