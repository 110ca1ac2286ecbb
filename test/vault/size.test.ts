import { expect, test } from "vitest";

import { fail } from "../../src/ports/result";
import type { Progress } from "../../src/vault/api";
import {
  JOB,
  kill,
  launchUnlocked,
  must,
  newVault,
  rowKeys,
  speedUpTheMachine,
} from "./app";
import { BANKING, batchOf, record } from "./samples";

speedUpTheMachine();

test("a save among 10,000 records writes one page, one version and the index, together", async () => {
  const { open, phone, faults } = await newVault();
  must(await open.importRecords(batchOf(10_000), JOB));
  const before = new Map(phone.rows);
  const calls = faults.calls.length;

  must(await open.saveRecord(record("Account 5000", { notes: "Closed" })));
  const written = [...phone.rows].filter(
    ([key, text]) => before.get(key) !== text,
  );
  expect(written.map(([key]) => key.split("/")[1])).toEqual(
    expect.arrayContaining(["index", "page", "history"]),
  );
  expect(written).toHaveLength(3);
  expect(written.flat().join().length).toBeLessThan(110_000);
  expect(faults.calls.slice(calls)).toEqual(["rows.getMany", "rows.setMany"]);
});

test("unlocking reads no history", async () => {
  const app = await newVault();
  for (const notes of ["First", "Second"])
    must(await app.open.saveRecord(record("Meter", { notes })));
  const calls = (await launchUnlocked(kill(app))).faults.calls;
  for (const key of rowKeys(app.phone, "/history/"))
    app.phone.unreadableRows.add(key);

  const { open, faults } = await launchUnlocked(app.phone);
  expect(faults.calls).toEqual(calls);
  expect(await open.readHistory("Meter")).toEqual(fail("damaged"));
});

test("50,000 records of 20 MB can be imported, binned and deleted within the store's limits", async () => {
  const app = await newVault();
  const batch = batchOf(50_000, 80);
  must(await app.open.importRecords(batch, JOB));
  must(await app.open.deleteCategory(BANKING, null));

  const { open, phone } = await launchUnlocked(kill(app));
  expect(open.snapshot.get().bin).toHaveLength(50_000);
  must(await open.deleteForGood(batch.records.map(({ id }) => id)));
  expect(rowKeys(phone, "/page/")).toEqual([]);
});

test("an import that is cancelled half way adds nothing and leaves no rows behind", async () => {
  const app = await newVault();
  const signal = { aborted: false };
  const onProgress = ({ done }: Progress): void => {
    signal.aborted = done > 5000;
  };
  expect(
    await app.open.importRecords(batchOf(10_000, 80), { signal, onProgress }),
  ).toEqual(fail("cancelled"));
  expect(app.faults.calls).toContain("rows.removeMany");
  expect(app.open.snapshot.get().records).toEqual([]);
  expect(rowKeys(app.phone, "/page/")).toEqual([]);
});
