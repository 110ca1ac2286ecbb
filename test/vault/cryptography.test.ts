import { createDecipheriv, hkdfSync, pbkdf2Sync } from "node:crypto";

import { gcm } from "@noble/ciphers/webcrypto.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { pbkdf2, sha256 } from "@noble/hashes/webcrypto.js";
import { expect, test } from "vitest";

import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import { entropyOfPhrase } from "../../src/rules/phrase";
import type { Header } from "../../src/vault/access/header";
import { seal, unseal } from "../../src/vault/seal";
import gcmCases from "../cases/aes-256-gcm.json";
import pbkdf2Cases from "../cases/rfc7914-pbkdf2-sha256.json";
import { nodeBytes } from "../fakes/vault-ports";
import { must, newVault, quit } from "./app";
import { category, draftOf, field, record, saveWithScan } from "./samples";

const KEY = nodeBytes.random(32);
const TEXT = new TextEncoder().encode("0123456789");

function openWithNode(
  key: Uint8Array | ArrayBuffer,
  name: string,
  sealed: Uint8Array,
): Buffer {
  const cipher = createDecipheriv(
    "aes-256-gcm",
    new Uint8Array(key),
    sealed.subarray(0, 12),
  );
  cipher
    .setAAD(Buffer.from(`papertin/1/${name}`))
    .setAuthTag(sealed.subarray(-16));
  return Buffer.concat([
    cipher.update(sealed.subarray(12, -16)),
    cipher.final(),
  ]);
}

test.each(gcmCases.vectors)(
  "the cipher gives GCM's test case $testCase",
  async (vector) => {
    const cipher = gcm(
      hexToBytes(vector.keyHex),
      hexToBytes(vector.ivHex),
      hexToBytes(vector.aadHex),
    );
    const sealed = await cipher.encrypt(hexToBytes(vector.plaintextHex));
    expect(bytesToHex(sealed)).toBe(vector.ciphertextHex + vector.tagHex);
    expect(bytesToHex(await cipher.decrypt(sealed))).toBe(vector.plaintextHex);
  },
);

test.each(pbkdf2Cases.vectors)(
  "PBKDF2 gives RFC 7914's key at $iterations rounds",
  async (vector) => {
    const cost = { c: vector.iterations, dkLen: vector.length };
    expect(
      bytesToHex(await pbkdf2(sha256, vector.password, vector.salt, cost)),
    ).toBe(vector.keyHex);
  },
);

test("each sealing draws a new nonce", async () => {
  const twice = await Promise.all(
    [1, 2].map(() => seal(KEY, "row", TEXT, nodeBytes)),
  );
  const nonces = twice.map((sealed) => bytesToHex(sealed.subarray(0, 12)));
  expect(new Set(nonces).size).toBe(2);
});

test("sealed bytes open only unchanged, under their own key and name", async () => {
  const sealed = await seal(KEY, "row", TEXT, nodeBytes);
  expect(await unseal(KEY, "row", sealed)).toEqual(TEXT);
  expect(await unseal(KEY, "other row", sealed)).toBeNull();
  expect(await unseal(nodeBytes.random(32), "row", sealed)).toBeNull();
  for (const at of sealed.keys()) {
    const flipped = sealed.map((byte, index) =>
      index === at ? byte ^ 1 : byte,
    );
    expect(await unseal(KEY, "row", flipped)).toBeNull();
    expect(await unseal(KEY, "row", sealed.subarray(0, at))).toBeNull();
  }
});

test("a key wiped in mid-seal still seals with what it was, and then no more", async () => {
  const key = KEY.slice();
  const sealing = seal(key, "row", TEXT, nodeBytes);
  key.fill(0);
  expect(openWithNode(KEY, "row", await sealing).toString()).toBe("0123456789");
  await expect(seal(key, "row", TEXT, nodeBytes)).rejects.toThrow("wiped");
});

test("node:crypto reaches the same data key from the PIN at 310,000 rounds and from the phrase", async () => {
  const { rows, secrets } = await quit(await newVault());
  const header: Header = JSON.parse(rows.get("header") ?? "");
  const [deviceSecret = ""] = secrets.values();
  const pinSalt = hexToBytes(header.pinSalt);

  const stretched = pbkdf2Sync(TEST_PIN, pinSalt, 310_000, 32, "sha256");
  const material = Buffer.concat([stretched, hexToBytes(deviceSecret)]);
  const pinKey = hkdfSync("sha256", material, pinSalt, "papertin/pin", 32);
  const dataKey = openWithNode(
    pinKey,
    `${header.id}/key/pin`,
    hexToBytes(header.wrappedKeyPin),
  );

  const entropy = entropyOfPhrase(TEST_PHRASE);
  const phraseKey = hkdfSync(
    "sha256",
    entropy,
    hexToBytes(header.seedSalt),
    "papertin/vault",
    32,
  );
  expect(
    openWithNode(
      phraseKey,
      `${header.id}/key/phrase`,
      hexToBytes(header.wrappedKeySeed),
    ),
  ).toEqual(dataKey);

  const name = `${header.id}/index`;
  const index = openWithNode(
    dataKey,
    name,
    Buffer.from(rows.get(name) ?? "", "base64"),
  );
  expect(JSON.parse(index.toString())).toMatchObject({
    entropy: bytesToHex(entropy),
    autoLockSec: 60,
  });
});

test("nothing that the user typed is stored in the clear", async () => {
  const app = await newVault();
  const typed = record("1", {
    title: "MARKER",
    notes: "MARKER",
    fields: [field("MARKER", "MARKER")],
  });
  must(await app.open.saveCategory({ ...category("2"), name: "MARKER" }));
  must(await app.open.saveRecord(typed));
  await saveWithScan(app, { ...typed, notes: "" });
  must(await app.open.keepDraft(draftOf(typed)));
  const { rows, files, secrets } = await quit(app);

  const texts = [...rows, ...secrets].flat().concat(...files.keys());
  const bodies = [
    ...files.values(),
    ...texts.map((text) => Buffer.from(text, "base64")),
  ];
  const stored = texts.join() + Buffer.concat(bodies).toString("latin1");
  const entropy = bytesToHex(entropyOfPhrase(TEST_PHRASE));
  const typedText = [
    "MARKER",
    "scan.pdf",
    "passport scan",
    `"${TEST_PIN}"`,
    "giraffe",
    entropy,
  ];
  expect(typedText.filter((text) => stored.includes(text))).toEqual([]);
});
