import type { App } from "./support/app";
import { expect, test } from "./support/test";
import { SECOND } from "./support/time";

function expectClipboard(app: App, text: string): Promise<void> {
  // Short, so that waiting cannot itself run the 40 seconds out.
  return expect
    .poll(() => app.phone.clipboard(), { timeout: 8 * SECOND })
    .toBe(text);
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.start([
    {
      title: "Visa",
      formId: "card",
      fields: { CVV: "482", "Card PIN": "5083" },
    },
  ]);
  await app.openRecord("Visa");
  await app.press("Copy CVV");
  await expectClipboard(app, "482");
});

test("a secret can still be pasted after a lock, and is cleared on time", async ({
  app,
  page,
}) => {
  await app.phone.control("lock");
  await page.clock.fastForward(25 * SECOND);
  await app.expectLocked();
  await expectClipboard(app, "482");
  await page.clock.fastForward(15 * SECOND);
  await expectClipboard(app, "");
});

test("a second copy gets its own 40 seconds", async ({ app, page }) => {
  await page.clock.fastForward(25 * SECOND);
  await app.press("Copy Card PIN");
  await expectClipboard(app, "5083");
  await page.clock.fastForward(25 * SECOND);
  await expect(app.text("Clipboard clears in 40 s")).toBeHidden();
  await expectClipboard(app, "5083");
  await page.clock.fastForward(15 * SECOND);
  await expectClipboard(app, "");
});

test("what another app copied since is left alone", async ({ app, page }) => {
  await page.evaluate(() => navigator.clipboard.writeText("a shopping list"));
  await page.clock.fastForward(45 * SECOND);
  await app.press("Back", "Back");
  await expectClipboard(app, "a shopping list");
});

test("a secret left by a killed app is cleared at the next launch", async ({
  app,
}) => {
  await expect(app.text("Clipboard clears in 40 s")).toBeVisible();
  await app.launch();
  await app.expectLocked();
  await expectClipboard(app, "");
});
