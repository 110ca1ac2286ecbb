import type { Ledger } from "../ledger/ledger";
import { allEntries, type Page } from "../ledger/pages";
import { removeFiles } from "./files";
import { historySlots } from "./history";
import {
  draftSlot,
  HEADER_KEY,
  indexSlot,
  isAttachmentName,
  pageSlot,
} from "./layout";
import type { LedgerStore } from "./ledger-store";
import { removeRows, removeRowsWhere } from "./rows";
import type { Keyed } from "./sealed-rows";

/** The names of sealed files that an edit in progress still needs. */
type Reserved = readonly string[];

/** Removes every row and file that the ledger does not name. */
export async function sweep(
  vault: Keyed,
  store: LedgerStore,
  reserved: Reserved,
): Promise<void> {
  const { id, ports } = vault;
  const ledger = store.get();
  await store.assertCurrent();
  const wanted = rowsOf(id, ledger.pages)
    .add(HEADER_KEY)
    .add(indexSlot(id).key)
    .add(draftSlot(id).key);
  await removeRowsWhere(ports.rows, (key) => !wanted.has(key));
  const files = (await ports.files.list()).filter(isAttachmentName);
  await releaseFiles(vault, ledger, files, reserved);
}

/** Removes what one commit left behind, looking only at the pages it changed. */
export async function sweepChange(
  vault: Keyed,
  before: Ledger,
  after: Ledger,
  reserved: Reserved,
): Promise<void> {
  const replaced = pagesOnlyIn(before, after);
  const written = pagesOnlyIn(after, before);
  const rows = notIn(rowsOf(vault.id, written), rowsOf(vault.id, replaced));
  await removeRows(vault.ports.rows, rows);
  await releaseFiles(
    vault,
    after,
    notIn(filesOf(written), filesOf(replaced)),
    reserved,
  );
}

/** Removes those of the files that nothing names any longer. */
export async function releaseFiles(
  { ports }: Keyed,
  ledger: Ledger,
  names: readonly string[],
  reserved: Reserved = [],
): Promise<void> {
  const loose = notIn(new Set(reserved), names);
  if (loose.length === 0) return;
  await removeFiles(ports.files, notIn(filesOf(ledger.pages), loose));
}

function pagesOnlyIn(ledger: Ledger, other: Ledger): Page[] {
  return notIn(new Set(other.pages), ledger.pages);
}

function rowsOf(vaultId: string, pages: readonly Page[]): Set<string> {
  const histories = allEntries(pages)
    .filter(({ versions }) => versions > 0)
    .flatMap((entry) => historySlots(vaultId, entry));
  const slots = pages.map((page) => pageSlot(vaultId, page)).concat(histories);
  return new Set(slots.map(({ key }) => key));
}

function filesOf(pages: readonly Page[]): Set<string> {
  const attachments = allEntries(pages).flatMap(
    ({ record }) => record.attachments,
  );
  return new Set(attachments.map(({ encPath }) => encPath));
}

function notIn<Item>(kept: ReadonlySet<Item>, items: Iterable<Item>): Item[] {
  return [...items].filter((item) => !kept.has(item));
}
