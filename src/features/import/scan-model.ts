import { readTransferCode } from "../../transfer/google-transfer";

/** The codes of one transfer that the camera has seen so far. */
export interface Scan {
  readonly batchId: number | null;
  readonly size: number;
  /** By each code's place in the batch. */
  readonly links: ReadonlyMap<number, string>;
  readonly sawOtherCode: boolean;
}

export const NO_SCAN: Scan = {
  batchId: null,
  size: 1,
  links: new Map(),
  sawOtherCode: false,
};

/**
 * The camera reports a code many times a second, so a repeat gives back the
 * same object. A code from a newer transfer starts the count again.
 */
export function withCode(scan: Scan, link: string): Scan {
  const code = readTransferCode(link);
  if (!code) return scan.sawOtherCode ? scan : { ...scan, sawOtherCode: true };
  const { batchId, batchSize, batchIndex } = code;
  const isSameBatch = batchId === scan.batchId && batchSize === scan.size;
  const seen = isSameBatch ? scan.links : NO_SCAN.links;
  if (seen.has(batchIndex) && !scan.sawOtherCode) return scan;
  const links = new Map(seen).set(batchIndex, link);
  return { batchId, size: batchSize, links, sawOtherCode: false };
}

export function scanHint({ links, size, sawOtherCode }: Scan): string {
  const how =
    "In Google Authenticator, choose Transfer accounts, then Export accounts.";
  if (sawOtherCode) return `That is not a transfer code. ${how}`;
  if (links.size === 0) return how;
  return `Scanned ${links.size} of ${size}. Show the next code.`;
}
