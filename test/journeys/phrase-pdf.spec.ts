import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

import { TEST_PHRASE } from "../../dev/test-login";
import { phraseSheet } from "../../src/parts/phrase-sheet";
import { expect, test } from "./support/test";

const WARNING =
  "Store this page offline, in a safe place. Anyone with these words can open your vault.";

async function expectPhrasePage(
  file: Buffer,
  phrase: readonly string[],
): Promise<void> {
  const pdf = await getDocument({ data: new Uint8Array(file), verbosity: 0 })
    .promise;
  expect(pdf.numPages).toBe(1);

  const page = await pdf.getPage(1);
  const { width, height } = page.getViewport({ scale: 25.4 / 72 });
  expect([width, height].map(Math.round)).toEqual([210, 297]);

  const { items } = await page.getTextContent();
  const printed = items.map((item) => ("str" in item ? item.str : ""));
  const numbered = phrase.map((word, index) => `${index + 1}. ${word}`);
  expect(printed.join("").replaceAll(" ", "")).toBe(
    [...numbered, WARNING].join("").replaceAll(" ", ""),
  );
  await pdf.destroy();
}

test("Setup and Settings each save one A4 page with only the words and the warning", async ({
  app,
}) => {
  const save = () => app.phone.receive(() => app.press("Save as PDF"));
  await app.launch();
  await app.press("Create vault");
  await app.choosePin();
  await expectPhrasePage((await save()).buffer, await app.readPhrase());

  await app.start();
  await app.openTab("Settings");
  await app.press("Print phrase PDF");
  await app.typePin();
  await expectPhrasePage((await save()).buffer, TEST_PHRASE);
});

test("a real print engine lays the same sheet out on one A4 page", async ({
  page,
}) => {
  await page.setContent(phraseSheet(TEST_PHRASE));
  await expectPhrasePage(
    await page.pdf({ preferCSSPageSize: true }),
    TEST_PHRASE,
  );
});
