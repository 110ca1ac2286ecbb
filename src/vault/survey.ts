import type { VaultPorts } from "../ports/ports";
import { type Header, readHeader } from "./access/header";
import type { Damage } from "./api";
import { isAttachmentName } from "./storage/layout";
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

async function hasTraces({ rows, files }: VaultPorts): Promise<boolean> {
  if ((await rows.getAllKeys()).length > 0) return true;
  return (await files.list()).some(
    (name) => isSafetyName(name) || isAttachmentName(name),
  );
}
