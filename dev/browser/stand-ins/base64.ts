import type { NativeBytes } from "../../../src/ports/system";

type Base64 = Pick<NativeBytes, "toBase64" | "fromBase64">;

const builtIn: Base64 = {
  toBase64: (bytes) => bytes.toBase64(),
  fromBase64: (text) => Uint8Array.fromBase64(text),
};

/** For browsers from before 2025. */
const throughText: Base64 = {
  toBase64: (bytes) =>
    btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")),
  fromBase64: (text) =>
    Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0)),
};

export const base64 = "fromBase64" in Uint8Array ? builtIn : throughText;
