import { blankCategory, DEFAULT_CATEGORY_IDS } from "../../src/rules/category";
import type { Category, FieldValue, VaultRecord } from "../../src/rules/model";
import { blankRecord } from "../../src/rules/record";
import type { Draft, ImportBatch } from "../../src/vault/api";
import { fakePhone } from "../fakes/vault-ports";
import { type App, JOB, must, newVault } from "./app";

export const {
  banking: BANKING,
  ids: IDS,
  vehicles: VEHICLES,
} = DEFAULT_CATEGORY_IDS;

export const PDF = new TextEncoder().encode("%PDF-1.7 passport scan");

const START = fakePhone().now;

export function field(label: string, value: string): FieldValue {
  return { label, type: "text", value, isSecret: false };
}

/** Its id is its first title. */
export function record(
  title: string,
  rest: Partial<VaultRecord> = {},
): VaultRecord {
  return { ...blankRecord(title, BANKING, START), title, ...rest };
}

/** So large that it has a page to itself. */
export function pageFiller(title: string): VaultRecord {
  return record(title, { fields: [field("Text", "x".repeat(66_000))] });
}

export function category(name: string): Category {
  return { ...blankCategory(name, [], START), name, sortOrder: 99 };
}

export function draftOf(typed: VaultRecord): Draft {
  return { kind: "record", record: typed, typing: {} };
}

export function batchOf(count: number, valueLength = 12): ImportBatch {
  const records = Array.from({ length: count }, (_, serial) =>
    record(`Account ${serial}`, {
      fields: ["Bank", "Name", "Number", "Branch", "Phone"].map((label) =>
        field(label, String(serial).padStart(valueLength, "0")),
      ),
    }),
  );
  return { categories: [], records };
}

export async function saveWithScan(
  app: App,
  typed: VaultRecord,
): Promise<VaultRecord> {
  const attachments = [must(await app.open.sealAttachment("scan.pdf", PDF))];
  must(await app.open.saveRecord({ ...typed, attachments }));
  return { ...typed, attachments };
}

/** A vault with some of everything: history, files, a bin and a draft. */
export async function livedInVault(): Promise<App> {
  const app = await newVault();
  const { open } = app;
  for (const title of ["Passport", "Old licence"]) {
    must(
      await open.saveRecord(record(title, { categoryId: IDS, notes: "First" })),
    );
    await saveWithScan(
      app,
      record(title, { categoryId: IDS, notes: "Second" }),
    );
  }
  must(await open.deleteRecord("Old licence"));
  must(await open.importRecords(batchOf(3), JOB));
  must(
    await open.keepDraft(draftOf(record("Passport", { notes: "Half typ" }))),
  );
  return app;
}
