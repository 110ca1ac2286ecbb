import { transferLink } from "../transfer/transfer-link";
import type { App } from "./support/app";
import type { TestFile } from "./support/phone";
import { drawQr } from "./support/pictures";
import { expect, test } from "./support/test";

const MESSY_SHEET: TestFile = {
  name: "family papers.csv",
  buffer: Buffer.from(
    [
      "\ufeffOur family papers;;;;;",
      ";;;;;",
      " NAME ;Account Number;card no.;Expiry date;Gate word;Notes",
      "Adébáyọ̀ savings;0123456789;5.06E+18;03/04/2031;red hibiscus;Ikeja, top floor",
      "",
      "Zenith current;0987654321",
      "Slipped row;1;2;3;4;5;6",
    ].join("\r\n"),
  ),
};

async function openImport(app: App): Promise<void> {
  await app.openTab("Settings");
  await app.press("Import");
}

function choose(app: App, file: TestFile): Promise<void> {
  return app.phone.pick(file, () => app.press("Choose file"));
}

test("a messy spreadsheet is previewed, corrected, imported and undone", async ({
  app,
}) => {
  await app.start();
  await openImport(app);
  await choose(app, {
    name: "old.csv",
    buffer: Buffer.from("Adé,1", "latin1"),
  });
  await expect(app.role("alert")).toContainText("Save it as CSV UTF-8");

  await choose(app, MESSY_SHEET);
  await expect(app.row("New")).toContainText("2 records");
  await expect(app.row("Cannot be taken")).toContainText("Row 7: It has more");
  await app.row("Worth checking").click();
  await expect(app.text(/^Card no\. was rounded/)).toBeVisible();
  await app.press("Back", "Import 2 records");
  await expect(
    app.text(/^family papers.csv is still unencrypted/),
  ).toBeVisible();

  await app.press("Undo import");
  await expect(app.text("Import undone")).toBeVisible();
  await app.press("Gate word: Text");
  await app.role("radio", /^Secret/).click();
  await expect(app.button("Gate word: Secret")).toBeVisible();
  await app.role("radio", "3 Apr 2031").click();
  await expect(app.role("radio", "3 Apr 2031")).toBeChecked();
  await app.press("Import 2 records", "Done");

  await app.openTab("Home");
  await app.row("Banking").click();
  await expect(app.row("Zenith current")).toHaveCount(1);
  await app.row("Adébáyọ̀ savings").click();
  await expect(app.text("012 345 6789")).toBeVisible();
  await expect(app.text("3 Apr 2031")).toBeVisible();
  await expect(app.text("red hibiscus")).toBeHidden();
  await app.press("Show Gate word");
  await expect(app.text("red hibiscus")).toBeVisible();
});

test("importing the vault's own export adds nothing", async ({ app }) => {
  await app.start("sample");
  await app.openTab("Settings");
  await app.press("Export CSV");
  await expect(app.heading("This file is unencrypted")).toBeVisible();
  await app.press("Continue");
  const file = await app.phone.receive(() => app.typePin());
  await app.press("Done", "Import");
  await choose(app, file);
  await expect(app.heading("Nothing new to import")).toBeVisible();
  await expect(app.text("0 entries")).toBeVisible();
});

test("a batch of Google Authenticator's transfer codes is scanned", async ({
  app,
}) => {
  const show = async (issuer: string, index: number): Promise<void> => {
    const link = transferLink([{ issuer, name: "ada" }], { index, size: 2 });
    await app.phone.showToCamera(await drawQr(link));
  };
  await app.start();
  await openImport(app);
  await show("Paystack", 1);
  await app.press("Scan transfer codes");
  await expect(app.text("Scanned 1 of 2. Show the next code.")).toBeVisible();
  await show("HMRC", 0);
  await app.press("Import 2 records", "Done");
  await app.openTab("Codes");
  await expect(app.text("Paystack · ada")).toBeVisible();
  await expect(app.text("HMRC · ada")).toBeVisible();
});
