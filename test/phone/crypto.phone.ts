import { createDecipheriv, hkdfSync, pbkdf2Sync } from "node:crypto";

import { expect, it } from "@jest/globals";

import { startDevice } from "../../src/device/start-device";
import { derivePinKey } from "../../src/vault/keys";
import { seal, unseal } from "../../src/vault/seal";

const { bytes } = startDevice();

/** A view into the middle of a larger buffer, which native code can misread. */
function randomView(length: number): Uint8Array {
  return bytes.random(length + 10).subarray(3, 3 + length);
}

it.each([0, 1, 70_000])(
  "seals %i bytes through quick-crypto as OpenSSL would",
  async (length) => {
    const [key, plaintext] = [randomView(32), randomView(length)];
    const sealed = await seal(key, "page", plaintext, bytes);

    const opener = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12))
      .setAAD(Buffer.from("papertin/1/page"))
      .setAuthTag(sealed.subarray(-16));
    const opened = [opener.update(sealed.subarray(12, -16)), opener.final()];
    expect(Buffer.concat(opened).equals(plaintext)).toBe(true);
    expect(await unseal(key, "page", sealed)).toEqual(plaintext.slice());
    expect(await unseal(key, "another page", sealed)).toBeNull();
  },
);

it("derives the PIN key through quick-crypto as OpenSSL would", async () => {
  const [salt, deviceSecret] = [randomView(16), randomView(32)];
  const stretched = pbkdf2Sync("004219", salt, 1000, 32, "sha256");
  const material = Buffer.concat([stretched, deviceSecret]);
  expect(
    await derivePinKey("004219", { salt, deviceSecret, rounds: 1000 }),
  ).toEqual(
    new Uint8Array(hkdfSync("sha256", material, salt, "papertin/pin", 32)),
  );
});

it("encodes and hashes only the bytes of a view", async () => {
  const abc = Uint8Array.of(0, 97, 98, 99, 0).subarray(1, 4);
  expect(bytes.toBase64(abc)).toBe("YWJj");
  expect(bytes.toText(abc)).toBe("abc");
  expect(bytes.toText(Uint8Array.of(0xe2, 0x82, 0xa6))).toBe("₦");
  expect(bytes.fromBase64("YWJj")).toEqual(abc.slice());
  expect(Buffer.from(await bytes.sha256(abc)).toString("hex")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});
