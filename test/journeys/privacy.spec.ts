import type { Page } from "@playwright/test";
import { mnemonicToEntropy } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";

import { letterPdf } from "../../dev/sample-files";
import { TEST_PIN } from "../../dev/test-login";
import { expect, test } from "./support/test";

const MARKER = "zqxmarker";

/** Every key and value that the page has stored, by any means. */
function readAllStorage(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const settled = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => {
        request.addEventListener("success", () => resolve(request.result));
      });
    const found: unknown[] = [
      ...Object.entries(localStorage).flat(),
      ...Object.entries(sessionStorage).flat(),
      document.cookie,
      location.href,
      history.state,
    ];
    for (const { name = "" } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(...(await settled(store.getAllKeys())));
        found.push(...(await settled(store.getAll())));
      }
      database.close();
    }
    const folder = await navigator.storage.getDirectory();
    if (
      (await caches.keys()).length > 0 ||
      !(await folder.keys().next()).done
    ) {
      throw new Error("The page uses a store that this journey does not read");
    }
    return Promise.all(
      found.map(async (value) =>
        value instanceof Blob ? value.text() : JSON.stringify(value),
      ),
    );
  });
}

/** Adds what any base64 in the text decodes to, as letters and as hex. */
function withDecodings(text: string): string[] {
  const decoded = (text.match(/[A-Za-z\d+/]{8,}/g) ?? []).map((run) =>
    Buffer.from(run, "base64"),
  );
  return [
    text,
    ...decoded.flatMap((bytes) => [bytes.toString(), bytes.toString("hex")]),
  ];
}

test("nothing typed, nor the PIN or phrase, is in storage or in the locked page", async ({
  app,
  page,
}) => {
  await app.launch();
  const phrase = await app.createVault();

  await app.press("New category");
  await app.fill({ Name: `${MARKER} category` });
  await app.press("Save", "New record", "Add link");
  await app.fill({
    Title: `${MARKER} title`,
    BIC: `${MARKER} field`,
    Notes: `${MARKER} note`,
    "Link 1 address": `https://${MARKER}.example/`,
  });
  const buffer = Buffer.concat([letterPdf(), Buffer.from(`\n%${MARKER}`)]);
  await app.phone.pick({ name: `${MARKER}.pdf`, buffer }, () =>
    app.press("Add attachment", "Choose PDF"),
  );
  await expect(app.button(`Remove ${MARKER}.pdf`)).toBeVisible();
  await app.save();

  await app.press("Edit record");
  await app.fill({ Notes: `${MARKER} with a history` });
  await app.save();
  await app.press("Edit record");
  await app.fill({ Notes: `${MARKER} in a draft` });
  expect(await page.content()).toContain(MARKER);
  await app.phone.control("lock");
  await app.expectLocked();

  const stored = await readAllStorage(page);
  expect(stored.join("").length).toBeGreaterThan(buffer.length);
  const visible = [...stored.flatMap(withDecodings), await page.content()];
  const entropy = Buffer.from(mnemonicToEntropy(phrase.join(" "), wordlist));
  const secrets = [
    MARKER,
    // Any six digits turn up in a long enough run of hex.
    `\\b${TEST_PIN}\\b`,
    entropy.toString("hex"),
    // One word alone, such as "height", is in any page.
    ...phrase.slice(2).map((_, at) => phrase.slice(at, at + 3).join("\\W+")),
  ];
  for (const secret of secrets) {
    expect(visible.join("\n")).not.toMatch(new RegExp(secret, "i"));
  }
});
