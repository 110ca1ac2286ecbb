import { describe, expect, test } from "vitest";

import { TEST_PIN } from "../../dev/test-login";
import { DONE, fail } from "../../src/ports/result";
import { ATTACHMENT_MAX_BYTES } from "../../src/rules/attachment";
import type { FieldValue, VaultRecord } from "../../src/rules/model";
import { DAY_MS, isoAt } from "../../src/vault/time";
import {
  type App,
  binTitles,
  fileNames,
  JOB,
  kill,
  launchUnlocked,
  must,
  newVault,
  OTHER_PIN,
  rowKeys,
  speedUpTheMachine,
} from "./app";
import {
  batchOf,
  category,
  draftOf,
  field,
  IDS,
  livedInVault,
  PDF,
  record,
  saveWithScan,
} from "./samples";

speedUpTheMachine();

function relaunch(app: App, daysLater = 0): Promise<App> {
  app.phone.now += daysLater * DAY_MS;
  return launchUnlocked(kill(app));
}

describe("a record", () => {
  test("comes back with every one of its properties", async () => {
    const app = await newVault();
    const pin: Required<FieldValue> = {
      label: "PIN",
      type: "secret",
      value: " 007 \ud800",
      isSecret: true,
      isPinned: true,
    };
    const full: Required<VaultRecord> = await saveWithScan(app, {
      ...record("Ọláolúwa’s ₦ account 🏦"),
      owner: "Mum",
      formId: "ng-account",
      fields: [pin, field("Bank", "GTBank")],
      notes: "Two\nlines",
      otpSecret: "JBSWY3DPEHPK3PXP",
      otpAlgorithm: "SHA512",
      otpDigits: 8,
      otpPeriod: 60,
      links: [{ id: "1", label: "Bank", url: "https://example.com/" }],
      reminders: [
        {
          id: "2",
          title: "Renew",
          fireAt: "2028-02-29T09:00",
          repeat: "yearly",
        },
      ],
    });
    expect((await relaunch(app)).open.findRecord(full.id)).toStrictEqual(full);
  });

  test("is created when it is first saved, however long the typing took", async () => {
    const { open, phone } = await livedInVault();
    phone.now += 1000;
    must(await open.saveRecord(record("new")));
    phone.now += 1000;
    must(await open.saveRecord(record("new", { notes: "Edited" })));
    expect(open.findRecord("new")?.createdAt).toBe("2027-01-03T09:00:01.000Z");
  });

  test("is tidied and stamped, and leaves the others as they were", async () => {
    const { open, phone } = await livedInVault();
    const before = open.snapshot.get();
    phone.now += 1000;
    must(
      await open.saveRecord(
        record("a", { title: " Zenith ", fields: [field("Blank", " ")] }),
      ),
    );
    const after = open.snapshot.get();
    expect(after.records.at(-1)).toMatchObject({
      title: "Zenith",
      fields: [],
      updatedAt: "2027-01-03T09:00:01.000Z",
    });
    expect(after.records[0]).toBe(before.records[0]);
    expect(after.categories).toBe(before.categories);
    expect(after.bin).toBe(before.bin);
  });

  test.each([
    ["no title", { title: " " }, "invalid"],
    ["no category", { categoryId: "gone" }, "invalid"],
    [
      "over 256 KB",
      { fields: [field("Text", "₦".repeat(88_000))] },
      "too-large",
    ],
  ])(
    "with %s is refused before anything is written",
    async (_, rest, reason) => {
      const { open, faults } = await newVault();
      const calls = faults.calls.length;
      expect(await open.saveRecord(record("Meter", rest))).toEqual(
        fail(reason),
      );
      expect(faults.calls).toHaveLength(calls);
    },
  );

  test("keeps its last ten versions, however large", async () => {
    const app = await newVault();
    const fields = [field("Text", "₦".repeat(87_000))];
    for (let serial = 1; serial <= 13; serial += 1) {
      must(
        await app.open.saveRecord(
          record("Deed", { fields, notes: `${serial}` }),
        ),
      );
    }
    const history = must(await (await relaunch(app)).open.readHistory("Deed"));
    expect(history.map(({ notes }) => notes).join()).toBe(
      "12,11,10,9,8,7,6,5,4,3",
    );
  });

  test("gains no version from being renamed or pinned", async () => {
    const { open } = await newVault();
    const number = field("Number", "0042");
    must(await open.saveRecord(record("Meter", { fields: [number] })));
    must(
      await open.saveRecord(
        record("Meter", {
          title: "Home",
          fields: [{ ...number, isPinned: true }],
        }),
      ),
    );
    expect(must(await open.readHistory("Meter"))).toEqual([]);
  });
});

