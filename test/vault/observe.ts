import { TEST_PIN } from "../../dev/test-login";
import type { VaultRecord } from "../../src/rules/model";
import type { OpenVault } from "../../src/vault/api";
import type { FakePhone } from "../fakes/vault-ports";
import { launch, OTHER_PIN } from "./app";

/** A record with its history, and its files' bytes in place of their names. */
export async function inFull(open: OpenVault, record: VaultRecord) {
  const attachments = record.attachments.map(async (attachment) => ({
    fileName: attachment.fileName,
    body: await open.readAttachment(attachment),
  }));
  return {
    ...record,
    attachments: await Promise.all(attachments),
    history: await open.readHistory(record.id),
  };
}

/** What a backup carries from one phone to another. */
export async function contentsOf(open: OpenVault) {
  const { categories, records, bin, trialStart, entitlement, autoLockSec } =
    open.snapshot.get();
  const binned = bin.map(async ({ record, deletedAt }) => ({
    deletedAt,
    record: await inFull(open, record),
  }));
  return {
    categories,
    records: await Promise.all(records.map((record) => inFull(open, record))),
    bin: await Promise.all(binned),
    settings: { trialStart, entitlement, autoLockSec },
  };
}

/** Everything that a user would find on next launch. Leaves the phone alone. */
export async function observe(phone: FakePhone): Promise<object> {
  const app = await launch(structuredClone(phone));
  const launched = app.vault.state.get();
  for (const pin of [TEST_PIN, OTHER_PIN]) {
    if (!(await app.vault.unlock(pin)).ok) continue;
    const { damagedPages, backup } = app.open.snapshot.get();
    return {
      launched,
      pin,
      damagedPages,
      backup,
      phrase: await app.open.readPhrase(pin),
      draft: app.open.readDraft(),
      contents: await contentsOf(app.open),
    };
  }
  return { launched, unlock: await app.vault.unlock(TEST_PIN) };
}
