// A reader of the stored vault, written from docs/vault-format.md alone.
import {
  createDecipheriv,
  hkdfSync,
  pbkdf2Sync,
  randomBytes,
} from "node:crypto";
import fs from "node:fs";

import { expect, it } from "vitest";

import { valueOf } from "../../dev/expect";
import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import { entropyOfPhrase } from "../../src/rules/phrase";
import { enter, EXPECTED_FILE, frozenPath, thawPhone } from "./frozen";

const SEALED_SEGMENT = 1024 * 1024 + 28;

const { rows, secrets } = thawPhone(1);
const header = JSON.parse(rows.get("header") ?? "");

function hex(text = ""): Buffer {
  return Buffer.from(text, "hex");
}

function unseal(key: Buffer, name: string, sealed: Uint8Array): Buffer {
  const cipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12))
    .setAAD(Buffer.from(`papertin/1/${name}`))
    .setAuthTag(sealed.subarray(-16));
  return Buffer.concat([
    cipher.update(sealed.subarray(12, -16)),
    cipher.final(),
  ]);
}

function hkdf(secret: Uint8Array, salt: string, info: string): Buffer {
  return Buffer.from(hkdfSync("sha256", secret, hex(salt), info, 32));
}

const dataKey = unseal(
  hkdf(entropyOfPhrase(TEST_PHRASE), header.seedSalt, "papertin/vault"),
  `${header.id}/key/phrase`,
  hex(header.wrappedKeySeed),
);

function row(path: string, edition = "") {
  const key = `${header.id}/${path}`;
  const sealed = Buffer.from(rows.get(key) ?? "", "base64");
  return JSON.parse(unseal(dataKey, key + edition, sealed).toString());
}

it("gets the same data key from the PIN and the device secret", () => {
  const { id, pinSalt, pinRounds, wrappedKeyPin } = header;
  const secret = Buffer.concat([
    pbkdf2Sync(TEST_PIN, hex(pinSalt), pinRounds, 32, "sha256"),
    hex(secrets.get(`papertin.${id}.pin.${pinSalt}`)),
  ]);
  const pinKey = hkdf(secret, pinSalt, "papertin/pin");
  expect(unseal(pinKey, `${id}/key/pin`, hex(wrappedKeyPin))).toEqual(dataKey);
});

it("reads the index, a page, a version and the draft", () => {
  const { contents, localState } = JSON.parse(
    fs.readFileSync(frozenPath(1, EXPECTED_FILE), "utf8"),
  );
  const { categories, pages } = row("index");
  const [entry] = row(`page/${pages[0].name}`, `@${pages[0].revision}`);
  const serial = entry[16] - 1;

  expect(categories).toEqual(contents.categories);
  expect(entry[5][1]).toEqual([
    "Account number",
    "number",
    "0123456785",
    false,
    true,
  ]);
  expect(entry[6]).toBe("Save 12\nof 12");
  expect(row(`history/${entry[0]}/${serial % 10}`, `@${serial}`).notes).toBe(
    "Save 11\nof 12",
  );
  expect(row("draft")).toEqual(localState.draft);
});

it("reads an attachment of several segments", async () => {
  const phone = thawPhone(1);
  const { open } = await enter(phone, (vault) =>
    vault.recover({ phrase: TEST_PHRASE, pin: TEST_PIN }),
  );
  const body = Buffer.concat([Buffer.from("%PDF-1.7"), randomBytes(2_500_000)]);
  const { encPath } = valueOf(await open.sealAttachment("Scan.pdf", body));

  const file = Buffer.from(phone.files.get(encPath) ?? []);
  const segments = [0, 1, 2].map((index) =>
    unseal(
      dataKey,
      `${encPath}/${index}`,
      file.subarray(index * SEALED_SEGMENT, (index + 1) * SEALED_SEGMENT),
    ),
  );
  expect(Buffer.concat(segments).equals(body)).toBe(true);
});