describe("a category", () => {
  test("cannot take another's name in any case", async () => {
    const { open } = await newVault();
    must(await open.saveCategory(category("WiFi")));
    expect(await open.saveCategory(category("wifi"))).toEqual(fail("invalid"));
    expect(
      await open.saveCategory({ ...category("WiFi"), name: "WIFI" }),
    ).toEqual(DONE);
  });

  test("returns with a record from the bin", async () => {
    const app = await livedInVault();
    const { categories } = app.open.snapshot.get();
    must(await app.open.deleteCategory(IDS, null));
    const { open } = await relaunch(app);
    must(await open.undeleteRecord("Passport"));
    expect(open.snapshot.get().categories).toEqual(categories);
  });

  test("gives way to one that has taken its name meanwhile", async () => {
    const { open } = await newVault();
    must(await open.saveCategory(category("WiFi")));
    must(await open.saveRecord(record("Router", { categoryId: "WiFi" })));
    must(await open.deleteCategory("WiFi", null));
    must(await open.saveCategory(category("wifi")));
    must(await open.undeleteRecord("Router"));
    expect(open.findRecord("Router")?.categoryId).toBe("wifi");
  });

  test("outlives the undoing of its import only if the user has put it to use", async () => {
    const { open } = await newVault();
    const batch = {
      categories: [category("Work"), category("Games")],
      records: [record("Chess", { categoryId: "Games" })],
    };
    must(await open.importRecords(batch, JOB));
    must(await open.saveRecord(record("Payroll", { categoryId: "Work" })));
    must(await open.undoImport(batch));
    expect(open.snapshot.get().categories.slice(6)).toEqual([category("Work")]);
  });
});

describe("the bin", () => {
  test("keeps a record for 30 days, then lets its file and history go too", async () => {
    let app = await relaunch(await livedInVault(), 29);
    expect(binTitles(app)).toEqual(["Old licence"]);
    app = await relaunch(app, 1);
    expect(binTitles(app)).toEqual([]);
    app = await relaunch(app, 1);
    expect(fileNames(app.phone, ".sealed")).toHaveLength(1);
    expect(rowKeys(app.phone, "Old licence")).toEqual([]);
    expect(binTitles(await relaunch(app, -31))).toEqual([]);
  });

  test("loses nothing to a date that was briefly years ahead", async () => {
    const ahead = await relaunch(await relaunch(await livedInVault(), 900));
    expect(binTitles(await relaunch(ahead, -900))).toEqual(["Old licence"]);
  });

  test("is the only place where a record can be deleted for good", async () => {
    const { open } = await livedInVault();
    expect(await open.deleteForGood(["Passport"])).toEqual(fail("not-found"));
  });
});

