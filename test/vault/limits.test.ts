import { expect, test } from "vitest";

import { fail } from "../../src/ports/result";
import { DAY_MS } from "../../src/vault/time";
import {
  binTitles,
  JOB,
  launchUnlocked,
  must,
  newVault,
  quit,
  speedUpTheMachine,
} from "./app";
import { category, draftOf, field, record } from "./samples";

speedUpTheMachine();

test("a record deleted while the date was years behind still gets its 30 days", async () => {
  const app = await newVault();
  const today = app.phone.now;
  must(await app.open.saveRecord(record("Passport")));
  app.phone.now = Date.parse("2010-01-01T00:00:00.000Z");
  must(await app.open.deleteRecord("Passport"));
  const phone = await quit(app);

  const bins: string[][] = [];
  for (const days of [0, 29, 31]) {
    phone.now = today + days * DAY_MS;
    const later = await launchUnlocked(phone);
    bins.push(binTitles(later));
    await quit(later);
  }
  expect(bins).toEqual([["Passport"], ["Passport"], []]);
});

test("a draft too large for a row is refused, and the one before it stays", async () => {
  const app = await newVault();
  const draft = draftOf(record("Passport"));
  const fields = [field("Text", "x".repeat(800_000))];
  must(await app.open.keepDraft(draft));
  expect(
    await app.open.keepDraft(draftOf(record("Passport", { fields }))),
  ).toEqual(fail("write-failed"));
  const reopened = await launchUnlocked(await quit(app));
  expect(reopened.open.readDraft()).toEqual(draft);
});

test("more categories than the index can hold are refused before any is stored", async () => {
  const { open } = await newVault();
  const categories = Array.from({ length: 5000 }, (_, serial) =>
    category(`Folder ${serial}`),
  );
  expect(await open.importRecords({ categories, records: [] }, JOB)).toEqual(
    fail("too-large"),
  );
  expect(open.snapshot.get().categories).toHaveLength(6);
});
