import type { Locator } from "@playwright/test";

import { TEST_PIN } from "../../dev/test-login";
import { expect, test } from "./support/test";
import { DAY, MINUTE } from "./support/time";

/** The second tap lands on whatever the first one has brought up. */
async function doubleTap(control: Locator, result: Locator): Promise<void> {
  await control.click();
  await expect(result).toBeVisible();
  await control.page().mouse.down({ clickCount: 2 });
  await control.page().mouse.up({ clickCount: 2 });
}

/** Presses, then cuts in within the same turn, so no job can finish first. */
function interrupt(control: Locator, by: "lock" | "back"): Promise<void> {
  return control.evaluate(async (button: HTMLElement, how) => {
    const screen = button.closest("main");
    button.click();
    if (how === "lock") await window.papertinDev.lock();
    else screen?.querySelector<HTMLElement>("[aria-label=Back]")?.click();
  }, by);
}

test("a double tap acts once, and never on what comes up under it", async ({
  app,
}) => {
  await app.launch();
  await doubleTap(app.button("Create vault"), app.heading("Choose a PIN"));
  await app.button("1").dblclick();
  await expect(app.role("img", "2 of 6 digits entered")).toBeVisible();

  await app.phone.control("loadVault", []);
  await app.row("Banking").click();
  await doubleTap(app.button("New record"), app.button("Save"));
  await expect(app.role("alert")).toBeHidden();
  await doubleTap(app.button(/^Category: /), app.role("dialog"));
  await app.press("Cancel");
  await app.fill({ Title: "Savings", BIC: "NWBKGB2L" });
  await doubleTap(app.button("Save"), app.button("Edit record"));
  await doubleTap(app.button("Edit record"), app.button("Save"));
  await app.save();
  await expect(app.row("History")).toBeHidden();

  await app.row("BIC").click();
  await doubleTap(app.button("Pin to Home"), app.button("Unpin"));
  await doubleTap(app.button("Close"), app.button("Edit record"));
  await doubleTap(app.button("Delete record"), app.button("Undo"));
  await doubleTap(app.button("Undo"), app.text("Record restored"));
  await expect(app.heading("Banking")).toBeVisible();
  expect((await app.phone.control("snapshot")).records).toMatchObject([
    { title: "Savings", fields: [{ isPinned: true }] },
  ]);
});

test("unlocking leads back to where the user was, with their edit on top", async ({
  app,
}) => {
  await app.start([{ title: "Savings", fields: { BVN: "22212345678" } }]);
  await app.openRecord("Savings");
  await app.press("Show BVN");
  await app.row("BVN").click();
  await app.phone.stayAway(MINUTE);
  await app.unlock();
  await expect(app.button("Show BVN")).toBeVisible();

  await app.press("Back", "Category options", "Edit category");
  await app.role("checkbox", "Field 1 required").click();
  await app.phone.stayAway(MINUTE);
  await app.unlock();
  await app.press("Save");
  await expect(app.heading("Banking")).toBeVisible();
  await app.press("New record", "Save");
  await expect(app.text("Account number is required.")).toBeVisible();
});

test("an edit waits behind the Paywall, and is saved after buying", async ({
  app,
}) => {
  await app.start();
  await app.press("New record");
  await app.fill({ Title: "Half typed" });
  await app.phone.control("changeDate", 8 * DAY);
  await expect(app.button("Restore purchase")).toBeVisible();
  await app.press("Close", "Save");
  await expect(app.button("Restore purchase")).toBeVisible();

  await app.launch();
  await app.unlock();
  await app.press("Choose annual plan");
  await app.save();
  expect(await app.storedTitles()).toEqual(["Half typed"]);
});

test("a job cut short by Back or a lock shares nothing and changes nothing", async ({
  app,
  page,
}) => {
  const shared: string[] = [];
  page.on("download", (file) => shared.push(file.suggestedFilename()));
  await app.start([{ title: "Savings" }]);
  await app.openTab("Settings");

  await app.press("Export CSV");
  for (const by of ["back", "lock"] as const) {
    await app.press("Continue");
    await app.typePin(TEST_PIN.slice(0, -1));
    await interrupt(app.button(TEST_PIN.slice(-1)), by);
  }
  await app.unlock();

  for (const by of ["back", "lock"] as const) {
    await app.row("Back up").click();
    await interrupt(app.button("Back up now"), by);
  }
  await app.unlock();
  await expect(app.role("status")).toContainText("no backup was made");

  const sheet = { name: "a.csv", buffer: Buffer.from("Title,PIN\nGate,1234") };
  await app.press("Import");
  await app.phone.pick(sheet, () => app.press("Choose file"));
  await interrupt(app.button("Import 1 record"), "lock");
  await app.unlock();
  await expect(app.role("status")).toContainText("nothing was imported");
  expect(await app.storedTitles()).toEqual(["Savings"]);
  expect((await app.phone.control("snapshot")).backup.lastAt).toBeNull();

  await app.row("Back up").click();
  const backup = await app.phone.receive(() => app.press("Back up now"));
  expect(shared).toEqual([backup.name]);
});
