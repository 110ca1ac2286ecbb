import { randomBytes } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";

import type { RecordSeed } from "../../dev/seed";
import { phraseFromEntropy } from "../../src/rules/phrase";
import { runReader } from "../archive/reader";
import { flipped, fromTheFuture } from "../archive/sample";
import type { App } from "./support/app";
import { loseDatabase } from "./support/disk";
import type { TestFile } from "./support/phone";
import { expect, test } from "./support/test";

const NEW_PIN = "482913";
const OTHER_PHRASE = phraseFromEntropy(new Uint8Array(16).fill(7));

const SCAN = Buffer.concat([Buffer.from("%PDF-1.7"), randomBytes(1_500_000)]);
const PHOTO = Buffer.concat([
  Buffer.from("ffd8ffe0", "hex"),
  randomBytes(9000),
]);

const RECORDS: RecordSeed[] = [
  {
    title: "Ọlá’s passport",
    category: "IDs and Licenses",
    fields: { "Passport number": "A01234567" },
    attachments: {
      "Data page.pdf": new Uint8Array(SCAN),
      "Photo.jpg": new Uint8Array(PHOTO),
    },
    reminders: [{ title: "Renew", fireAt: "2040-03-01T09:00", repeat: "none" }],
  },
  {
    title: "Savings",
    fields: { "Account number": "0123456785" },
    notes: "Two\nlines",
    otpSecret: "JBSWY3DPEHPK3PXP",
    links: [{ label: "Bank", url: "https://bank.example/" }],
  },
];

/** From any tab to the finished backup's screen. */
async function backUp(app: App): Promise<TestFile> {
  await app.openTab("Settings");
  await app.row("Back up").click();
  const file = await app.phone.receive(() => app.press("Back up now"));
  await expect(app.text("2 records and 2 attachments")).toBeVisible();
  return file;
}

function choose(app: App, buffer: Buffer): Promise<void> {
  const file = { name: "vault.papertin", buffer };
  return app.phone.pick(file, () => app.press("Choose backup file"));
}

async function givePhrase(app: App, phrase?: readonly string[]): Promise<void> {
  await app.typePhrase(phrase);
  await app.press("Continue");
}

/** A restore gives the sealed files new names, and changes nothing else. */
async function contentsOf(app: App): Promise<string> {
  await expect(app.button("Lock")).toBeVisible();
  const { categories, records, bin, trialStart } =
    await app.phone.control("snapshot");
  return JSON.stringify(
    { categories, records, bin, trialStart },
    (key, value) => (key === "encPath" ? undefined : value),
  );
}

function expectReaderToFindEveryByte({ buffer }: TestFile, name: string): void {
  const [file, folder] = [
    test.info().outputPath(`${name}.papertin`),
    test.info().outputPath(name),
  ];
  fs.writeFileSync(file, buffer);
  expect(runReader(file, folder).status).toBe(0);
  const read = (path: string) => fs.readFileSync(join(folder, path));
  expect(read("records.json").toString()).toContain("A01234567");
  expect(read("attachments/1-Data_page.pdf").equals(SCAN)).toBe(true);
  expect(read("attachments/2-Photo.jpg").equals(PHOTO)).toBe(true);
}

test("a backup restores byte for byte on a new phone, and the reader opens it", async ({
  app,
  otherApp,
}) => {
  await app.start(RECORDS);
  const before = await contentsOf(app);
  const file = await backUp(app);
  await app.press("Done");
  await expect(app.text(/^Backed up \d/)).toBeVisible();
  expect(file.name).toMatch(/^vault-\d{4}-\d\d-\d\d\.papertin$/);
  expectReaderToFindEveryByte(file, "old phone");

  await otherApp.launch();
  await otherApp.press("Restore with phrase");
  await expect(otherApp.text(/^This phone holds no vault/)).toBeVisible();
  await choose(otherApp, file.buffer);
  await givePhrase(otherApp);
  await otherApp.choosePin(NEW_PIN);
  await expect(
    otherApp.text("Restored 2 records and 2 attachments"),
  ).toBeVisible();
  expect(await contentsOf(otherApp)).toBe(before);
  await expect
    .poll(() => otherApp.phone.control("pendingAlerts"))
    .toMatchObject([{ title: "Renew" }]);

  await otherApp.launch();
  await otherApp.unlock(NEW_PIN);
  expectReaderToFindEveryByte(await backUp(otherApp), "new phone");
});