describe("an attachment", () => {
  test("may be 20 MB but no more, and must be a PDF or a picture", async () => {
    const { open } = await newVault();
    const tooLarge = Buffer.alloc(ATTACHMENT_MAX_BYTES + 1, PDF);
    expect(await open.sealAttachment("a.pdf", tooLarge)).toEqual(
      fail("too-large"),
    );
    expect(await open.sealAttachment("a.pdf", PDF.subarray(1))).toEqual(
      fail("wrong-type"),
    );
    const largest = tooLarge.subarray(0, -1);
    const sealed = must(await open.sealAttachment("a.pdf", largest));
    expect(largest.equals(must(await open.readAttachment(sealed)))).toBe(true);
  });

  test("is reported damaged if another's file takes its place", async () => {
    const { open, phone } = await newVault();
    const first = must(await open.sealAttachment("a.pdf", PDF));
    const second = must(await open.sealAttachment("b.pdf", PDF));
    phone.files.set(first.encPath, phone.files.get(second.encPath) ?? PDF);
    expect(await open.readAttachment(first)).toEqual(fail("damaged"));
  });

  test("stays until the last record that names it lets it go", async () => {
    const app = await newVault();
    const { attachments } = await saveWithScan(app, record("Policy"));
    must(await app.open.saveRecord(record("Copy", { attachments })));
    must(await app.open.saveRecord(record("Policy")));
    expect(fileNames(app.phone, ".sealed")).toHaveLength(1);
    must(await app.open.saveRecord(record("Copy")));
    expect(fileNames(app.phone, ".sealed")).toEqual([]);
  });
});

describe("a draft", () => {
  test("survives a kill with its files, which go when it is discarded", async () => {
    const first = await newVault();
    const kept = must(await first.open.sealAttachment("kept.pdf", PDF));
    must(await first.open.sealAttachment("taken off again.pdf", PDF));
    const draft = draftOf(record("", { attachments: [kept] }));
    must(await first.open.keepDraft(draft));

    const app = await relaunch(first);
    expect(app.open.readDraft()).toEqual(draft);
    expect(fileNames(app.phone, ".sealed")).toEqual([kept.encPath]);
    must(await app.open.discardDraft());
    expect(fileNames(app.phone, ".sealed")).toEqual([]);
  });

  test("leaves the record's own files when it is discarded", async () => {
    const app = await newVault();
    must(
      await app.open.keepDraft(
        draftOf(await saveWithScan(app, record("Policy"))),
      ),
    );
    must(await app.open.discardDraft());
    expect(fileNames(app.phone, ".sealed")).toHaveLength(1);
  });

  test("is written once for a burst of keystrokes", async () => {
    const { open, faults } = await newVault();
    const calls = faults.calls.length;
    const drafts = ["M", "Me", "Met"].map((title) =>
      draftOf(record("1", { title })),
    );
    await Promise.all(drafts.map((draft) => open.keepDraft(draft)));
    expect(faults.calls.slice(calls)).toEqual(["rows.setMany"]);
    expect(open.readDraft()).toBe(drafts[2]);
  });

  test("is not caught by a discard that was asked for before it", async () => {
    const { open } = await newVault();
    const next = draftOf(record("Next"));
    await Promise.all([
      open.keepDraft(draftOf(record("Last"))),
      open.discardDraft(),
      open.keepDraft(next),
    ]);
    expect(open.readDraft()).toBe(next);
  });
});

test("after the trial every edit is refused until a subscription is noted", async () => {
  const { open, phone } = await relaunch(await livedInVault(), 8);
  const edits = await Promise.all([
    open.saveRecord(record("Passport")),
    open.deleteRecord("Passport"),
    open.undeleteRecord("Old licence"),
    open.deleteForGood(["Old licence"]),
    open.importRecords(batchOf(0), JOB),
    open.undoImport(batchOf(3)),
    open.saveCategory(category("WiFi")),
    open.deleteCategory(IDS, null),
    open.sealAttachment("a.pdf", PDF),
  ]);
  expect(edits).toEqual(edits.map(() => fail("read-only")));
  expect(open.readDraft()).toMatchObject({ record: { notes: "Half typ" } });
  expect(await open.changePin(TEST_PIN, OTHER_PIN)).toEqual(DONE);

  must(
    await open.saveEntitlement({
      status: "active",
      plan: "monthly",
      expiresAt: null,
      lastCheckedAt: isoAt(phone.now),
    }),
  );
  expect(await open.deleteRecord("Passport")).toEqual(DONE);
});
