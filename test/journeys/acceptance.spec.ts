import { createHmac, randomFillSync } from "node:crypto";

import { createCanvas } from "@napi-rs/canvas";
import Papa from "papaparse";

import { letterPdf } from "../../dev/sample-files";
import { TEST_PHRASE } from "../../dev/test-login";
import { drawCard } from "./support/pictures";
import { expect, test } from "./support/test";
import { DAY, MINUTE, SECOND } from "./support/time";

const MB = 1024 * 1024;
const ACCOUNT = { title: "GTBank", fields: { BIC: "GTBINGLA" } };

test("1. First setup", async ({ app }) => {
  await app.launch();
  await app.createVault();

  const tiles = app.button(/, \d+ records?$/);
  await expect(tiles).toHaveCount(6);
  for (const name of [
    "Banking",
    "IDs and Licenses",
    "Electricity",
    "Entertainment",
    "Insurance",
    "Vehicles",
  ]) {
    await expect(app.button(`${name}, 0 records`)).toContainText("0");
  }
  await expect(app.text("No records yet — add your first")).toBeVisible();
});

test("2. Lockout", async ({ app }) => {
  await app.start();
  await app.press("Lock");
  for (let attempt = 0; attempt < 5; attempt += 1) await app.typePin("111111");

  await expect(app.heading(/^Try again in (60|5\d) s$/)).toBeVisible();
  await expect(app.button("1")).toBeDisabled();

  await app.phone.control("changeDate", DAY);
  await app.launch();
  await expect(app.heading(/^Try again in \d\d? s$/)).toBeVisible();
  await expect(app.button("1")).toBeDisabled();

  await app.phone.control("passTime", MINUTE);
  await app.unlock();
});

test("3. Recovery", async ({ app }) => {
  await app.start([ACCOUNT]);
  await app.press("Lock", "Forgot PIN");

  await app.typePhrase(TEST_PHRASE.with(4, "zebra"));
  await app.press("Continue");
  await expect(app.text(/^Phrase does not match this vault/)).toBeVisible();

  await app.typePhrase();
  await app.press("Continue");
  await app.choosePin("482915");
  await app.openRecord("GTBank");
  await expect(app.text("GTBINGLA")).toBeVisible();

  await app.launch();
  await app.typePin();
  await expect(app.text(/^Wrong PIN/)).toBeVisible();
  await app.unlock("482915");
});

test("4. Custom category", async ({ app }) => {
  await app.start();
  await app.press("New category");
  await app.fill({ Name: "WiFi" });
  await app.press("Save");
  await expect(app.button("WiFi, 0 records")).toBeVisible();

  await app.press("New category");
  await app.fill({ Name: "wifi" });
  await app.press("Save");
  await expect(
    app.text("A category with this name already exists"),
  ).toBeVisible();
  const { categories } = await app.phone.control("snapshot");
  expect(categories.slice(6).map(({ name }) => name)).toEqual(["WiFi"]);
});

test("5. Reminder limit", async ({ app }) => {
  const scheduled = async () =>
    (await app.phone.control("pendingAlerts")).map(({ title }) => title).sort();
  await app.start();
  await app.press("New record", /^Add reminder/, /^Add reminder/);
  await app.fill({
    Title: "Passport",
    "Reminder 1 title": "Apply",
    "Reminder 2 title": "Collect",
  });
  await app.save();
  await expect.poll(scheduled).toEqual(["Apply", "Collect"]);

  await app.press("Edit record");
  await expect(app.button(/^Add reminder/)).toBeDisabled();

  await app.press("Close", "Delete record");
  await expect.poll(scheduled).toEqual([]);
});

/** Noise does not compress, so this PNG weighs about 2 MB. */
function noisyPhoto(): Buffer {
  const canvas = createCanvas(840, 630);
  const pen = canvas.getContext("2d");
  const pixels = pen.createImageData(canvas.width, canvas.height);
  randomFillSync(pixels.data);
  pen.putImageData(pixels, 0, 0);
  return canvas.toBuffer("image/png");
}

test("6. Attachment", async ({ app, page }) => {
  await app.start();
  await app.press("New record");
  await app.fill({ Title: "Deeds" });

  const scan = Buffer.concat([letterPdf()], 25 * MB);
  await app.phone.pick(
    { name: "scan.pdf", mimeType: "application/pdf", buffer: scan },
    () => app.press("Add attachment", "Choose PDF"),
  );
  await expect(app.text(/too large.*20 MB/)).toBeVisible();

  const photo = noisyPhoto();
  expect(photo.length / MB).toBeCloseTo(2, 0);
  await app.phone.pick(
    { name: "photo.png", mimeType: "image/png", buffer: photo },
    () => app.press("Add attachment", "Choose photo"),
  );
  await expect(app.button("Remove photo.png")).toBeVisible();
  await app.save();
  await expect(app.text("scan.pdf")).toBeHidden();

  await app.row("photo.png").click();
  await expect(app.role("img", "photo.png").first()).toBeVisible();
  await expect(page.locator("img")).toHaveJSProperty("naturalWidth", 840);
});

