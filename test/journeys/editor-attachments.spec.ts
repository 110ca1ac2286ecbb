import { PDFDocument, PDFHexString } from "pdf-lib";

import { letterPdf, licencePng } from "../../dev/sample-files";
import type { App } from "./support/app";
import { expect, test } from "./support/test";

function attach(app: App, name: string, bytes: Uint8Array): Promise<void> {
  return app.phone.pick(
    {
      name,
      buffer: Buffer.from(bytes),
      mimeType: name.endsWith(".png") ? "image/png" : "application/pdf",
    },
    () =>
      app.press(
        "Add attachment",
        name.endsWith(".png") ? "Choose photo" : "Choose PDF",
      ),
  );
}

/** No password matches this encryption dictionary, so a reader asks for one. */
async function lockedPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const hash = PDFHexString.of("ab".repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: "Standard",
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
  return pdf.save({ useObjectStreams: false });
}

function storedFiles({ page }: App): Promise<unknown[]> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("papertin-files");
        opening.onsuccess = () => {
          const names = opening.result
            .transaction("files")
            .objectStore("files")
            .getAllKeys();
          names.onsuccess = () => resolve(names.result);
        };
      }),
  );
}

test("each unusable file is refused with its own reason", async ({ app }) => {
  const letter = letterPdf();
  const refusals: [Uint8Array, RegExp][] = [
    [Buffer.concat([letter], 20 * 1024 * 1024 + 1), /The limit is 20 MB/],
    [Buffer.from("Plain text"), /Choose a PDF, JPEG or PNG/],
    [letter.subarray(0, 40), /File damaged or unreadable/],
  ];
  await app.start();
  await app.press("New record");
  for (const [bytes, reason] of refusals) {
    await attach(app, "Scan.pdf", bytes);
    await expect(app.text(reason)).toBeInViewport();
  }
  await expect(app.text("Scan.pdf")).toBeHidden();
});

test("a password-protected PDF is kept, and can be shared to open it", async ({
  app,
}) => {
  const statement = await lockedPdf();
  await app.start();
  await app.press("New record");
  await app.fill({ Title: "Statement" });
  await attach(app, "May.pdf", statement);
  await expect(app.text(/^Attached. It is password-protected/)).toBeVisible();
  await app.save();
  await app.row("May.pdf").click();
  await expect(app.heading("This PDF is password-protected")).toBeVisible();
  const shared = await app.phone.receive(() => app.press("Share attachment"));
  expect(shared.buffer).toEqual(Buffer.from(statement));
});

test("only the files of a saved edit stay on the phone", async ({ app }) => {
  const sealedFiles = async () =>
    (await storedFiles(app)).filter((name) => String(name).endsWith(".sealed"));
  await app.start();
  await app.press("New record");
  await app.fill({ Title: "Licence" });
  await attach(app, "Letter.pdf", letterPdf());
  await expect(app.text("Letter.pdf")).toBeVisible();
  await attach(app, "Front.png", licencePng());
  await expect(app.text("Front.png")).toBeVisible();
  await app.press("Remove Letter.pdf");
  await app.save();
  await expect.poll(sealedFiles).toHaveLength(1);
  const kept = await sealedFiles();

  await app.press("Edit record", "Remove Front.png");
  await attach(app, "Letter.pdf", letterPdf());
  await expect.poll(sealedFiles).toHaveLength(2);
  await app.press("Close", "Discard");
  await expect.poll(sealedFiles).toEqual(kept);
  await expect(app.text("Front.png")).toBeVisible();
});
