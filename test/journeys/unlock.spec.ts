import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import { expect, test } from "./support/test";
import { DAY } from "./support/time";

test("setup refuses a mistyped PIN or word, and going back keeps the phrase", async ({
  app,
}) => {
  await app.launch();
  await app.press("Create vault");
  await app.typePin("111111222222");
  await expect(app.text("The PINs do not match. Start again.")).toBeVisible();
  await app.choosePin();
  const phrase = await app.readPhrase();

  await app.press("Continue");
  const asked = app.input(/^Word \d+$/);
  await expect(asked).toHaveCount(3);
  for (const input of await asked.all()) await input.fill("papertin");
  await app.press("Finish setup");
  await expect(app.text(/^Not the right word/)).toHaveCount(3);

  await app.press("Back", "Back");
  await app.choosePin();
  expect(await app.readPhrase()).toEqual(phrase);
});

test("keys pressed within one frame all count, the delete key too", async ({
  app,
}) => {
  await app.start();
  await app.press("Lock");
  await app.role("group", "PIN pad").evaluate(
    (pad, names) => {
      for (const name of names) {
        pad.querySelector<HTMLElement>(`[aria-label="${name}"]`)?.click();
      }
    },
    ["0", "Delete digit", ...TEST_PIN.split("")],
  );
  await expect(app.button("Lock")).toBeVisible();
});

test("a lost device key leads to Recovery, which suggests words and takes a paste", async ({
  app,
}) => {
  await app.start();
  await app.phone.control("wipeKeyStore");
  await app.launch();
  await app.typePin();
  await expect(app.heading("Recover vault")).toBeVisible();

  await app.fill({ "Word 1": "gir" });
  await app.press("giraffe");
  await expect(app.input("Word 1")).toHaveValue("giraffe");
  await expect(app.input("Word 2")).toBeFocused();

  await app.fill({ "Word 2": TEST_PHRASE.join(", ") });
  await expect(app.input("Word 12")).toHaveValue("dream");
  await app.press("Continue");
  await app.choosePin("246810");
  await expect(app.button("Lock")).toBeVisible();
});

test("a fingerprint unlocks, except in a lockout or after 14 days without the PIN", async ({
  app,
}) => {
  const fingerprint = app.button("Unlock with fingerprint or face");
  await app.start();
  await app.phone.control("setConditions", { hasBiometrics: true });
  await app.openTab("Settings");
  await app.role("switch").click();
  await expect(app.role("switch")).toBeChecked();
  await app.phone.control("lock");
  await fingerprint.click();
  await app.openTab("Home");
  await app.press("Lock");

  await app.typePin("000000".repeat(5));
  await expect(app.heading(/^Try again in/)).toBeVisible();
  await expect(fingerprint).toBeHidden();
  await app.phone.control("passTime", DAY);
  await expect(fingerprint).toBeVisible();

  await app.phone.control("passTime", 13 * DAY);
  await app.launch();
  await expect(app.text(/every 14 days/)).toBeVisible();
  await expect(fingerprint).toBeHidden();
});
