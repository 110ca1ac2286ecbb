import { TEST_PIN } from "../../dev/test-login";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 1280, height: 900 } });

test("a wide window frames the app beside a panel that plays the phone", async ({
  app,
  page,
}) => {
  const panel = app.role("complementary", "Dev panel");
  await app.launch();
  expect(await app.role("main").boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
  await expect(panel).toContainText(TEST_PIN);
  await app.press("Load sample vault");
  await expect(app.button("Internet, 1 record")).toBeVisible();
  await expect(app.button("Load sample vault")).toBeVisible();

  await app.press("Lock", "List");
  await app.row("Renew driver's licence").click();
  await page.keyboard.type("00");
  await page.keyboard.press("Backspace");
  await page.keyboard.press("Backspace");
  await page.keyboard.type(TEST_PIN);
  await expect(app.heading("Driver's licence")).toBeVisible();

  await app.press("Share details", /^Share/);
  await expect(panel).toContainText("LSD48213AA07");

  await app.press("+8 days");
  await expect(app.button("Restore purchase")).toBeVisible();
  await app.role("radio", "Year").click();
  await expect(app.button("Restore purchase")).toBeHidden();

  await app.role("switch", "Disk is full").click();
  await app.role("radio", "Lapsed").click();
  await expect(panel).toContainText("no-space");

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(panel).toBeHidden();
});

test("the panel asks before it replaces a vault", async ({ app }) => {
  await app.start([{ title: "Mine" }]);
  await app.press("Load sample vault", "Cancel");
  await expect(app.button("Banking, 1 record")).toBeVisible();

  await app.press("Load sample vault", "Replace vault");
  await expect(app.button("Banking, 3 records")).toBeVisible();
});
