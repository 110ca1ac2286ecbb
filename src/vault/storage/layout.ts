import { bytesToHex } from "@noble/hashes/utils.js";

import type { NativeBytes } from "../../ports/system";
import type { PageRef } from "../ledger/pages";

export const HEADER_KEY = "header";
export const VERSIONS_KEPT = 10;

const ATTACHMENT_SUFFIX = ".sealed";

/** Where a sealed value is stored, and the name that it is sealed under. */
export interface Slot {
  readonly key: string;
  readonly name: string;
}

export function indexSlot(vaultId: string): Slot {
  return slot(`${vaultId}/index`);
}

export function draftSlot(vaultId: string): Slot {
  return slot(`${vaultId}/draft`);
}

/** The revision keeps an earlier state of the page from passing as this one. */
export function pageSlot(vaultId: string, page: PageRef): Slot {
  return slot(`${vaultId}/page/${page.name}`, `@${page.revision}`);
}

/** A record's versions take turns in ten rows, so a save reads none of them. */
export function versionSlot(
  vaultId: string,
  recordId: string,
  serial: number,
): Slot {
  const row = serial % VERSIONS_KEPT;
  return slot(`${vaultId}/history/${recordId}/${row}`, `@${serial}`);
}

function slot(key: string, edition = ""): Slot {
  return { key, name: key + edition };
}

export function newRevision(bytes: NativeBytes): string {
  return bytesToHex(bytes.random(6));
}

export function newAttachmentName(bytes: NativeBytes): string {
  return bytesToHex(bytes.random(16)) + ATTACHMENT_SUFFIX;
}

export function isAttachmentName(name: string): boolean {
  return name.endsWith(ATTACHMENT_SUFFIX);
}