test("each failed restore says why, and costs no typing", async ({
  app,
  otherApp,
}) => {
  await app.start(RECORDS);
  const { buffer } = await backUp(app);
  const expectAlert = (text: string) =>
    expect(otherApp.role("alert")).toContainText(text);

  await otherApp.launch();
  await otherApp.press("Restore with phrase");
  await choose(otherApp, SCAN);
  await expectAlert("This is not a Papertin backup");
  await choose(otherApp, fromTheFuture(buffer));
  await expectAlert("A newer Papertin made this backup");

  await choose(otherApp, buffer);
  await otherApp.role("textbox", "Word 3").fill("cany");
  await otherApp.press("Back");
  await choose(otherApp, flipped(buffer, buffer.length - 100));
  await expect(otherApp.role("textbox", "Word 3")).toHaveValue("cany");
  await givePhrase(otherApp, OTHER_PHRASE);
  await expectAlert("Phrase does not match this backup");
  await givePhrase(otherApp);
  await otherApp.choosePin(NEW_PIN);
  await expectAlert("This backup is damaged or incomplete");

  await otherApp.phone.control("setConditions", { isDiskFull: true });
  await choose(otherApp, buffer);
  await otherApp.press("Continue");
  await otherApp.choosePin(NEW_PIN);
  await expectAlert("This phone is full");
  await otherApp.phone.control("setConditions", { isDiskFull: false });
  await otherApp.press("Try again");
  expect(await contentsOf(otherApp)).toContain("A01234567");
});

test("checking a backup passes a whole file and refuses a cut one", async ({
  app,
}) => {
  await app.start(RECORDS);
  const { buffer } = await backUp(app);
  const before = await app.phone.control("snapshot");

  await app.press("Check a backup");
  await choose(app, buffer.subarray(0, -33));
  await givePhrase(app);
  await expect(app.role("alert")).toContainText("damaged or incomplete");
  await choose(app, buffer);
  await app.press("Continue");
  await expect(app.heading("This backup works")).toBeVisible();
  expect(await app.phone.control("snapshot")).toEqual(before);
});

test("a lost database is repaired from the safety copy, attachments included", async ({
  app,
}) => {
  await app.start(RECORDS);
  const before = await contentsOf(app);
  await loseDatabase(app);
  await app.press("Try again");
  await expect(app.role("alert")).toHaveText("The vault still does not open.");

  await app.row("Repair from safety copy").click();
  await givePhrase(app, OTHER_PHRASE);
  await expect(app.role("alert")).toHaveText(
    "Phrase does not match this vault",
  );
  await givePhrase(app);
  await app.choosePin(NEW_PIN);
  expect(await contentsOf(app)).toBe(before);
  expectReaderToFindEveryByte(await backUp(app), "repaired");
});

test("a backup that a full disk stops is not counted as made", async ({
  app,
}) => {
  await app.start([{ title: "Savings" }]);
  await app.openTab("Settings");
  await app.row("Back up").click();
  await app.phone.control("setConditions", { isDiskFull: true });
  await app.press("Back up now");
  await expect(app.role("alert")).toContainText("This phone is full");
  await expect(app.text("No backup yet")).toBeVisible();
});

test("a damaged vault is erased only once DELETE is typed", async ({ app }) => {
  await app.start([{ title: "Savings" }]);
  await loseDatabase(app);
  await app.row("Erase and start again").click();
  await expect(app.button("Delete vault")).toBeDisabled();
  await app.fill({ "Type DELETE to confirm": "DELETE" });
  await app.press("Delete vault");
  await expect(app.button("Create vault")).toBeVisible();
});
