import { expect } from "@playwright/test";

import type { App } from "./app";

/** Deletes the database, keeps the files, and restarts. */
export async function loseDatabase(app: App): Promise<void> {
  await app.phone.control("lock");
  // A page of the same origin without the app, which holds the database open.
  await app.page.route("/blank", (route) =>
    route.fulfill({ contentType: "text/html", body: "" }),
  );
  await app.page.goto("/blank");
  await app.page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        indexedDB
          .deleteDatabase("papertin")
          .addEventListener("success", () => resolve());
      }),
  );
  await app.launch();
  await expect(app.heading("Your vault is damaged")).toBeVisible();
}

/** Overwrites every page of records, restarts and unlocks. */
export async function spoilPages(app: App): Promise<void> {
  await app.phone.control("lock");
  await app.page.evaluate(async () => {
    const opening = indexedDB.open("papertin");
    await new Promise((done) => opening.addEventListener("success", done));
    const rows = opening.result
      .transaction("entries", "readwrite")
      .objectStore("entries");
    const keys = rows.getAllKeys();
    keys.addEventListener("success", () => {
      for (const key of keys.result) {
        if (typeof key === "string" && key.includes("/page/"))
          rows.put("AAAA", key);
      }
    });
    await new Promise((done) =>
      rows.transaction.addEventListener("complete", done),
    );
  });
  await app.launch();
  await app.unlock();
}

/** No file is read or written during `steps`, so a job that they start stays busy. */
export async function withFilesStalled(
  { page }: App,
  steps: () => Promise<void>,
): Promise<void> {
  const stall = await page.evaluateHandle(async () => {
    const opening = indexedDB.open("papertin-files");
    await new Promise((done) => opening.addEventListener("success", done));
    const transaction = opening.result.transaction("files", "readwrite");
    const files = transaction.objectStore("files");
    const state = { isOn: true };
    // A transaction holds its lock for as long as it has a request.
    transaction.addEventListener("success", () => state.isOn && files.count(), {
      capture: true,
    });
    files.count();
    return state;
  });
  await steps();
  await stall.evaluate((state) => (state.isOn = false));
}