test("7. Card scan", async ({ app }) => {
  const cards = [
    { number: "4111 1111 1111 1111", expiry: "08/29", network: "Visa" },
    {
      number: "5399 8326 4071 5920",
      expiry: "11/31",
      network: "Mastercard",
      ground: "#e3c98a",
      ink: "#221c10",
      tilt: -3,
    },
  ];
  await app.start();
  for (const card of cards) {
    await app.phone.showToCamera(drawCard(card));
    await app.press("New record", "Scan card");

    await expect(app.input("Card number")).toHaveValue(card.number, {
      timeout: MINUTE,
    });
    await expect(app.input("Expiry")).toHaveValue(card.expiry);
    await expect(app.input("Network")).toHaveValue(card.network);
    await app.fill({ Title: card.network });
    await app.save();
    await app.press("Back");
  }
});

test("8. Clipboard clear", async ({ app, page }) => {
  await page.clock.install();
  await app.start([{ title: "Visa", formId: "card", fields: { CVV: "482" } }]);
  await app.openRecord("Visa");
  await app.press("Copy CVV");
  await expect(app.text("Clipboard clears in 40 s")).toBeVisible();
  expect(await app.phone.clipboard()).toBe("482");

  await page.clock.fastForward(45 * SECOND);
  await expect.poll(() => app.phone.clipboard()).toBe("");
});

/** RFC 6238 on node:crypto, sharing nothing with the app. */
function referenceCode(key: Buffer, time: Date): string {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(time.getTime()) / 30_000n);
  const mac = createHmac("sha1", key).update(counter).digest();
  const number = mac.readUInt32BE(mac.readUInt8(19) & 0xf) & 0x7fffffff;
  return String(number % 1_000_000).padStart(6, "0");
}

test("9. OTP", async ({ app, page }) => {
  const decodedKey = Buffer.from("48656c6c6f21deadbeef", "hex");
  await app.start();
  await app.press("New record", "Add one-time code");
  await app.fill({ Title: "Mail", "Setup key": "JBSWY3DPEHPK3PXP" });
  await app.save();

  const periodStart = Math.ceil(Date.now() / MINUTE) * MINUTE;
  for (const seconds of [0, 29, 30, 3600]) {
    const time = new Date(periodStart + seconds * SECOND);
    await page.clock.setFixedTime(time);
    const code = referenceCode(decodedKey, time);
    await expect(app.text(`${30 - (seconds % 30)} s`)).toBeVisible();
    await expect(
      app.text(`${code.slice(0, 3)} ${code.slice(3)}`),
    ).toBeVisible();
  }
});

test("10. Export", async ({ app }) => {
  const notes = 'Say "salary", ₦\nto Bọ́lá';
  await app.start([
    {
      title: "GTBank",
      fields: { "Account number": "0123456785", BIC: "GTBINGLA" },
      notes,
    },
    {
      title: "Home",
      category: "Electricity",
      fields: { "Meter number": "45071928365" },
    },
  ]);
  await app.openTab("Settings");
  await app.press("Export CSV");
  await expect(app.heading("This file is unencrypted")).toBeVisible();
  await app.press("Continue");
  await expect(app.text("Enter your PIN")).toBeVisible();
  const file = await app.phone.receive(() => app.typePin());

  expect(file.name).toMatch(/\.csv$/);
  expect(
    Papa.parse(file.buffer.toString(), { skipEmptyLines: true }).data,
  ).toEqual([
    "category,title,field_label,field_value,notes,links,reminder_dates".split(
      ",",
    ),
    ["Banking", "GTBank", "Account number", "0123456785", notes, "", ""],
    ["Banking", "GTBank", "BIC", "GTBINGLA", notes, "", ""],
    ["Electricity", "Home", "Meter number", "45071928365", "", "", ""],
  ]);
});

test("11. Offline use", async ({ app, context }) => {
  await app.launch();
  await context.setOffline(true);
  await app.createVault();

  await app.addRecord("Zenith", { BIC: "ZEIBNGLA" });
  await expect(app.text("ZEIBNGLA")).toBeVisible();

  await app.press("Edit record");
  await app.fill({ Title: "Zenith savings" });
  await app.save();
  await expect(app.heading("Zenith savings")).toBeVisible();

  await app.press("Delete record");
  await expect(app.button("Banking, 0 records")).toBeVisible();
});

test("12. Trial end", async ({ app }) => {
  await app.start([ACCOUNT]);
  await app.press("Lock");
  await app.phone.control("changeDate", 8 * DAY);
  await app.unlock();
  for (const offer of [
    "Choose monthly plan",
    "Choose annual plan",
    "Restore purchase",
  ]) {
    await expect(app.button(offer)).toBeVisible();
  }

  await app.press("Close", "New record");
  await expect(app.button("Restore purchase")).toBeVisible();
  await app.press("Close");
  await app.openRecord("GTBank");
  for (const change of ["Edit record", "Delete record"]) {
    await app.press(change);
    await expect(app.button("Restore purchase")).toBeVisible();
    await app.press("Close");
    await expect(app.text("GTBINGLA")).toBeVisible();
  }
});
