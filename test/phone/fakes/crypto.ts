import * as node from "node:crypto";
import { promisify } from "node:util";

function viewOf(buffer: ArrayBuffer): Uint8Array {
  // Nitro takes no views, so one that slipped through would fail on a phone.
  if (ArrayBuffer.isView(buffer)) throw new Error("Expected an ArrayBuffer");
  return new Uint8Array(buffer);
}

function copyOf(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

interface CipherSetup {
  isCipher: boolean;
  cipherType: node.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

function createCipher({ isCipher, cipherType, cipherKey, iv }: CipherSetup) {
  const setup = [cipherType, viewOf(cipherKey), viewOf(iv)] as const;
  const sealer = node.createCipheriv(...setup);
  const opener = node.createDecipheriv(...setup);
  const cipher = isCipher ? sealer : opener;
  return {
    setAAD: (data: ArrayBuffer) => cipher.setAAD(viewOf(data)),
    setAuthTag: (tag: ArrayBuffer) => opener.setAuthTag(viewOf(tag)),
    getAuthTag: () => copyOf(sealer.getAuthTag()),
    update: (data: ArrayBuffer) => copyOf(cipher.update(viewOf(data))),
    final: () => copyOf(cipher.final()),
  };
}

function createKeyHandle() {
  let key = new ArrayBuffer(0);
  return {
    init(_type: number, bytes: ArrayBuffer) {
      key = copyOf(viewOf(bytes));
    },
    exportKey: () => key.slice(0),
    getSymmetricKeySize: () => key.byteLength,
  };
}

async function pbkdf2(
  password: ArrayBuffer,
  salt: ArrayBuffer,
  ...settings: [rounds: number, length: number, hash: string]
) {
  const derive = promisify(node.pbkdf2);
  return copyOf(await derive(viewOf(password), viewOf(salt), ...settings));
}

function hkdf(
  hash: string,
  key: ArrayBuffer,
  salt: ArrayBuffer,
  info: ArrayBuffer,
  length: number,
) {
  const bits = node.hkdfSync(
    hash,
    viewOf(key),
    viewOf(salt),
    viewOf(info),
    length,
  );
  return copyOf(new Uint8Array(bits));
}

function bufferToString(
  buffer: ArrayBuffer,
  ...part: [encoding: BufferEncoding, start: number, end: number]
) {
  return Buffer.from(viewOf(buffer)).toString(...part);
}

const HYBRID_OBJECTS: Record<string, () => object> = {
  CipherFactory: () => ({ createCipher }),
  Hkdf: () => ({ deriveKeySync: hkdf }),
  KeyObjectHandle: createKeyHandle,
  Pbkdf2: () => ({ pbkdf2 }),
  Utils: () => ({ bufferToString }),
};

/** Node's OpenSSL under quick-crypto's own WebCrypto, which runs for real. */
export const NitroModules = {
  createHybridObject: (name: string) => HYBRID_OBJECTS[name]?.() ?? {},
};

export const QuickBase64 = {
  base64FromArrayBuffer: (buffer: ArrayBuffer) =>
    Buffer.from(viewOf(buffer)).toString("base64"),
  base64ToArrayBuffer: (text: string) => copyOf(Buffer.from(text, "base64")),
};

export const ExpoCrypto = {
  getRandomValues: (bytes: Uint8Array) => node.randomFillSync(bytes),
  randomUUID: () => node.randomUUID(),
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    output.set(node.createHash(algorithm).update(data).digest());
  },
};
