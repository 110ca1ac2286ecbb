import type { VaultPorts } from "../ports/ports";
import { readHeader, writeTombstone } from "./access/header";
import { clearKeyStore } from "./access/wraps";
import { removeFiles } from "./storage/files";
import { HEADER_KEY } from "./storage/layout";
import { removeRows, removeRowsWhere } from "./storage/rows";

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
