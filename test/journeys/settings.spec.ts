import { TEST_PHRASE } from "../../dev/test-login";
import { expect, test } from "./support/test";

const NEW_PIN = "246810";

test("a changed PIN replaces the old one and still shows the same phrase", async ({
  app,
}) => {
  await app.start();
  await app.openTab("Settings");
  await app.press("Change PIN");
  await app.typePin();
  await app.choosePin(NEW_PIN);
  await expect(app.text("PIN changed")).toBeVisible();

  await app.launch();
  await app.typePin();
  await expect(app.text("Wrong PIN. Enter it again.")).toBeVisible();
  await app.unlock(NEW_PIN);
  await app.openTab("Settings");
  await app.press("Show seed phrase");
  await app.typePin(NEW_PIN);
  expect(await app.readPhrase()).toEqual(TEST_PHRASE);
});

test("wrong PINs at different prompts add up to one lockout", async ({
  app,
}) => {
  await app.start();
  await app.openTab("Settings");
  await app.press("Show seed phrase");
  await app.typePin("000000".repeat(3));
  await expect(app.text(/2 tries left/)).toBeVisible();
  await app.press("Back", "Change PIN");
  await app.typePin("000000".repeat(2));
  await expect(app.heading(/^Try again in/)).toBeVisible();

  await app.phone.control("lock");
  await app.expectLocked();
  await expect(app.button("1")).toBeDisabled();
});

test("deleting the vault warns of changes that no backup holds, and waits for DELETE", async ({
  app,
}) => {
  await app.start([{ title: "Home meter" }]);
  await app.openTab("Settings");
  await app.press("Delete vault");
  await expect(app.button("Back up first")).toBeVisible();
  await app.fill({ "Type DELETE to confirm": "DELET" });
  await expect(app.button("Delete vault")).toBeDisabled();

  await app.fill({ "Type DELETE to confirm": "DELETE" });
  await app.press("Delete vault");
  await expect(app.button("Create vault")).toBeVisible();
  await app.launch();
  await expect(app.button("Create vault")).toBeVisible();
});
